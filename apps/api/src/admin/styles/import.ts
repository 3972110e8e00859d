export const importStyles = `
.field-grid label, .field-grid .note { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.field-grid select:has([value=""]:checked):not(:focus) { border-style: dashed; background: none; color: var(--quiet); }
.field-grid + details summary { padding: 12px 0; color: var(--accent); font: var(--strong-type); cursor: pointer; }
.form-foot { position: sticky; bottom: 0; padding: 12px 0; border-top: 1px solid var(--rule); background: var(--page); }
html:has(.form-foot) { scroll-padding-bottom: 6rem; }
`;

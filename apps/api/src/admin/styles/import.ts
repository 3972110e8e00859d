export const importStyles = `
.field-grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(12rem, 45%), 1fr)); gap: 16px 12px; }
.field-grid label, .field-grid .note { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.field-grid select:has([value=""]:checked):not(:focus) { border-style: dashed; background: none; color: var(--quiet); }
.field-grid + details summary { padding: 12px 0; color: var(--accent); font: var(--strong-type); cursor: pointer; }
.form:has(.form-foot) > section { margin-top: 12px; }
.form-foot { position: sticky; bottom: 0; padding: 12px 0; border-top: 1px solid var(--rule); background: var(--page); }
html:has(.form-foot) { scroll-padding-bottom: 6rem; }
`;

export const formStyles = `
.form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
.form:not(.wide) { max-width: 560px; }
.field { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 6px; min-width: 0; border: 0; }
.fields { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 21rem), 1fr)); gap: 16px 32px; }
.field-grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(12rem, 45%), 1fr)); gap: 16px 12px; }
.form > section { margin-top: 12px; }
.field > label, .field > legend { font: var(--label-type); }
.field > legend { margin-bottom: 6px; }
.refusal:focus { outline: none; }
.problem { display: flex; gap: 6px; color: var(--bad); font: var(--note-type); }
.problem svg { width: 14px; height: 1.125rem; }

.control { width: 100%; padding: 15px 16px; border: 1px solid var(--field-edge); border-radius: var(--field-radius); background: var(--field); color: var(--ink); font: var(--body-type); }
.control:focus { border-color: var(--accent); background: var(--tint); outline: 1px solid var(--accent); outline-offset: 0; }
.control[aria-invalid] { border-color: var(--bad); outline-color: var(--bad); }
.control::placeholder { color: var(--quiet); }
/* Safari on a phone zooms in on anything smaller. */
@media (pointer: coarse) { .control { font-size: 1rem; } }
textarea.control { resize: vertical; }
.control[type="file"] { padding: 5px; color: var(--quiet); cursor: pointer; }
.control::file-selector-button { min-height: 44px; margin-right: 12px; padding: 0 16px; border: 1px solid var(--rule); border-radius: var(--well-radius); background: var(--card); color: var(--ink); font: var(--strong-type); cursor: pointer; }
.select { position: relative; }
.select .control { appearance: none; padding-right: 44px; text-overflow: ellipsis; cursor: pointer; }
.select option { background: var(--card); }
.select .icon { position: absolute; top: calc(50% - 10px); right: 16px; pointer-events: none; }

.chips { display: flex; flex-wrap: wrap; gap: 8px; }
.chip { position: relative; display: inline-flex; align-items: center; gap: 6px; min-height: 44px; padding: 4px 16px; border: 1px solid var(--rule); border-radius: 99px; color: var(--ink); font: var(--label-type); text-decoration: none; cursor: pointer; }
.chip:hover, .chip:active { background: var(--well); }
.chip input { position: absolute; inset: -1px; width: auto; height: auto; margin: 0; border-radius: inherit; appearance: none; cursor: inherit; }
.chip:has(:checked), .chip[aria-current] { border-color: var(--accent); background: var(--tint); color: var(--accent); }
.chip:not(:has(:checked)) .icon { display: none; }
.chip svg { width: 14px; height: 14px; }
.check { display: flex; align-items: center; gap: 12px; min-height: 44px; cursor: pointer; }
.check input { flex: none; width: 22px; height: 22px; margin: 0; accent-color: var(--accent); }
.check .note { display: block; }

.button { display: inline-flex; align-items: center; justify-content: center; gap: 8px; min-height: 44px; padding: 4px 20px; border: 1px solid transparent; border-radius: 99px; background: var(--well); color: var(--ink); font: var(--strong-type); text-decoration: none; cursor: pointer; }
.button.main { background: var(--accent); color: var(--on-accent); }
.button.danger { background: var(--bad-fill); color: var(--bad); }
.button:hover { border-color: var(--field-edge); }
.button:active { opacity: 0.75; }
.control:disabled { border-color: var(--rule); color: var(--quiet); opacity: 1; cursor: not-allowed; }
.form > .button, section > .button { justify-self: start; }
.form > .button.main { width: 100%; min-height: 56px; margin-top: 8px; padding: 4px 32px; }
@media (min-width: 48rem) { .form > .button.main { width: auto; min-width: 200px; } }
`;

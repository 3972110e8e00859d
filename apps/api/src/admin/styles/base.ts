import { cssVariables, palettes, radii, typeScale } from "@placecard/brand";

const declare = (variables: [name: string, value: string][]): string =>
  variables.map(([name, value]) => `${name}: ${value};`).join(" ");

// In rem, so that the browser's text size counts.
const fonts = Object.entries(typeScale).map(([name, [size, line, weight]]): [string, string] => [
  `--${name}-type`,
  `${weight} ${size / 16}rem/${line / 16}rem "Inter Variable", system-ui, sans-serif`,
]);
const corners = Object.entries(radii).map(([name, radius]): [string, string] => [
  `--${name}-radius`,
  `${radius}px`,
]);

export const baseStyles = `
:root { color-scheme: light dark; ${declare([...Object.entries(cssVariables(palettes.light)), ...fonts, ...corners])} }
@media (prefers-color-scheme: dark) { :root { ${declare(Object.entries(cssVariables(palettes.dark)))} } }

*, ::before, ::after { box-sizing: border-box; }
body, h1, h2, p, ul, dl, dd, fieldset, legend { margin: 0; padding: 0; }
body { background: var(--page); color: var(--ink); font: var(--body-type); overflow-wrap: anywhere; }
h1 { font: var(--title-type); }
h2 { font: var(--section-type); }
strong { font-weight: 600; }
a { color: var(--accent); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
@media (prefers-reduced-motion: no-preference) {
  a, button, input, select, textarea, label { transition: background-color 180ms, border-color 180ms; }
}

.note { font: var(--note-type); color: var(--quiet); }
.icon { display: inline-flex; flex: none; }
.icon svg { width: 20px; height: 20px; }
.unseen:not(:focus) { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); white-space: nowrap; }
`;

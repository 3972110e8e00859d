import { palettes } from "./tokens";

const { accent, "on-accent": paper } = palettes.light;

/** The folded table card, on a 72 × 72 grid. Its lines are cut out, so it also works in one colour. */
const card = `<g fill="${paper}" stroke="${paper}" stroke-width="3" stroke-linejoin="round"><path d="M48 23 59 46H40Z" opacity=".55"/><path d="M21 23H48L40 49H13Z" fill="none"/><path stroke="none" fill-rule="evenodd" d="M21 23H48L40 49H13ZM24 31a1.5 1.5 0 0 0 0 3H39a1.5 1.5 0 0 0 0-3ZM22 38a1.5 1.5 0 0 0 0 3H32a1.5 1.5 0 0 0 0-3Z"/></g>`;

export type MarkOptions = {
  /** The corner radius of the violet ground, or null for no ground. */
  corner?: number | null;
  /** Room added on every side, in grid units. */
  margin?: number;
};

export function markSvg({ corner = 22, margin = 0 }: MarkOptions = {}): string {
  const side = 72 + 2 * margin;
  const ground =
    corner === null ? "" : `<rect width="72" height="72" rx="${corner}" fill="${accent}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}">${ground}${card}</svg>`;
}

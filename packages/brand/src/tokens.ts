const light = {
  page: "#f7f8fc",
  card: "#ffffff",
  well: "#eef1f7",
  ink: "#141f33",
  quiet: "rgba(20, 31, 51, 0.64)",
  rule: "rgba(20, 31, 51, 0.22)",
  accent: "#7c35e8",
  "on-accent": "#ffffff",
  tint: "rgba(124, 53, 232, 0.12)",
  field: "rgba(20, 31, 51, 0.05)",
  "field-edge": "rgba(20, 31, 51, 0.5)",
  good: "#046c4e",
  "good-fill": "rgba(4, 108, 78, 0.11)",
  caution: "#8a5200",
  "caution-fill": "rgba(251, 191, 36, 0.18)",
  bad: "#b91c1c",
  "bad-fill": "rgba(185, 28, 28, 0.11)",
  backdrop: "rgba(6, 12, 23, 0.48)",
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: "#060c17",
  card: "#0b1220",
  well: "#111a2b",
  ink: "#ffffff",
  quiet: "rgba(255, 255, 255, 0.65)",
  rule: "rgba(255, 255, 255, 0.18)",
  accent: "#ab8ae6",
  "on-accent": "#060c17",
  tint: "rgba(141, 61, 255, 0.16)",
  field: "rgba(255, 255, 255, 0.06)",
  "field-edge": "rgba(255, 255, 255, 0.36)",
  good: "#34d399",
  "good-fill": "rgba(52, 211, 153, 0.11)",
  caution: "#fbbf24",
  "caution-fill": light["caution-fill"],
  bad: "#f87171",
  "bad-fill": "rgba(248, 113, 113, 0.11)",
  backdrop: light.backdrop,
};

/** The only place where a colour is written. */
export const palettes = { light, dark };

export function cssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));
}

/** Size and line height in dp, and weight. */
export const typeScale = {
  figure: [32, 38, 800],
  title: [22, 28, 600],
  section: [17, 24, 800],
  strong: [15, 22, 600],
  body: [15, 22, 400],
  label: [13, 18, 600],
  note: [13, 18, 400],
  tag: [11, 14, 600],
} as const;

export const radii = { small: 10, well: 16, field: 22, card: 28 } as const;

/** A list's row at the usual text size, in dp. */
export const ROW_HEIGHT = 68;

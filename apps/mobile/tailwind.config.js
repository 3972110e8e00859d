const path = require("node:path");

const { cssVariables, palettes, radii, ROW_HEIGHT, typeScale } = require("@placecard/brand");

const mapValues = (table, change) =>
  Object.fromEntries(Object.entries(table).map(([name, value]) => [name, change(value, name)]));

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      ...mapValues(palettes.light, (_color, name) => `var(--${name})`),
    },
    fontSize: mapValues(typeScale, ([size, line]) => [`${size}px`, `${line}px`]),
    borderRadius: { ...mapValues(radii, (radius) => `${radius}px`), full: "9999px" },
    extend: {
      // A phone takes the first name. A browser shows the others while Inter loads.
      fontFamily: Object.fromEntries(
        [400, 600, 800].map((weight) => [weight, [`Inter${weight}`, "system-ui", "sans-serif"]]),
      ),
      spacing: { row: `${ROW_HEIGHT}px` },
      maxWidth: { form: "560px", page: "760px" },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ":root": cssVariables(palettes.light), ".dark:root": cssVariables(palettes.dark) }),
    // NativeWind drops Tailwind's `font-variant-numeric`, and passes on what starts with `-rn-`.
    ({ addUtilities }) => addUtilities({ ".tabular-nums": { "-rn-font-variant": "tabular-nums" } }),
  ],
};

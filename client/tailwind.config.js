const { lightColours, radii } = require("@outlend/shared/theme.ts");

// Each role is a variable, which <Themed> sets for light or dark.
const roles = Object.keys(lightColours).map((role) => [role, `var(--${role})`]);
const corners = Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [`${__dirname}/components/**/*.{ts,tsx}`],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // A bundled font has one family a weight, so `font-semibold` and the rest name families.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: "transparent",
      white: "#FFF",
      black: "#000",
      ...Object.fromEntries(roles),
    },
    extend: {
      borderRadius: Object.fromEntries(corners),
      fontFamily: {
        normal: "Figtree_400Regular",
        medium: "Figtree_500Medium",
        semibold: "Figtree_600SemiBold",
        bold: "Figtree_700Bold",
      },
    },
  },
};

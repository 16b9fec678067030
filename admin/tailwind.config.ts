import { darkColours, lightColours, radii } from "@outlend/shared/theme";
import type { Config } from "tailwindcss";

export default {
  content: ["index.html", "src/**/*.{ts,tsx}"],
  theme: {
    // The sidebar wears the dark palette, as in bg-night-surface.
    colors: {
      transparent: "transparent",
      current: "currentColor",
      ...lightColours,
      night: darkColours,
    },
    extend: {
      borderColor: { DEFAULT: lightColours.line },
      borderRadius: { control: `${radii.control}px`, card: `${radii.card}px` },
      fontFamily: { sans: ["Figtree Variable", "system-ui", "sans-serif"] },
    },
  },
} satisfies Config;

/** Colour roles. LOOK.md says what each is for. */
export const lightColours = {
  brand: "#6D1F4F",
  "brand-tint": "#F6E9F0",
  safety: "#0B6259",
  "safety-tint": "#E2F2EF",
  warning: "#7A4B00",
  "warning-tint": "#FDF3DC",
  danger: "#B42318",
  "danger-tint": "#FDECEA",
  unread: "#C2410C",
  "on-fill": "#FFFFFF",
  ink: "#262124",
  muted: "#686166",
  line: "#E5E0E2",
  page: "#F5F3F3",
  surface: "#FFFFFF",
};

export type ColourRole = keyof typeof lightColours;
export type Palette = Record<ColourRole, string>;

export const darkColours: Palette = {
  brand: "#EBA6CE",
  "brand-tint": "#3B2032",
  safety: "#72D3C4",
  "safety-tint": "#14302C",
  warning: "#F0C26B",
  "warning-tint": "#382B12",
  danger: "#FF9C92",
  "danger-tint": "#3F1D1A",
  unread: "#FB9A5F",
  "on-fill": "#1D1219",
  ink: "#F4EFF2",
  muted: "#B3AAB0",
  line: "#3A3438",
  page: "#141113",
  surface: "#201C1F",
};

export const radii = { control: 8, card: 12, sheet: 20 } as const;

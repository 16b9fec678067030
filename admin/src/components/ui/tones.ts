export const TINTS = {
  neutral: "bg-line/60 text-muted",
  brand: "bg-brand-tint text-brand",
  safety: "bg-safety-tint text-safety",
  warning: "bg-warning-tint text-warning",
  danger: "bg-danger-tint text-danger",
};
export type Tone = keyof typeof TINTS;

import type { ColourRole } from "@outlend/shared/theme";

/** A colour role with its tint. Tailwind needs each class written out in full. */
export const TONES = {
  brand: { role: "brand", text: "text-brand", tint: "bg-brand-tint" },
  safety: { role: "safety", text: "text-safety", tint: "bg-safety-tint" },
  warning: { role: "warning", text: "text-warning", tint: "bg-warning-tint" },
  danger: { role: "danger", text: "text-danger", tint: "bg-danger-tint" },
  neutral: { role: "muted", text: "text-muted", tint: "bg-page" },
} satisfies Record<string, { role: ColourRole; text: string; tint: string }>;

export type Tone = keyof typeof TONES;

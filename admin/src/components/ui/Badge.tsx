import type { ReactNode } from "react";
import { TINTS, type Tone } from "./tones";

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = "neutral" }: BadgeProps): ReactNode {
  return (
    <span
      className={`inline-block whitespace-nowrap rounded-full px-2.5 py-0.5 text-xs font-semibold ${TINTS[tone]}`}
    >
      {label}
    </span>
  );
}

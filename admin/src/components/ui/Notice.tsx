import { CircleAlert, CircleCheck } from "lucide-react";
import type { ReactNode } from "react";
import { TINTS, type Tone } from "./tones";

export function Notice({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  const Icon = tone === "safety" ? CircleCheck : CircleAlert;
  return (
    <p
      role={tone === "danger" ? "alert" : undefined}
      className={`flex gap-2 rounded-control px-3.5 py-2.5 text-sm font-medium ${TINTS[tone]}`}
    >
      <Icon size={18} className="mt-px shrink-0" />
      <span>{children}</span>
    </p>
  );
}

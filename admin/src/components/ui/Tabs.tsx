import type { ReactNode } from "react";
import type { Choice } from "@/hooks/useFilter";

export function Tabs<Value extends string>({ labels, value, onChange }: Choice<Value>): ReactNode {
  return (
    <div className="inline-flex shrink-0 rounded-control border bg-surface p-1">
      {(Object.keys(labels) as Value[]).map((option) => (
        <button
          key={option}
          type="button"
          aria-pressed={option === value}
          onClick={() => onChange(option)}
          className="rounded-md px-3 py-1.5 text-sm font-semibold text-muted hover:text-ink aria-pressed:bg-brand-tint aria-pressed:text-brand"
        >
          {labels[option]}
        </button>
      ))}
    </div>
  );
}

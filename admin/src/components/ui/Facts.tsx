import type { ReactNode } from "react";

/** Labels at the left, and their values at the right. A null value leaves its line out. */
export function Facts({ of }: { of: Record<string, ReactNode> }): ReactNode {
  const facts = Object.entries(of).filter(([, value]) => value !== null);
  return (
    <dl className="space-y-1.5 text-sm">
      {facts.map(([label, value]) => (
        <div key={label} className="flex justify-between gap-4">
          <dt className="shrink-0 text-muted">{label}</dt>
          <dd className="typed text-right font-semibold">{value}</dd>
        </div>
      ))}
    </dl>
  );
}

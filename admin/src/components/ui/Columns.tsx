import type { ReactNode } from "react";

/** The evidence on the left, and the decision in a narrower column beside it. */
export function Columns({ side, children }: { side: ReactNode; children: ReactNode }): ReactNode {
  return (
    <div className="grid grid-cols-[minmax(0,1fr)_18.5rem] items-start gap-4 xl:grid-cols-[minmax(0,1fr)_22rem]">
      <div className="space-y-4">{children}</div>
      <div className="space-y-4">{side}</div>
    </div>
  );
}

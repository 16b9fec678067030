import type { ReactNode } from "react";

interface Props {
  title?: string;
  /** Goes at the right of the title. */
  aside?: ReactNode;
  /** For a table, which brings its own padding. */
  flush?: boolean;
  children: ReactNode;
}

export function Card({ title, aside, flush, children }: Props): ReactNode {
  return (
    <section aria-label={title} className="overflow-hidden rounded-card border bg-surface">
      {title && (
        <header className="flex min-h-12 items-center justify-between gap-3 border-b px-4 py-2">
          <h2 className="typed font-semibold">{title}</h2>
          {aside}
        </header>
      )}
      <div className={flush ? undefined : "space-y-4 p-4"}>{children}</div>
    </section>
  );
}

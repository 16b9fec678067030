import { ChevronLeft } from "lucide-react";
import type { ReactNode } from "react";
import { Link } from "react-router";

interface Props {
  title: string;
  about?: ReactNode;
  back?: { to: string; label: string };
  /** Goes at the right of the title. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Page({ title, about, back, aside, children }: Props): ReactNode {
  return (
    <div className="space-y-4">
      <header className="flex items-end justify-between gap-6 pb-1">
        {/* A case is titled by its queue, which keeps students' names out of browser history. */}
        <title>{`${back?.label ?? title} · Outlend moderation`}</title>
        <div>
          {back && (
            <Link
              to={back.to}
              className="-ml-1 inline-flex items-center py-1 text-sm font-semibold text-brand hover:underline"
            >
              <ChevronLeft size={16} />
              {back.label}
            </Link>
          )}
          <h1 className="typed text-2xl font-semibold">{title}</h1>
          {about && <p className="mt-1 text-sm text-muted">{about}</p>}
        </div>
        <div className="flex shrink-0 items-center gap-2">{aside}</div>
      </header>
      {children}
    </div>
  );
}

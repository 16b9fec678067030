import { CircleAlert } from "lucide-react";
import type { ReactNode } from "react";
import { failureOf } from "@/api/call";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; isFetching: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows a skeleton, or the failure with a retry, until there is something to show. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);

  if (query.error) {
    return (
      <div role="alert">
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="That didn't load"
          hint={failureOf(query.error).message}
        >
          <Button busy={query.isFetching} onClick={() => query.refetch()}>
            Try again
          </Button>
        </EmptyState>
      </div>
    );
  }
  return (
    <div
      role="progressbar"
      aria-label="Loading"
      className="space-y-4 p-4 motion-safe:animate-pulse"
    >
      {["w-1/3", "w-full", "w-full", "w-2/3"].map((width, line) => (
        <div key={line} className={`h-8 rounded-control bg-line/60 ${width}`} />
      ))}
    </div>
  );
}

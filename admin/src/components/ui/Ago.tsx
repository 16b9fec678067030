import type { ReactNode } from "react";
import { formatAgo, formatMoment } from "@/format";

export function Ago({ moment }: { moment: string }): ReactNode {
  return (
    <time dateTime={moment} title={formatMoment(moment)} className="whitespace-nowrap text-muted">
      {formatAgo(moment)}
    </time>
  );
}

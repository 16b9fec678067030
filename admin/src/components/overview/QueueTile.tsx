import type { Queue } from "@outlend/shared/contracts/moderation/overview";
import type { ReactNode } from "react";
import { Link } from "react-router";
import type { PageLink } from "@/components/layout/queueLinks";
import { TINTS } from "@/components/ui/tones";
import { formatAgo, formatCount } from "@/format";

export function QueueTile({ link, queue }: { link: PageLink; queue: Queue }): ReactNode {
  return (
    <Link
      to={link.to}
      className="flex items-start justify-between gap-2 rounded-card border bg-surface p-4 transition-colors hover:border-brand"
    >
      <span>
        <span className="block text-sm font-semibold">{link.label}</span>
        <span className="my-1 block text-3xl font-semibold">{formatCount(queue.size)}</span>
        <span className="block text-sm text-muted">
          {queue.oldestAt ? `Oldest: ${formatAgo(queue.oldestAt)}` : "All clear"}
        </span>
      </span>
      <span className={`rounded-control p-2 ${TINTS[queue.size > 0 ? "brand" : "safety"]}`}>
        <link.icon size={20} />
      </span>
    </Link>
  );
}

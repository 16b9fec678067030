import type { ConcernSummary } from "@outlend/shared/contracts/moderation/concerns";
import type { ReactNode } from "react";
import { UNDER_18 } from "@/components/people/PersonBadges";
import { Badge } from "@/components/ui/Badge";

export function ConcernBadges({ concern }: { concern: ConcernSummary }): ReactNode {
  return (
    <span className="inline-flex flex-wrap gap-1.5">
      {concern.involvesUnder18 && <Badge {...UNDER_18} />}
      {concern.open ? (
        <Badge label="Open" tone="warning" />
      ) : (
        <Badge label="Resolved" tone="safety" />
      )}
    </span>
  );
}

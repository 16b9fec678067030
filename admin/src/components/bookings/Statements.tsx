import type { BookingFile } from "@outlend/shared/contracts/moderation/bookings";
import { BOOKING_ISSUE_LABELS } from "@outlend/shared/rules/bookingIssues";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { Photos } from "@/components/ui/Photos";
import { formatMoment } from "@/format";

export function Statements({ file }: { file: BookingFile }): ReactNode {
  if (file.statements.length === 0) return null;
  return (
    <Card title="What they reported">
      {file.statements.map(({ id, reporterId, reason, details, photos, createdAt }) => {
        const role = reporterId === file.lister.id ? "lister" : "borrower";
        return (
          <article key={id} className="space-y-1.5 border-l-2 border-brand pl-3">
            <p className="typed text-xs text-muted">
              {file[role].displayName}, the {role} · {formatMoment(createdAt)}
            </p>
            <h3 className="font-semibold">{BOOKING_ISSUE_LABELS[reason]}</h3>
            {details && <p className="typed text-sm">{details}</p>}
            <Photos photos={photos} of={`The ${role}'s evidence`} />
          </article>
        );
      })}
    </Card>
  );
}

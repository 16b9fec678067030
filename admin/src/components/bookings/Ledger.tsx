import type { BookingFile } from "@outlend/shared/contracts/moderation/bookings";
import type { ReactNode } from "react";
import { Ago } from "@/components/ui/Ago";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Table, Titled } from "@/components/ui/Table";
import { formatMoney } from "@/format";

const KINDS = { rental: "Rental", refund: "Refund", award: "Award", payout: "Payout" };
const UNSETTLED = {
  pending: { label: "On its way", tone: "warning" },
  refused: { label: "Refused", tone: "danger" },
} as const;

export function Ledger({ file }: { file: BookingFile }): ReactNode {
  const money = (minor: number | null): string => (minor ? formatMoney(minor, file.currency) : "–");
  if (file.movements.length === 0) {
    return (
      <Card title="Ledger">
        <p className="text-sm text-muted">No money has moved.</p>
      </Card>
    );
  }
  return (
    <Card title="Ledger" flush>
      <Table
        rows={file.movements}
        columns={{
          Entry: ({ kind, status, createdAt }) => (
            <Titled
              title={KINDS[kind]}
              detail={
                status === "done" ? <Ago moment={createdAt} /> : <Badge {...UNSETTLED[status]} />
              }
            />
          ),
          Amount: (movement) => money(movement.amountMinor),
          Lister: (movement) => money(movement.runnerShareMinor),
          Friend: (movement) => money(movement.friendShareMinor),
          Outlend: (movement) => money(movement.commissionMinor),
        }}
      />
    </Card>
  );
}

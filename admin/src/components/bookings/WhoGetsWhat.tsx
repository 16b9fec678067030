import type { BookingFile } from "@outlend/shared/contracts/moderation/bookings";
import { settle, type Outcome } from "@outlend/shared/rules/settlement";
import type { ReactNode } from "react";
import { Facts } from "@/components/ui/Facts";
import { formatMoney } from "@/format";

/** Without an outcome, each amount is a dash. */
export function WhoGetsWhat({
  file,
  outcome,
}: {
  file: BookingFile;
  outcome?: Outcome;
}): ReactNode {
  const shares = outcome && settle(file, outcome);
  const money = (minor?: number): string =>
    minor === undefined ? "–" : formatMoney(minor, file.currency);
  return (
    <section
      aria-label="Who gets what"
      aria-live="polite"
      className="space-y-2 rounded-control bg-page p-3"
    >
      <h3 className="text-sm font-semibold">Who gets what</h3>
      <Facts
        of={{
          "Borrower: rental back": money(shares?.refundMinor),
          "Borrower: deposit back": money(shares?.depositReleasedMinor),
          Lister: money(shares?.runnerShareMinor),
          "Lister's friend": file.friendSharePct > 0 ? money(shares?.friendShareMinor) : null,
          "Outlend's commission": money(shares?.commissionMinor),
        }}
      />
    </section>
  );
}

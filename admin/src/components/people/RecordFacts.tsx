import type { PersonRecord } from "@outlend/shared/contracts/moderation/people";
import type { ReactNode } from "react";
import { Facts } from "@/components/ui/Facts";
import { formatAgo } from "@/format";

function Strikes({ count }: { count: number }): ReactNode {
  return <span className={count > 0 ? "text-danger" : undefined}>{count}</span>;
}

export function RecordFacts({ record }: { record: PersonRecord }): ReactNode {
  const { ratingAvg, ratingCount } = record;
  return (
    <div className="grid grid-cols-[repeat(auto-fit,minmax(10rem,1fr))] gap-x-10 gap-y-1.5">
      <Facts
        of={{
          Joined: formatAgo(record.joinedAt),
          Bookings: record.bookings,
          Rating: ratingCount > 0 ? `${ratingAvg.toFixed(1)} (${ratingCount})` : "None yet",
          "Reports made": record.reportsMade,
        }}
      />
      <Facts
        of={{
          "Reports against": <Strikes count={record.reportsAgainst} />,
          "Disputes against": <Strikes count={record.disputesAgainst} />,
          "Flagged messages": <Strikes count={record.flaggedMessages} />,
          Suspensions: <Strikes count={record.suspensions} />,
        }}
      />
    </div>
  );
}

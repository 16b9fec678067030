import type { VerificationCase } from "@outlend/shared/contracts/moderation/verifications";
import { VERIFIED_SCORE } from "@outlend/shared/rules/verification";
import type { ReactNode } from "react";
import { formatAgo, formatDate } from "@/format";

/** What the ID should agree with. */
export function Applicant({ current }: { current: VerificationCase }): ReactNode {
  const { person, dob, matchScore, attempt, listedAt } = current;
  const facts = [
    ["Name", person.displayName, person.suspended ? "Suspended" : person.campusName],
    ["Date of birth", formatDate(dob), `${person.age} years old`],
    ["Match score", matchScore?.toFixed(2) ?? "None", `Passes at ${VERIFIED_SCORE}`],
    ["Try", attempt, `Sent ${formatAgo(listedAt)}`],
  ];
  return (
    <dl className="grid grid-cols-[5fr_5fr_4fr_4fr] gap-4">
      {facts.map(([label, value, detail]) => (
        <div key={label}>
          <dt className="text-xs font-semibold uppercase tracking-wide text-muted">{label}</dt>
          <dd className="typed text-lg font-semibold">{value}</dd>
          <dd className="text-sm text-muted">{detail}</dd>
        </div>
      ))}
    </dl>
  );
}

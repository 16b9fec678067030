import type { Person } from "@outlend/shared/contracts/moderation/people";
import type { ReactNode } from "react";

/** A name, over the student's age and campus. */
export function PersonName({ person }: { person: Person }): ReactNode {
  const standing = person.suspended ? "Suspended" : person.campusName;
  return (
    <span className="typed block">
      {person.displayName}
      <span className="line-clamp-1 break-all text-sm font-normal text-muted">
        {[person.age, standing].filter(Boolean).join(" · ")}
      </span>
    </span>
  );
}

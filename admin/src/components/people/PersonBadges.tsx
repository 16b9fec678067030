import type { Person } from "@outlend/shared/contracts/moderation/people";
import { ADULT_AGE } from "@outlend/shared/rules/people";
import type { ReactNode } from "react";
import { Badge, type BadgeProps } from "@/components/ui/Badge";

export const UNDER_18: BadgeProps = { label: "Under 18", tone: "danger" };

const VERIFICATION: Record<Person["verification"], BadgeProps> = {
  none: { label: "Not verified" },
  pending: { label: "Match pending", tone: "warning" },
  verified: { label: "Photo matched", tone: "safety" },
  failed: { label: "Match failed", tone: "warning" },
};

export function PersonBadges({ person }: { person: Person }): ReactNode {
  return (
    <span className="flex flex-wrap gap-1.5">
      {person.suspended && <Badge label="Suspended" tone="danger" />}
      {person.age !== null && person.age < ADULT_AGE && <Badge {...UNDER_18} />}
      <Badge {...(person.deleted ? { label: "Deleted" } : VERIFICATION[person.verification])} />
    </span>
  );
}

import { peopleEndpoints, type Person } from "@outlend/shared/contracts/moderation/people";
import type { ReactNode } from "react";
import { Link } from "react-router";
import { Card } from "@/components/ui/Card";
import { Loaded } from "@/components/ui/Loaded";
import { useRead } from "@/hooks/useRead";
import { PersonBadges } from "./PersonBadges";
import { PersonName } from "./PersonName";
import { RecordFacts } from "./RecordFacts";

interface Props {
  /** Their part in the case, such as "Reporter". */
  part: string;
  person: Person;
  children?: ReactNode;
}

/** One party to a case, with their history in brief. */
export function PersonCard({ part, person, children }: Props): ReactNode {
  const record = useRead(peopleEndpoints.get, { params: { id: person.id } });
  // A new tab, so that a note half typed beside it isn't lost.
  const history = (
    <Link
      to={`/users/${person.id}`}
      target="_blank"
      className="text-sm font-semibold text-brand hover:underline"
    >
      Full history
    </Link>
  );
  return (
    <Card title={part} aside={history}>
      <div className="space-y-2 font-semibold">
        <PersonName person={person} />
        <PersonBadges person={person} />
      </div>
      <Loaded query={record}>{(loaded) => <RecordFacts record={loaded} />}</Loaded>
      {children}
    </Card>
  );
}

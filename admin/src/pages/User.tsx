import { bookingFileEndpoints } from "@outlend/shared/contracts/moderation/bookings";
import { peopleEndpoints, type PersonRecord } from "@outlend/shared/contracts/moderation/people";
import { Inbox } from "lucide-react";
import type { ReactNode } from "react";
import { useParams } from "react-router";
import { AuditTable } from "@/components/AuditTable";
import { BookingTable } from "@/components/bookings/BookingTable";
import { ConcernTable } from "@/components/concerns/ConcernTable";
import { AccountButton, SuspensionButton } from "@/components/people/AccountButtons";
import { PersonBadges } from "@/components/people/PersonBadges";
import { RecordFacts } from "@/components/people/RecordFacts";
import { Card } from "@/components/ui/Card";
import { Loaded } from "@/components/ui/Loaded";
import { Page } from "@/components/ui/Page";
import { Tabs } from "@/components/ui/Tabs";
import { useChoice } from "@/hooks/useFilter";
import { useList } from "@/hooks/useList";
import { useRead } from "@/hooks/useRead";

const HISTORIES = {
  bookings: "Bookings",
  reports: "Reports",
  flags: "Flagged messages",
  audit: "Staff actions",
};

export function User(): ReactNode {
  const { id = "" } = useParams();
  return (
    <Loaded query={useRead(peopleEndpoints.get, { params: { id } })}>
      {(record) => <UserFile key={id} record={record} />}
    </Loaded>
  );
}

function UserFile({ record }: { record: PersonRecord }): ReactNode {
  const { person } = record;
  const history = useChoice("history", HISTORIES);
  const details = [person.email, person.age && `${person.age} years old`, person.campusName];
  const actions = !person.deleted && (
    <>
      <SuspensionButton person={person} />
      <AccountButton action="delete" person={person} />
    </>
  );
  return (
    <Page
      title={person.displayName}
      back={{ to: "/users", label: "Users" }}
      about={details.filter(Boolean).join(" · ")}
      aside={actions}
    >
      <Card title="Record" aside={<PersonBadges person={person} />}>
        <RecordFacts record={record} />
      </Card>
      <Tabs {...history} />
      {history.value === "bookings" && <BookingsOf id={person.id} />}
      {history.value === "reports" && (
        <ConcernTable kind="report" status="all" userId={person.id} />
      )}
      {history.value === "flags" && <ConcernTable kind="flag" status="all" userId={person.id} />}
      {history.value === "audit" && <AuditTable userId={person.id} />}
    </Page>
  );
}

function BookingsOf({ id }: { id: string }): ReactNode {
  return (
    <BookingTable
      list={useList(bookingFileEndpoints.ofUser, { params: { id }, query: {} })}
      opensUnder="/bookings"
      empty={{ icon: Inbox, title: "No bookings", hint: "They haven't borrowed or lent anything." }}
    />
  );
}

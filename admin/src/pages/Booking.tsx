import {
  bookingFileEndpoints,
  type BookingFile,
} from "@outlend/shared/contracts/moderation/bookings";
import { isFinished } from "@outlend/shared/rules/bookingStates";
import type { ReactNode } from "react";
import { useParams } from "react-router";
import { BookingBadges } from "@/components/bookings/BookingBadges";
import { ConfirmReturnButton } from "@/components/bookings/ConfirmReturnButton";
import { ItemAsAgreed } from "@/components/bookings/ItemAsAgreed";
import { Ledger } from "@/components/bookings/Ledger";
import { RulingForm } from "@/components/bookings/RulingForm";
import { Statements } from "@/components/bookings/Statements";
import { Timeline } from "@/components/bookings/Timeline";
import { WhoGetsWhat } from "@/components/bookings/WhoGetsWhat";
import { MessageRecord } from "@/components/MessageRecord";
import { SuspensionButton } from "@/components/people/AccountButtons";
import { PersonCard } from "@/components/people/PersonCard";
import { Card } from "@/components/ui/Card";
import { Columns } from "@/components/ui/Columns";
import { Loaded } from "@/components/ui/Loaded";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { useRead } from "@/hooks/useRead";

export function Booking(): ReactNode {
  const { id = "" } = useParams();
  return (
    <Loaded query={useRead(bookingFileEndpoints.get, { params: { id } })}>
      {(file) => (
        <Page
          title={file.itemTitle}
          back={{ to: "/disputes", label: "Disputes" }}
          about={<BookingBadges booking={file} />}
          aside={file.canConfirmReturn && <ConfirmReturnButton id={id} />}
        >
          <Columns side={<Decision file={file} />}>
            <Evidence file={file} />
          </Columns>
        </Page>
      )}
    </Loaded>
  );
}

function Evidence({ file }: { file: BookingFile }): ReactNode {
  const [thread] = file.threads;
  const open = file.caseOpenedAt !== null;
  return (
    <>
      <Statements file={file} />
      <ItemAsAgreed file={file} />
      <Timeline events={file.timeline} />
      {thread && (
        <MessageRecord
          through={{ kind: "dispute", id: file.id }}
          thread={thread}
          startOpen={open}
        />
      )}
      {open && !thread && (
        <Card title="Messages">
          <p className="text-sm text-muted">
            They haven't written to each other about this outfit.
          </p>
        </Card>
      )}
      <Ledger file={file} />
    </>
  );
}

function Decision({ file }: { file: BookingFile }): ReactNode {
  const ruling = file.timeline.find(
    ({ actor, state }) => actor === "moderator" && isFinished(state),
  );
  return (
    <>
      {file.state === "disputed" && <RulingForm file={file} />}
      {file.state !== "disputed" && file.caseOpenedAt && (
        <Notice tone="warning">
          A party was suspended while the outfit was out. Help them get it back, then confirm the
          return.
        </Notice>
      )}
      {ruling && (
        <Card title="The ruling">
          <p className="typed">{ruling.note}</p>
          <WhoGetsWhat file={file} outcome={file} />
        </Card>
      )}
      <PersonCard part="Borrower" person={file.borrower}>
        <SuspensionButton person={file.borrower} />
      </PersonCard>
      <PersonCard part="Lister" person={file.lister}>
        <SuspensionButton person={file.lister} />
      </PersonCard>
    </>
  );
}

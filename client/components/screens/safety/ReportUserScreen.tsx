import type { Contact } from "@outlend/shared/contracts/safety";
import { useState, type ReactNode } from "react";
import { Avatar } from "@/components/bases/Avatar";
import { Button } from "@/components/bases/Button";
import { Card } from "@/components/bases/Card";
import { NextStep } from "@/components/bases/NextStep";
import { Notice } from "@/components/bases/Notice";
import { PagedList } from "@/components/bases/PagedList";
import { Row } from "@/components/bases/Row";
import { Screen } from "@/components/bases/Screen";
import { BackHeader } from "@/components/header/BackHeader";
import { openGuide } from "@/components/safety/openGuide";
import { SafetySheet } from "@/components/safety/SafetySheet";
import { formatAgo } from "@/format/dates";
import { useContacts } from "@/hooks/safety/useContacts";

export function ReportUserScreen(): ReactNode {
  const contacts = useContacts();
  const [chosen, setChosen] = useState<Contact>();
  const [sheetOpen, setSheetOpen] = useState(false);

  function choose(contact: Contact): void {
    setChosen(contact);
    setSheetOpen(true);
  }

  return (
    <Screen header={<BackHeader title="Report a user" />}>
      <PagedList
        query={contacts}
        ListHeaderComponent={
          <Notice
            tone="safety"
            title="They won't be told who reported them"
            message="Choose someone you've dealt with. For anyone else, tap the flag on their outfit or store."
            className="mb-3"
          />
        }
        renderItem={({ item: contact }) => (
          <Card className="p-0">
            <Row
              title={contact.name}
              detail={[contact.itemTitle, formatAgo(contact.lastDealtAt)]
                .filter(Boolean)
                .join(" · ")}
              leading={<Avatar name={contact.name} />}
              onPress={() => choose(contact)}
            />
          </Card>
        )}
        empty={
          <NextStep
            icon="people-outline"
            title="No chats or bookings yet"
            message="People show up here once you've messaged or booked with them."
          >
            <Button
              label="Read the safety guide"
              variant="secondary"
              onPress={() => openGuide("trouble")}
            />
          </NextStep>
        }
      />
      {chosen && (
        <SafetySheet open={sheetOpen} onClose={() => setSheetOpen(false)} person={chosen} />
      )}
    </Screen>
  );
}

import type { FriendOwner } from "@outlend/shared/contracts/stores";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Avatar } from "@/components/bases/Avatar";
import { Button } from "@/components/bases/Button";
import { Row } from "@/components/bases/Row";
import { RowGroup } from "@/components/bases/RowGroup";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { Text } from "@/components/bases/Text";
import { BackHeader } from "@/components/header/BackHeader";
import { EarningsExample, WORKED_EXAMPLE } from "./EarningsExample";
import { FriendSheet } from "./FriendSheet";
import { WithMyStore } from "./WithMyStore";

const TITLE = "Friend owners";

function FriendOwners({ friends }: { friends: FriendOwner[] }): ReactNode {
  const [sheet, setSheet] = useState<{ open: boolean; friend?: FriendOwner }>({ open: false });
  return (
    <ScrollScreen
      header={<BackHeader title={TITLE} />}
      footer={<Button icon="add" label="Add a friend" onPress={() => setSheet({ open: true })} />}
    >
      {friends.length > 0 && (
        <RowGroup>
          {friends.map((friend) => (
            <Row
              key={friend.id}
              leading={<Avatar name={friend.label} size={40} />}
              title={friend.label}
              value={`${friend.payoutSharePct}% share`}
              onPress={() => setSheet({ open: true, friend })}
            />
          ))}
          <Row
            icon="receipt-outline"
            title="See what you owe them"
            onPress={() => router.push("/earnings")}
          />
        </RowGroup>
      )}
      <Text variant="heading">Rent out a friend's clothes</Text>
      <Text className="-mt-3 text-muted">
        Agree on a share, then choose them as the owner when you list their outfit. We pay it all to
        you and keep a tally of what to pass on. Borrowers never see any of this.
      </Text>
      <EarningsExample
        pricePerDayMinor={WORKED_EXAMPLE.pricePerDayMinor}
        friend={friends[0] ?? WORKED_EXAMPLE.friend}
      />
      <FriendSheet {...sheet} onClose={() => setSheet({ ...sheet, open: false })} />
    </ScrollScreen>
  );
}

export function FriendOwnersScreen(): ReactNode {
  return (
    <WithMyStore title={TITLE}>{({ friends }) => <FriendOwners friends={friends} />}</WithMyStore>
  );
}

import type { BookingSummary } from "@outlend/shared/contracts/bookingViews";
import { isFinished, type BookingRole } from "@outlend/shared/rules/bookingStates";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { allResults } from "@/api/paging";
import { Button } from "@/components/bases/Button";
import { NextStep } from "@/components/bases/NextStep";
import { PagedList } from "@/components/bases/PagedList";
import { Text } from "@/components/bases/Text";
import { SuspendedNotice } from "@/components/screens/profile/SuspendedNotice";
import { useAccount } from "@/hooks/auth/useAccount";
import { useBookings } from "@/hooks/bookings/useBookings";
import { BookingRow } from "./BookingRow";

const WHEN_EMPTY = {
  borrower: {
    title: "Nothing borrowed yet",
    message: "Outfits that you request show up here, from the answer to the return.",
    action: "Browse outfits",
    link: "/",
  },
  lister: {
    title: "Nothing lent yet",
    message: "When someone asks to borrow one of your outfits, you'll answer here.",
    action: "Go to my store",
    link: "/my-store",
  },
};

/** The server lists bookings in this order. */
function groupOf({ needsYou, state }: BookingSummary): string {
  if (needsYou) return "Needs you";
  return isFinished(state) ? "Past" : "Under way";
}

export function BookingList({ role }: { role: BookingRole }): ReactNode {
  const { suspended } = useAccount();
  const bookings = useBookings(role);
  const groups = allResults(bookings.data).map(groupOf);
  const { title, message, action, link } = WHEN_EMPTY[role];
  return (
    <PagedList
      query={bookings}
      ListHeaderComponent={SuspendedNotice}
      ListHeaderComponentStyle={{ paddingBottom: suspended ? 12 : 0 }}
      empty={
        <NextStep icon="calendar-outline" title={title} message={message}>
          {!suspended && <Button label={action} onPress={() => router.navigate(link)} />}
        </NextStep>
      }
      renderItem={({ item, index }) => (
        <View className="gap-2">
          {groups[index] !== groups[index - 1] && <Text variant="subheading">{groups[index]}</Text>}
          <BookingRow booking={item} />
        </View>
      )}
    />
  );
}

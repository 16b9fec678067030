import type { Conversation } from "@outlend/shared/contracts/messages";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { BookingStateBadge } from "@/components/badges/BookingStateBadge";
import { Chevron } from "@/components/bases/Chevron";
import { Text } from "@/components/bases/Text";
import { formatDateRange } from "@/format/dates";
import { formatPrice } from "@/format/money";
import { OutfitThumb } from "./OutfitThumb";

function describe({ booking, item, itemId, closed }: Conversation): {
  detail: string;
  link?: string;
} {
  if (booking) {
    const detail = `${formatDateRange(booking)} · ${booking.meetingPlace}`;
    return { detail, link: `/booking/${booking.id}` };
  }
  if (!item.live || closed) return { detail: "Not available to borrow" };
  const detail = `${formatPrice(item.pricePerDayMinor, item.currency)} a day`;
  return { detail, link: `/item/${itemId}` };
}

/** The booking that a thread is about, or the item before there is one. */
export function PinnedCard({ conversation }: { conversation: Conversation }): ReactNode {
  const { item, booking } = conversation;
  const { detail, link } = describe(conversation);

  // Above the keyboard of a small phone, the messages need the room.
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;
  return (
    <Pressable
      role="button"
      disabled={!link}
      onPress={() => link && router.push(link)}
      className="flex-row items-center gap-3 px-4 pb-3 active:opacity-60"
    >
      <OutfitThumb url={item.coverUrl} />
      <View className="flex-1">
        <Text numberOfLines={1} className="font-semibold">
          {item.title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {booking && <BookingStateBadge state={booking.state} />}
      {link && !booking ? <Chevron /> : null}
    </Pressable>
  );
}

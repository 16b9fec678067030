import type { BookingSummary } from "@outlend/shared/contracts/bookingViews";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BookingStateBadge } from "@/components/badges/BookingStateBadge";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";
import { TONES, type Tone } from "@/components/bases/tones";
import { formatTimeLeft } from "@/format/bookings";
import { useNow } from "@/hooks/app/useNow";

function toneOf({ state, needsYou }: BookingSummary): Tone {
  if (state === "late") return "danger";
  return needsYou ? "warning" : "neutral";
}

/** A booking's state, and the time left in it. */
export function StatusLine({ booking }: { booking: BookingSummary }): ReactNode {
  const timeLeft = formatTimeLeft(booking, useNow());
  const { role, text } = TONES[toneOf(booking)];
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <BookingStateBadge state={booking.state} />
      {timeLeft ? (
        <View className="shrink flex-row items-center gap-1">
          <Icon name="time-outline" size={15} colour={role} />
          <Text variant="caption" className={`shrink font-medium ${text}`}>
            {timeLeft}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

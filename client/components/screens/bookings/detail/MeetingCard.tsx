import type { Booking } from "@outlend/shared/contracts/bookingViews";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { Card } from "@/components/bases/Card";
import { IconCircle } from "@/components/bases/IconCircle";
import { Text } from "@/components/bases/Text";
import { ShareMeetingButton } from "@/components/safety/ShareMeetingButton";
import { formatDay } from "@/format/dates";
import { OtherParty } from "./OtherParty";

function nextMeeting({ state, startDate, endDate, returnClaimedAt }: Booking): string | null {
  if (returnClaimedAt) return null;
  if (state === "accepted") return `${formatDay(startDate)}, for the handover`;
  if (state === "handed_over") return `${formatDay(endDate)}, for the return`;
  return state === "late" ? "As soon as we can, for the return" : null;
}

export function MeetingCard({ booking }: { booking: Booking }): ReactNode {
  const { id, otherParty, itemTitle, meetingPlace: place, canMessage } = booking;
  const when = nextMeeting(booking);
  return (
    <Card>
      <OtherParty booking={booking} />
      <View className="flex-row items-center gap-3">
        <IconCircle icon="location-outline" tone="neutral" size={44} />
        <View className="flex-1">
          <Text className="font-semibold">{place}</Text>
          <Text variant="caption">Meeting place</Text>
        </View>
      </View>
      {canMessage && (
        <View className="gap-2">
          <Button
            label="Message"
            variant="secondary"
            icon="chatbubble-outline"
            onPress={() => router.push(`/booking-chat/${id}`)}
          />
          {when ? (
            <ShareMeetingButton meeting={{ personName: otherParty.name, itemTitle, place, when }} />
          ) : null}
        </View>
      )}
    </Card>
  );
}

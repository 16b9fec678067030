import type { BookingEvent } from "@outlend/shared/contracts/bookingViews";
import { describeStep } from "@outlend/shared/rules/bookingTimeline";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/bases/Card";
import { Text } from "@/components/bases/Text";
import { formatMoment } from "@/format/dates";

function Step({ event, latest }: { event: BookingEvent; latest: boolean }): ReactNode {
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center gap-1 pt-[5px]">
        <View
          className={`h-3 w-3 rounded-full border-2 border-brand ${latest ? "bg-brand" : ""}`}
        />
        {!latest && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={latest ? "flex-1" : "flex-1 pb-3"}>
        <Text className={latest ? "font-semibold" : undefined}>{describeStep(event)}</Text>
        {event.note ? <Text variant="detail">{event.note}</Text> : null}
        <Text variant="caption">{formatMoment(event.createdAt)}</Text>
      </View>
    </View>
  );
}

export function Timeline({ events }: { events: BookingEvent[] }): ReactNode {
  return (
    <Card>
      <Text variant="subheading">Timeline</Text>
      <View role="list">
        {events.map((event, index) => (
          <Step key={index} event={event} latest={index === events.length - 1} />
        ))}
      </View>
    </Card>
  );
}

import type { Earning } from "@outlend/shared/contracts/earnings";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Badge } from "@/components/bases/Badge";
import { Card } from "@/components/bases/Card";
import { Text } from "@/components/bases/Text";
import type { Tone } from "@/components/bases/tones";
import { formatDateRange } from "@/format/dates";
import { formatAmount } from "@/format/money";

const BADGES: Record<Earning["status"], { label: string; tone: Tone }> = {
  pending: { label: "Pending", tone: "warning" },
  ready: { label: "Ready to pay", tone: "brand" },
  paid: { label: "Paid", tone: "safety" },
};

export function EarningRow({ earning }: { earning: Earning }): ReactNode {
  const { runnerShareMinor, friendShareMinor, friendLabel, friendSettledAt } = earning;
  const amount = (minor: number): string => formatAmount(minor, earning.currency);
  const friendsPart = `${friendLabel ?? "Friend"} ${amount(friendShareMinor)}${friendSettledAt ? " (settled)" : ""}`;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/booking/${earning.bookingId}`)}
      className="active:opacity-70"
    >
      <Card className="flex-row">
        <View className="flex-1">
          <Text numberOfLines={2} className="font-semibold">
            {earning.itemTitle}
          </Text>
          <Text variant="caption">{formatDateRange(earning)}</Text>
          <Text variant="caption">{`After ${amount(earning.commissionMinor)} commission`}</Text>
          {friendShareMinor > 0 && (
            <Text variant="caption">{`You ${amount(runnerShareMinor)} · ${friendsPart}`}</Text>
          )}
        </View>
        <View className="items-end gap-1">
          <Text className="font-bold">{amount(runnerShareMinor + friendShareMinor)}</Text>
          <Badge {...BADGES[earning.status]} />
        </View>
      </Card>
    </Pressable>
  );
}

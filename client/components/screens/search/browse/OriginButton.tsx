import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/bases/Icon";
import { Text } from "@/components/bases/Text";
import type { Origin } from "@/hooks/search/useOrigin";
import { OriginPicker } from "./OriginPicker";

function placeOf({ campus, point, settled }: Origin): string {
  if (campus) return campus.shortName;
  if (point) return "Your location";
  return settled ? "Choose a place" : "Finding you…";
}

/** Says where distances are measured from, and changes it. */
export function OriginButton({ origin }: { origin: Origin }): ReactNode {
  const [picking, setPicking] = useState(false);
  const fromPhone = origin.point && !origin.campus;
  return (
    <>
      <Pressable
        role="button"
        aria-label={origin.name ? `Distances from ${origin.name}` : undefined}
        onPress={() => setPicking(true)}
        className="max-w-full py-1 active:opacity-70"
      >
        <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-brand-tint px-3">
          <Icon name={fromPhone ? "navigate" : "location"} size={15} colour="brand" />
          <Text variant="label" numberOfLines={1} className="shrink text-brand">
            {placeOf(origin)}
          </Text>
          <Icon name="chevron-down" size={15} colour="brand" />
        </View>
      </Pressable>
      <OriginPicker origin={origin} open={picking} onClose={() => setPicking(false)} />
    </>
  );
}

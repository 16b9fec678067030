import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/bases/Card";
import { Icon } from "@/components/bases/Icon";
import { IconButton } from "@/components/bases/IconButton";
import { Text } from "@/components/bases/Text";
import { useMeasureFromPhone } from "@/hooks/search/useMeasureFromPhone";
import { useOriginStore } from "@/stores/origin";

/** The phone's own prompt never comes unasked. This offers it, until it is answered or dismissed. */
export function LocationOffer(): ReactNode {
  const { permission, measureFromPhone } = useMeasureFromPhone();
  const unwanted = useOriginStore(
    (state) => state.locationOfferDismissed || state.chosenCampus !== null,
  );
  if (permission !== "unasked" || unwanted) return null;

  return (
    <Card className="mt-2 flex-row items-center gap-0 p-0 pr-1.5">
      <Pressable
        role="button"
        onPress={measureFromPhone}
        className="flex-1 flex-row items-center gap-2.5 py-2 pl-3 active:opacity-60"
      >
        <Icon name="navigate-outline" size={22} colour="brand" />
        <View className="flex-1">
          <Text variant="label" className="font-semibold text-brand">
            Use my location
          </Text>
          <Text variant="detail">See what's closest to you.</Text>
        </View>
      </Pressable>
      <IconButton
        icon="close"
        colour="muted"
        label="Don't use my location"
        onPress={() => useOriginStore.setState({ locationOfferDismissed: true })}
      />
    </Card>
  );
}

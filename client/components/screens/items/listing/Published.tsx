import type { Listing } from "@outlend/shared/contracts/listings";
import type { OwnStore } from "@outlend/shared/contracts/stores";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { Button } from "@/components/bases/Button";
import { IconCircle } from "@/components/bases/IconCircle";
import { Picture } from "@/components/bases/Picture";
import { ScrollScreen } from "@/components/bases/ScrollScreen";
import { Text } from "@/components/bases/Text";
import { BackHeader } from "@/components/header/BackHeader";
import { useOfferNotifications } from "@/hooks/notifications/useOfferNotifications";

export function Published({ listing, store }: { listing: Listing; store: OwnStore }): ReactNode {
  const { coverUrl } = listing;
  const offerNotifications = useOfferNotifications();

  function finish(): void {
    router.dismissTo("/my-store?group=live");
    offerNotifications("listing");
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button
        label="List another"
        variant="secondary"
        className="flex-1"
        onPress={() => router.replace("/listing/new")}
      />
      <Button label="Done" className="flex-1" onPress={finish} />
    </View>
  );
  return (
    <ScrollScreen header={<BackHeader title="List an item" />} footer={footer}>
      <View className="grow items-center justify-center gap-2 pt-5">
        <Animated.View entering={ZoomIn}>
          {coverUrl ? (
            <Picture url={coverUrl} className="h-52 w-40 -rotate-3 rounded-sheet" />
          ) : null}
          <View className="-mt-7 self-center rounded-full border-4 border-page">
            <IconCircle icon="checkmark" tone="safety" size={52} />
          </View>
        </Animated.View>
        <Text variant="title">It's live!</Text>
        <Text className="text-center text-muted">
          {`${listing.title} is on the rail at ${store.name}. We'll tell you when someone asks to borrow it.`}
        </Text>
        <Button
          label="View listing"
          variant="link"
          onPress={() => router.push(`/item/${listing.id}`)}
        />
      </View>
    </ScrollScreen>
  );
}

import type { PublicStore } from "@outlend/shared/contracts/stores";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/bases/Badge";
import { Card } from "@/components/bases/Card";
import { IconButton } from "@/components/bases/IconButton";
import { Screen } from "@/components/bases/Screen";
import { SegmentedTabs } from "@/components/bases/SegmentedTabs";
import { Text } from "@/components/bases/Text";
import { BackHeader } from "@/components/header/BackHeader";
import { SafetySheet } from "@/components/safety/SafetySheet";
import { formatCount } from "@/format/counts";
import { formatDayAs } from "@/format/dates";
import { useAccount } from "@/hooks/auth/useAccount";
import { StoreHeading } from "./StoreHeading";
import { StoreItems } from "./StoreItems";
import { StoreReviews } from "./StoreReviews";

export function StorePage({ store }: { store: PublicStore }): ReactNode {
  const { lister } = store;
  const mine = useAccount().id === lister.id;
  const [tab, setTab] = useState<"items" | "reviews">("items");
  const [reporting, setReporting] = useState(false);
  const List = tab === "items" ? StoreItems : StoreReviews;

  const action = mine ? (
    <IconButton
      icon="create-outline"
      label="Edit store"
      onPress={() => router.push("/edit-store")}
    />
  ) : (
    <IconButton icon="flag-outline" label="Report or block" onPress={() => setReporting(true)} />
  );
  const about = (
    <Card className="mb-3 gap-0 p-0">
      <View className="gap-3 p-3 pb-1">
        <StoreHeading store={store} lister={lister} />
        {store.bio ? <Text>{store.bio}</Text> : null}
        <View className="flex-row flex-wrap items-center gap-2">
          {lister.photoMatched && (
            <Badge tone="safety" icon="checkmark-circle" label="Photo matched" />
          )}
          <Text variant="caption">
            {`Run by ${lister.name} since ${formatDayAs(store.createdAt, { month: "short", year: "numeric" })}`}
          </Text>
        </View>
      </View>
      <SegmentedTabs
        value={tab}
        onChange={(chosen) => setTab(chosen)}
        tabs={[
          { value: "items", label: formatCount(store.itemCount, "outfit") },
          { value: "reviews", label: formatCount(lister.ratingCount, "review") },
        ]}
      />
    </Card>
  );

  return (
    <Screen header={<BackHeader title="Store" actions={action} />}>
      <List storeId={store.id} header={about} />
      <SafetySheet
        open={reporting}
        onClose={() => setReporting(false)}
        person={lister}
        onBlocked={() => router.dismissTo("/")}
      />
    </Screen>
  );
}

import { listingStatusSchema, type Listing } from "@outlend/shared/contracts/listings";
import type { OwnStore } from "@outlend/shared/contracts/stores";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/bases/Button";
import { Chip } from "@/components/bases/Chip";
import { NextStep } from "@/components/bases/NextStep";
import { PagedList } from "@/components/bases/PagedList";
import { usePullToRefresh } from "@/components/bases/usePullToRefresh";
import { useMyDrafts } from "@/hooks/drafts/useMyDrafts";
import { useMyListings } from "@/hooks/items/useMyListings";
import { DraftRow } from "./DraftRow";
import { ListingActions } from "./ListingActions";
import { ListingRow } from "./ListingRow";
import { MyStoreSummary } from "./MyStoreSummary";

const GROUPS = ["live", "draft", "paused"] as const;
const GROUP_NAMES = { live: "Live", draft: "Drafts", paused: "Paused" };

const EMPTY = {
  store: {
    icon: "shirt-outline",
    title: "List your first item",
    message: "That outfit you wore once could be someone's perfect find. It takes about a minute.",
  },
  live: {
    icon: "shirt-outline",
    title: "Nothing live right now",
    message: "Finish a draft, bring back a paused item or list something new.",
  },
  draft: {
    icon: "document-outline",
    title: "No drafts",
    message: "Leave a listing half done and it will wait for you here.",
  },
  paused: {
    icon: "pause-outline",
    title: "Nothing paused",
    message: "Away for the holidays? Pause an item to take it out of Browse.",
  },
} as const;

export function MyItems({
  store,
  refetchStore,
}: {
  store: OwnStore;
  refetchStore(): Promise<unknown>;
}): ReactNode {
  const group = listingStatusSchema.catch("live").parse(useLocalSearchParams().group);
  const listings = useMyListings(group);
  const [actions, setActions] = useState<{ listing: Listing; open: boolean }>();
  const refreshControl = usePullToRefresh(() => Promise.all([refetchStore(), listings.refetch()]));

  const drafts = useMyDrafts();
  const newDrafts = drafts.filter((draft) => draft.itemStatus === null);
  const shownDrafts = group === "draft" ? newDrafts : [];
  const counts = { ...store.itemCounts, draft: store.itemCounts.draft + newDrafts.length };
  const isNew = counts.live + counts.draft + counts.paused === 0;

  const header = (
    <View className="gap-3 pb-3">
      <MyStoreSummary store={store} />
      {!isNew && (
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {GROUPS.map((status) => (
            <Chip
              key={status}
              label={GROUP_NAMES[status]}
              count={counts[status] || undefined}
              selected={status === group}
              onPress={() => router.setParams({ group: status })}
            />
          ))}
        </View>
      )}
      {shownDrafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </View>
  );

  return (
    <>
      <PagedList
        query={listings}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        empty={shownDrafts.length > 0 ? <View /> : <NextStep {...EMPTY[isNew ? "store" : group]} />}
        renderItem={({ item: listing }) => (
          <ListingRow
            listing={listing}
            friend={store.friends.find(({ id }) => id === listing.friendOwnerId)}
            edited={drafts.some(({ id }) => id === listing.id)}
            onMore={() => setActions({ listing, open: true })}
          />
        )}
      />
      <View className="border-t border-line bg-surface px-4 py-3">
        <Button icon="add" label="List an item" onPress={() => router.push("/listing/new")} />
      </View>
      {actions && (
        <ListingActions {...actions} onClose={() => setActions({ ...actions, open: false })} />
      )}
    </>
  );
}

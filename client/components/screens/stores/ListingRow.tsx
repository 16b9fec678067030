import type { Listing } from "@outlend/shared/contracts/listings";
import type { FriendOwner } from "@outlend/shared/contracts/stores";
import { sizePhrase } from "@outlend/shared/rules/lists";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PricePerDay } from "@/components/badges/PricePerDay";
import { Badge } from "@/components/bases/Badge";
import { IconButton } from "@/components/bases/IconButton";
import { Text } from "@/components/bases/Text";
import { titleOf, WardrobeRow } from "./WardrobeRow";
import { WhereaboutsBadge } from "./WhereaboutsBadge";

interface Props {
  listing: Listing;
  friend: FriendOwner | undefined;
  /** The phone holds changes that haven't been saved to the listing. */
  edited: boolean;
  onMore(): void;
}

export function ListingRow({ listing, friend, edited, onMore }: Props): ReactNode {
  const { id, coverUrl, size, label, hidden, pricePerDayMinor, currency } = listing;
  return (
    <WardrobeRow
      cover={coverUrl ? { source: coverUrl, onPhone: false } : undefined}
      title={titleOf(listing)}
      onPress={hidden ? onMore : () => router.push(`/listing/${id}`)}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${titleOf(listing)}`}
          onPress={onMore}
        />
      }
    >
      <Text variant="caption" numberOfLines={1}>
        {[size && sizePhrase(size), label].filter(Boolean).join(" · ")}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {pricePerDayMinor > 0 && <PricePerDay minor={pricePerDayMinor} currency={currency} />}
        {friend && <Badge tone="neutral" icon="person-outline" label={friend.label} />}
        <WhereaboutsBadge listing={listing} />
        {hidden && <Badge tone="danger" label="Hidden by a moderator" />}
        {edited && !hidden && <Badge tone="warning" label="Unsaved changes" />}
      </View>
    </WardrobeRow>
  );
}

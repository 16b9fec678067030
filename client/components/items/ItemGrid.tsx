import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { View } from "react-native";
import type { PagedQuery } from "@/api/paging";
import { PagedList } from "@/components/bases/PagedList";
import { ItemCard, type GridItem } from "@/components/cards/ItemCard";
import { ItemGridSkeleton } from "./ItemGridSkeleton";
import { OutOfDateNotice } from "./OutOfDateNotice";
import { SaveButton } from "./SaveButton";

interface Props {
  ref?: Ref<FlashListRef<GridItem>>;
  query: PagedQuery<GridItem>;
  /** What the phone kept of this list, while the query has no answer. */
  kept?: GridItem[];
  empty: ReactElement;
  /** Scrolls away with the outfits. */
  header?: ReactElement;
}

function renderCell({ item, index }: ListRenderItemInfo<GridItem>): ReactElement {
  return (
    <View className={index % 2 === 0 ? "grow pb-3 pr-1.5" : "grow pb-3 pl-1.5"}>
      <ItemCard item={item} action={<SaveButton item={item} />} />
    </View>
  );
}

/** Outfits in two columns, for Browse, Saved and a store's page. */
export function ItemGrid({ header, ...props }: Props): ReactNode {
  const { query, kept } = props;
  return (
    <PagedList
      aria-label="Outfits"
      numColumns={2}
      renderItem={renderCell}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <>
          {kept && query.isError && <OutOfDateNotice onRetry={query.refetch} />}
          {header}
        </>
      }
      skeleton={<ItemGridSkeleton />}
      {...props}
    />
  );
}

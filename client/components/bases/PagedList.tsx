import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { allResults, type PagedQuery } from "@/api/paging";
import { Button } from "./Button";
import { NotLoaded } from "./NotLoaded";
import { usePullToRefresh } from "./usePullToRefresh";

interface Props<Result> extends Omit<FlashListProps<Result>, "data"> {
  ref?: Ref<FlashListRef<Result>>;
  query: PagedQuery<Result>;
  empty: ReactElement;
  skeleton?: ReactNode;
  /** An earlier copy of the list, shown while the query has no answer. */
  kept?: Result[];
}

function Gap(): ReactNode {
  return <View className="h-3" />;
}

/** A virtual list over a paged query, with all of its states and pull to refresh. */
export function PagedList<Result extends { id: string }>({
  query,
  empty,
  skeleton,
  kept,
  ...props
}: Props<Result>): ReactNode {
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } = query;
  const results = useMemo(() => allResults(data), [data]);
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(refetch);

  return (
    <FlashList
      data={kept ?? results}
      keyExtractor={(result) => result.id}
      contentContainerStyle={{ flexGrow: 1, padding: 16, paddingBottom: 16 + insets.bottom }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (hasNextPage && !isFetching && !isFetchNextPageError) fetchNextPage();
      }}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={data ? empty : <NotLoaded query={query} skeleton={skeleton} />}
      ListFooterComponent={
        hasNextPage ? (
          <Button
            label="Show more"
            variant="link"
            className="mt-3"
            busy={isFetching}
            onPress={fetchNextPage}
          />
        ) : null
      }
      {...props}
    />
  );
}

import type { FlashListRef } from "@shopify/flash-list";
import { hashKey } from "@tanstack/react-query";
import { useScrollToTop } from "expo-router";
import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { NotLoaded } from "@/components/bases/NotLoaded";
import type { GridItem } from "@/components/cards/ItemCard";
import { ItemGrid } from "@/components/items/ItemGrid";
import { ItemGridSkeleton } from "@/components/items/ItemGridSkeleton";
import { SafetyBanner } from "@/components/safety/SafetyBanner";
import { useResults } from "@/hooks/search/useResults";
import { useSearch } from "@/hooks/search/useSearch";
import { LocationOffer } from "./LocationOffer";
import { NoMatches } from "./NoMatches";
import { ResultCount } from "./ResultCount";
import { SaveSearchButton } from "./SaveSearchButton";
import { SortButton } from "./SortButton";

export function Results(): ReactNode {
  const search = useSearch();
  const { query: results, kept } = useResults(search);
  const stalled = results.isError || results.isPaused;
  const showingKept = stalled && kept !== undefined;
  const nothingFound = results.data?.pages[0]?.results.length === 0;
  const nothingToShow = nothingFound || (stalled && !results.data && !kept);
  const grid = useRef<FlashListRef<GridItem>>(null);
  useScrollToTop(grid);

  const searchId = hashKey([search.key, search.sort]);
  useEffect(() => {
    grid.current?.scrollToTop({ animated: false });
  }, [searchId]);

  return (
    <ItemGrid
      ref={grid}
      query={results}
      kept={kept}
      header={
        <View>
          <SafetyBanner />
          {!nothingToShow && !showingKept && <LocationOffer />}
          {!nothingToShow && (
            <View className="min-h-12 flex-row items-center">
              <ResultCount search={search} showingKept={showingKept} />
              <SaveSearchButton search={search} />
              <SortButton search={search} />
            </View>
          )}
        </View>
      }
      empty={
        results.isPlaceholderData ? (
          <NotLoaded query={results} skeleton={<ItemGridSkeleton />} />
        ) : (
          <NoMatches search={search} />
        )
      }
    />
  );
}

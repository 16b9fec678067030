import type { ReactNode } from "react";
import { View } from "react-native";
import { CountBadge } from "@/components/bases/CountBadge";
import { IconButton } from "@/components/bases/IconButton";
import { HeaderFrame } from "@/components/header/HeaderFrame";
import { NotificationBell } from "@/components/header/NotificationBell";
import { Wordmark } from "@/components/header/Wordmark";
import { AllFiltersSheet } from "@/components/screens/search/filters/AllFiltersSheet";
import { OneFilterSheet } from "@/components/screens/search/filters/OneFilterSheet";
import { useFilterEditor } from "@/components/screens/search/filters/useFilterEditor";
import { activeFilters } from "@/format/filters";
import { useMarket } from "@/hooks/app/useMarket";
import { useSearch } from "@/hooks/search/useSearch";
import { FilterChips } from "./FilterChips";
import { OriginButton } from "./OriginButton";
import { OutfitSearchField } from "./OutfitSearchField";
import { SavedButton } from "./SavedButton";

export function BrowseHeader(): ReactNode {
  const { filters, origin } = useSearch();
  const active = activeFilters(filters, useMarket().currency);
  const editor = useFilterEditor();
  return (
    <HeaderFrame>
      <View className="min-h-14 flex-row items-center pl-4 pr-1.5">
        <Wordmark />
        <View className="flex-1 items-end pl-2">
          <OriginButton origin={origin} />
        </View>
        <NotificationBell />
      </View>
      <View className="flex-row items-center gap-2 px-4">
        <OutfitSearchField />
        <SavedButton />
        <IconButton
          icon="options-outline"
          colour="on-fill"
          label={active.length > 0 ? `Filters, ${active.length} on` : "Filters"}
          className="h-12 w-12 rounded-lg bg-brand"
          onPress={editor.openAll}
        >
          <CountBadge count={active.length} className="absolute -right-1.5 -top-1.5" />
        </IconButton>
      </View>
      <FilterChips active={active} hasOrigin={origin.point !== undefined} onOpen={editor.openOne} />
      <AllFiltersSheet editor={editor} />
      <OneFilterSheet editor={editor} />
    </HeaderFrame>
  );
}

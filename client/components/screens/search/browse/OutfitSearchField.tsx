import { MAX_QUERY_LENGTH } from "@outlend/shared/contracts/search";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { SearchField } from "@/components/bases/SearchField";
import { changeFilters, useSearchStore } from "@/stores/search";

const TYPING_PAUSE_MS = 300;

/** Nothing else reads `typed`, so a keystroke redraws this field alone. */
export function OutfitSearchField(): ReactNode {
  const typed = useSearchStore((state) => state.typed);
  const { width, fontScale } = useWindowDimensions();
  const narrow = width / fontScale < 360;
  const searchSoon = useDebouncedCallback(
    () => changeFilters({ q: useSearchStore.getState().typed }),
    TYPING_PAUSE_MS,
  );
  return (
    <SearchField
      label="Search outfits"
      placeholder={narrow ? "Search" : "Dresses, suits, labels"}
      className="flex-1"
      maxLength={MAX_QUERY_LENGTH}
      value={typed}
      onChangeText={(text) => {
        useSearchStore.setState({ typed: text });
        searchSoon();
      }}
      onSubmitEditing={() => searchSoon.flush()}
    />
  );
}

import type { SavedSearch } from "@outlend/shared/contracts/saved";
import { router } from "expo-router";
import { useCallback } from "react";
import { stillAhead } from "@/hooks/search/dateShortcuts";
import { filtersOfSaved } from "@/hooks/search/filters";
import { useToday } from "@/hooks/search/useToday";
import { measureFrom } from "@/stores/origin";
import { useSearchStore } from "@/stores/search";
import { showDone } from "@/stores/snackbar";

/** Opens Browse on a saved search, less any of its days that have passed. */
export function useRunSavedSearch(): (search: SavedSearch) => void {
  const today = useToday();
  return useCallback(
    (search) => {
      const saved = filtersOfSaved(search);
      const dates = saved.dates && stillAhead(saved.dates, today);
      if (saved.dates && !dates) showDone("Those dates have passed, so this shows any day.");

      measureFrom(search.originCampus);
      useSearchStore.setState({ filters: { ...saved, dates }, sort: search.sort, typed: saved.q });
      router.dismissTo("/");
    },
    [today],
  );
}

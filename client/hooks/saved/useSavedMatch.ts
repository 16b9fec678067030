import type { SavedSearch } from "@outlend/shared/contracts/saved";
import { hashKey } from "@tanstack/react-query";
import { filtersOfSaved, toQuery } from "@/hooks/search/filters";
import type { Search } from "@/hooks/search/useSearch";
import { useOriginStore } from "@/stores/origin";
import { useSavedSearches } from "./useSavedSearches";

/** The saved search that has these filters and measures from the same place, if there is one. */
export function useSavedMatch({ filters }: Search): SavedSearch | undefined {
  const originCampusId = useOriginStore((state) => state.chosenCampus?.id);
  const wanted = hashKey([toQuery(filters), originCampusId]);
  return useSavedSearches().data?.find(
    (saved) => hashKey([toQuery(filtersOfSaved(saved)), saved.originCampus?.id]) === wanted,
  );
}

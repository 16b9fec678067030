import type { SavedSearch } from "@outlend/shared/contracts/saved";
import { hashKey } from "@tanstack/react-query";
import { filtersOfSaved, toQuery } from "@/hooks/search/filters";
import type { Search } from "@/hooks/search/useSearch";
import { useSavedSearches } from "./useSavedSearches";
import { useSearchToSave } from "./useSearchToSave";

/** The saved search that has these filters and measures from the same place, if there is one. */
export function useSavedMatch(search: Search): SavedSearch | undefined {
  const { filters, originCampusId } = useSearchToSave(search);
  const wanted = hashKey([filters, originCampusId]);
  return useSavedSearches().data?.find(
    (saved) => hashKey([toQuery(filtersOfSaved(saved)), saved.originCampus?.id]) === wanted,
  );
}

import type { SearchFilters, Sort } from "@outlend/shared/contracts/search";
import { nameSearch } from "@/format/filters";
import { useMarket } from "@/hooks/app/useMarket";
import { useAccount } from "@/hooks/auth/useAccount";
import { toQuery } from "@/hooks/search/filters";
import type { Search } from "@/hooks/search/useSearch";
import { useOriginStore } from "@/stores/origin";

interface SearchToSave {
  name: string;
  filters: SearchFilters;
  sort: Sort;
  originCampusId: string | undefined;
}

/**
 * The phone's position is never stored, so alerts measure from a campus. With no campus at all,
 * the search is saved without its radius, and finds what its alerts count.
 */
export function useSearchToSave(search: Search): SearchToSave {
  const { currency } = useMarket();
  const ownCampus = useAccount().campus;
  const originCampusId = useOriginStore((state) => state.chosenCampus?.id);
  const filters =
    originCampusId || ownCampus ? search.filters : { ...search.filters, radiusKm: null };
  return {
    name: nameSearch(filters, currency),
    filters: toQuery(filters),
    sort: search.sort,
    originCampusId,
  };
}

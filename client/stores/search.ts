import type { Sort } from "@outlend/shared/contracts/search";
import { create } from "zustand";
import { OPENING_FILTERS, type Filters } from "@/hooks/search/filters";
import { onSignOut } from "./signIn";

interface SearchState {
  filters: Filters;
  sort: Sort;
  /** What is in the search field. It becomes `filters.q` when the typing pauses. */
  typed: string;
}

export const useSearchStore = create<SearchState>(() => ({
  filters: OPENING_FILTERS,
  sort: "nearest",
  typed: "",
}));

onSignOut(() => useSearchStore.setState(useSearchStore.getInitialState()));

export function changeFilters(change: Partial<Filters>): void {
  useSearchStore.setState(({ filters, typed }) => ({
    filters: { ...filters, ...change },
    typed: change.q ?? typed,
  }));
}

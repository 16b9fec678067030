import { useState } from "react";
import type { FilterName, Filters } from "@/hooks/search/filters";
import { useSearch, type Search } from "@/hooks/search/useSearch";
import { changeFilters } from "@/stores/search";

export interface FilterEditor {
  draft: Search;
  allOpen: boolean;
  /** The filter that is open by itself. Its name outlasts it, for the sheet that is sliding away. */
  one: { name: FilterName; open: boolean };
  openAll(): void;
  openOne(name: FilterName): void;
  closeAll(): void;
  closeOne(): void;
  change(change: Partial<Filters>): void;
  apply(): void;
}

/** Which filter sheets are open, and the choices made in them. Only `apply` changes Browse. */
export function useFilterEditor(): FilterEditor {
  const [changes, setChanges] = useState<Partial<Filters>>({});
  const [allOpen, setAllOpen] = useState(false);
  const [one, setOne] = useState<FilterEditor["one"]>({ name: "eventType", open: false });
  const closeAll = (): void => setAllOpen(false);
  const closeOne = (): void => setOne(({ name }) => ({ name, open: false }));

  return {
    draft: useSearch(changes),
    allOpen,
    one,
    closeAll,
    closeOne,
    openAll() {
      setChanges({});
      setAllOpen(true);
    },
    openOne(name) {
      if (!allOpen) setChanges({});
      setOne({ name, open: true });
    },
    change: (change) => setChanges((earlier) => ({ ...earlier, ...change })),
    apply() {
      changeFilters(changes);
      closeOne();
      closeAll();
    },
  };
}

import type { Filters } from "@/hooks/search/filters";
import type { Search } from "@/hooks/search/useSearch";

export interface FilterProps {
  /** The search as it would be if the sheet's choices were applied. */
  draft: Search;
  onChange(change: Partial<Filters>): void;
  /** Shows only the commonest options at first, where it shares the sheet with other filters. */
  brief?: boolean;
}

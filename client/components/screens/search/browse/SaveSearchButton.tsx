import type { ReactNode } from "react";
import { IconButton } from "@/components/bases/IconButton";
import { useRemoveSearch } from "@/hooks/saved/useRemoveSearch";
import { useSavedMatch } from "@/hooks/saved/useSavedMatch";
import { useSaveSearch } from "@/hooks/saved/useSaveSearch";
import { isNarrowed } from "@/hooks/search/filters";
import type { Search } from "@/hooks/search/useSearch";

export function SaveSearchButton({ search }: { search: Search }): ReactNode {
  const saved = useSavedMatch(search);
  const save = useSaveSearch(search);
  const remove = useRemoveSearch();
  if (!isNarrowed(search.filters)) return null;

  return (
    <IconButton
      icon={saved ? "bookmark" : "bookmark-outline"}
      colour="brand"
      label={saved ? "Remove this saved search" : "Save this search"}
      disabled={save.isPending || remove.isPending}
      onPress={() => (saved ? remove.mutate(saved.id) : save.mutate())}
    />
  );
}

import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { Sheet } from "@/components/bases/Sheet";
import { OPENING_FILTERS } from "@/hooks/search/filters";
import { AllFilters } from "./AllFilters";
import { ShowOutfitsButton } from "./ShowOutfitsButton";
import type { FilterEditor } from "./useFilterEditor";

export function AllFiltersSheet({ editor }: { editor: FilterEditor }): ReactNode {
  const { draft, change } = editor;
  const clearAll = (): void => change({ ...OPENING_FILTERS, q: draft.filters.q });
  return (
    <Sheet
      tall
      title="Filters"
      open={editor.allOpen}
      onClose={editor.closeAll}
      headerAction={<Button variant="link" label="Clear all" onPress={clearAll} />}
      footer={<ShowOutfitsButton draft={draft} onPress={editor.apply} />}
    >
      <AllFilters draft={draft} onChange={change} onOpen={editor.openOne} />
    </Sheet>
  );
}

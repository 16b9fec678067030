import type { ReactElement, ReactNode } from "react";
import { NextStep } from "@/components/bases/NextStep";
import { ItemGrid } from "@/components/items/ItemGrid";
import { useStoreItems } from "@/hooks/stores/useStoreItems";

export function StoreItems({
  storeId,
  header,
}: {
  storeId: string;
  header: ReactElement;
}): ReactNode {
  return (
    <ItemGrid
      query={useStoreItems(storeId)}
      header={header}
      empty={
        <NextStep
          icon="shirt-outline"
          title="Nothing on the rail"
          message="This store has no outfits to borrow just now. Check back soon."
        />
      }
    />
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/bases/Button";
import { NextStep } from "@/components/bases/NextStep";
import { Screen } from "@/components/bases/Screen";
import { ItemGrid } from "@/components/items/ItemGrid";
import { useSavedItems } from "@/hooks/saved/useSavedItems";

export function SavedOutfits({ header }: { header: ReactNode }): ReactNode {
  const outfits = useSavedItems();
  return (
    <Screen header={header}>
      <ItemGrid
        {...outfits}
        empty={
          <NextStep
            icon="heart-outline"
            title="No saved outfits yet"
            message="Tap the heart on any outfit to keep it here."
          >
            <Button label="Browse outfits" onPress={() => router.dismissTo("/")} />
          </NextStep>
        }
      />
    </Screen>
  );
}

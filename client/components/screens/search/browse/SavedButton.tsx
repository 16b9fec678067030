import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "@/components/bases/IconButton";
import { useSavedItems } from "@/hooks/saved/useSavedItems";

export function SavedButton(): ReactNode {
  // Loaded ahead, so that an outfit saved just now is there offline.
  useSavedItems();
  return (
    <IconButton
      icon="heart-outline"
      label="Saved"
      className="h-12 w-12 rounded-lg border border-line"
      onPress={() => router.push("/saved")}
    />
  );
}

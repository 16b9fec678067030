import { useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { useAccount } from "@/hooks/auth/useAccount";
import { useListingDraftsStore, type Draft } from "@/stores/listingDrafts";

export function useMyDrafts(): Draft[] {
  const { id } = useAccount();
  return useListingDraftsStore(
    useShallow(({ drafts }) => drafts.filter((draft) => draft.ownerId === id)),
  );
}

/** False until the saved drafts have been read from the phone. */
export function useDraftsRestored(): boolean {
  const { onFinishHydration, hasHydrated } = useListingDraftsStore.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}

import { router } from "expo-router";
import { useEffect } from "react";
import { useAccount } from "@/hooks/auth/useAccount";
import { useServices } from "@/services/services";
import { useListingDraftsStore } from "@/stores/listingDrafts";
import { addDraftPhotos } from "./addDraftPhotos";
import { useDraftsRestored } from "./useMyDrafts";

/** Android may end the app while the camera is open. This returns to the draft, with the photo. */
export function useResumeListing(): void {
  const { camera, draftPhotos } = useServices();
  const { id: accountId } = useAccount();
  const restored = useDraftsRestored();

  useEffect(() => {
    const { pickingFor } = useListingDraftsStore.getState();
    if (!restored || !pickingFor) return;
    useListingDraftsStore.setState({ pickingFor: null });
    if (pickingFor.ownerId !== accountId) return;

    camera
      .recoverPhotos()
      .catch(() => [])
      .then((photos) => addDraftPhotos(draftPhotos, pickingFor, photos))
      .then(() => router.push(`/listing/${pickingFor.id}`));
  }, [restored, accountId, camera, draftPhotos]);
}

import { useServices } from "@/services/services";
import { forgetDraft, readDraft } from "@/stores/listingDrafts";

/** Gives the function that takes a draft and its photos off the phone. */
export function useDiscardDraft(): (id: string) => void {
  const { draftPhotos } = useServices();
  return (id) => {
    const photos = readDraft(id)?.photos ?? [];
    forgetDraft(id);
    for (const photo of photos) if (photo.onPhone) draftPhotos.discard(photo.source);
  };
}

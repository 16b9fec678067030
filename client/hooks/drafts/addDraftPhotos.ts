import type { DraftPhotos } from "@/services/draftPhotos";
import { changeDraftPhotos, readDraft, writeDraft, type Draft } from "@/stores/listingDrafts";
import { showFailure } from "@/stores/snackbar";

export async function addDraftPhotos(
  draftPhotos: DraftPhotos,
  draft: Draft,
  picked: string[],
): Promise<void> {
  if (!readDraft(draft.id)) writeDraft(draft);
  try {
    for (const photo of picked) {
      const source = await draftPhotos.keep(photo);
      changeDraftPhotos(draft.id, (photos) => [
        ...photos,
        { source, onPhone: true, uploadId: null },
      ]);
    }
  } catch {
    showFailure({ message: "We couldn't save that photo. Check that your phone has room for it." });
  }
}

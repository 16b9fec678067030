import { listingEndpoints, type Listing } from "@outlend/shared/contracts/listings";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { useStoreChanged } from "@/hooks/stores/useStoreChanged";
import { changeDraftPhotos, readDraft, type Draft } from "@/stores/listingDrafts";
import { changesOfDraft } from "./draftListings";
import { useDiscardDraft } from "./useDiscardDraft";
import type { DraftUploads } from "./useDraftUploads";

/** The draft leaves the phone only once the server has taken it. */
export function usePublishDraft(
  draft: Draft,
  uploads: DraftUploads,
): UseMutationResult<Listing, ApiError, void> {
  const api = useApi();
  const discardDraft = useDiscardDraft();
  const storeChanged = useStoreChanged();
  const { id } = draft;

  async function send(): Promise<Listing> {
    await uploads.uploadAll();
    const body = changesOfDraft(readDraft(id) ?? draft);
    return draft.itemStatus
      ? api.call(listingEndpoints.update, { params: { id }, body })
      : api.call(listingEndpoints.create, { body: { ...body, clientId: id } });
  }

  async function publish(): Promise<Listing> {
    try {
      return await send();
    } catch (error) {
      if (!(error instanceof ApiError && error.fields.photoIds)) throw error;
      // The server erases uploads that go unused, but the phone still has its copies.
      changeDraftPhotos(id, (photos) =>
        photos.map((photo) => (photo.onPhone ? { ...photo, uploadId: null } : photo)),
      );
      return send();
    }
  }

  return useMutation({
    mutationFn: publish,
    onSuccess: () => discardDraft(id),
    onSettled: storeChanged,
  });
}

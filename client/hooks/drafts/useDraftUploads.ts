import { photoEndpoints } from "@outlend/shared/contracts/photos";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { useOnline } from "@/hooks/app/useOnline";
import { useServices } from "@/services/services";
import { changeDraftPhotos, readDraft, type Draft, type DraftPhoto } from "@/stores/listingDrafts";

export interface DraftUploads {
  /** The photo that is going up, or the one that failed to. */
  current: { source: string; fraction: number } | null;
  error: ApiError | null;
  /** Resolves once every photo of the draft is on the server. */
  uploadAll(): Promise<void>;
  retry(): void;
}

const isWaiting = (photo: DraftPhoto): boolean => photo.uploadId === null;

/** Uploads photos while the lister fills in the rest: one at a time, to suit a weak signal. */
export function useDraftUploads(draft: Draft): DraftUploads {
  const api = useApi();
  const online = useOnline();
  const { draftPhotos } = useServices();
  const [current, setCurrent] = useState<DraftUploads["current"]>(null);

  async function uploadWaiting(): Promise<void> {
    const source = readDraft(draft.id)?.photos.find(isWaiting)?.source;
    if (!source) return;

    setCurrent({ source, fraction: 0 });
    const { id: uploadId } = await api.call(photoEndpoints.upload, {
      files: { photo: draftPhotos.addressOf(source) },
      onProgress: (fraction) => setCurrent({ source, fraction }),
    });
    changeDraftPhotos(draft.id, (photos) =>
      photos.map((photo) => (photo.source === source ? { ...photo, uploadId } : photo)),
    );
    await uploadWaiting();
  }

  const { mutate, mutateAsync, error } = useMutation({
    mutationFn: uploadWaiting,
    scope: { id: `uploads-${draft.id}` },
  });

  const next = draft.photos.find(isWaiting)?.source;
  useEffect(() => {
    if (online && next) mutate();
  }, [online, next, mutate]);

  return { current, error: next ? error : null, uploadAll: mutateAsync, retry: mutate };
}

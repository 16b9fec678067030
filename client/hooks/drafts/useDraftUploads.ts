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
  const [fractionsSent, setFractionsSent] = useState<Record<string, number>>({});

  async function uploadWaiting(): Promise<void> {
    const source = readDraft(draft.id)?.photos.find(isWaiting)?.source;
    if (!source) return;

    const { id: uploadId } = await api.call(photoEndpoints.upload, {
      files: { photo: draftPhotos.addressOf(source) },
      onProgress: (fraction) => setFractionsSent({ [source]: fraction }),
    });
    changeDraftPhotos(draft.id, (photos) =>
      photos.map((photo) => (photo.source === source ? { ...photo, uploadId } : photo)),
    );
    await uploadWaiting();
  }

  const { mutate, mutateAsync, isPending, error } = useMutation({
    mutationFn: uploadWaiting,
    scope: { id: `uploads-${draft.id}` },
  });

  const next = draft.photos.find(isWaiting)?.source;
  useEffect(() => {
    if (online && next) mutate();
  }, [online, next, mutate]);

  const current =
    next && (isPending || error) ? { source: next, fraction: fractionsSent[next] ?? 0 } : null;
  return { current, error: next ? error : null, uploadAll: mutateAsync, retry: mutate };
}

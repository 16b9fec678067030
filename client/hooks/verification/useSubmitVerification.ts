import {
  verificationEndpoints,
  type IdentityPhoto,
  type Verification,
} from "@outlend/shared/contracts/verification";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { useServices } from "@/services/services";
import { copyStatusToAccount, VERIFICATION_KEY } from "./useVerification";

export type IdentityPhotos = Record<IdentityPhoto, string>;

export function useSubmitVerification(
  onSent: () => void,
): UseMutationResult<Verification, ApiError, IdentityPhotos> {
  const api = useApi();
  const { camera } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (files) => api.call(verificationEndpoints.submit, { files }),
    onSuccess(verification, photos) {
      queryClient.setQueryData(VERIFICATION_KEY, verification);
      copyStatusToAccount(queryClient, verification);
      onSent();
      for (const photo of Object.values(photos)) camera.erase(photo);
    },
    onError() {
      // The photos may have been scored even though the answer never arrived.
      queryClient.invalidateQueries({ queryKey: VERIFICATION_KEY });
    },
  });
}

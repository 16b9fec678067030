import {
  verificationEndpoints,
  type IdentityPhoto,
  type Verification,
} from "@outlend/shared/contracts/verification";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { copyStatusToAccount, VERIFICATION_KEY } from "./useVerification";

export type IdentityPhotos = Record<IdentityPhoto, string>;

export function useSubmitVerification(
  onSent: () => void,
): UseMutationResult<Verification, ApiError, IdentityPhotos> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (files) => api.call(verificationEndpoints.submit, { files }),
    onSuccess(verification) {
      queryClient.setQueryData(VERIFICATION_KEY, verification);
      copyStatusToAccount(queryClient, verification);
      onSent();
    },
    onError() {
      // The photos may have been scored even though the answer never arrived.
      queryClient.invalidateQueries({ queryKey: VERIFICATION_KEY });
    },
  });
}

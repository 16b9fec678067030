import { accountEndpoints } from "@outlend/shared/contracts/users";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { useDiscardDraft } from "@/hooks/drafts/useDiscardDraft";
import { useMyDrafts } from "@/hooks/drafts/useMyDrafts";
import { useSignInStore } from "@/stores/signIn";
import { showDone } from "@/stores/snackbar";

export function useDeleteAccount(): UseMutationResult<void, ApiError, { password?: string }> {
  const api = useApi();
  const drafts = useMyDrafts();
  const discardDraft = useDiscardDraft();
  return useMutation({
    mutationFn: (body) => api.call(accountEndpoints.delete, { body }),
    onSuccess() {
      for (const draft of drafts) discardDraft(draft.id);
      useSignInStore.getState().setTokens(null);
      showDone("Your account has been deleted.");
    },
  });
}

import {
  accountEndpoints,
  type Account,
  type AccountChanges,
} from "@outlend/shared/contracts/users";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { ACCOUNT_KEY } from "./useAccount";

export function useUpdateAccount(): UseMutationResult<Account, ApiError, AccountChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.call(accountEndpoints.update, { body }),
    onSuccess: (account) => queryClient.setQueryData(ACCOUNT_KEY, account),
  });
}

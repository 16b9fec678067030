import {
  earningsEndpoints,
  type BankAccount,
  type PayoutAccount,
} from "@outlend/shared/contracts/earnings";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { ACCOUNT_KEY } from "@/hooks/auth/useAccount";

export function useSetPayoutAccount(): UseMutationResult<PayoutAccount, ApiError, BankAccount> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.call(earningsEndpoints.setPayoutAccount, { body }),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: ["earnings"] });
      queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
    },
  });
}

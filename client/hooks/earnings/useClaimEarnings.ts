import {
  earningsEndpoints,
  type ClaimedEarnings,
  type EarningsClaim,
} from "@outlend/shared/contracts/earnings";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";

export function useClaimEarnings(): UseMutationResult<ClaimedEarnings, ApiError, EarningsClaim> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.call(earningsEndpoints.claim, { body }) });
}

import {
  safetyEndpoints,
  type NewReport,
  type ReportReceipt,
} from "@outlend/shared/contracts/safety";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";

export function useSendReport(): UseMutationResult<ReportReceipt, ApiError, NewReport> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.call(safetyEndpoints.report, { body }) });
}

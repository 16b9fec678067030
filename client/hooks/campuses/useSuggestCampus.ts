import {
  campusEndpoints,
  type Campus,
  type CampusSuggestion,
} from "@outlend/shared/contracts/campuses";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";

export function useSuggestCampus(): UseMutationResult<Campus, ApiError, CampusSuggestion> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.call(campusEndpoints.suggest, { body }) });
}

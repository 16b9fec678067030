import { notificationEndpoints } from "@outlend/shared/contracts/notifications";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";

export function useMarkNotificationsRead(): UseMutationResult<
  void,
  ApiError,
  { id: string } | "all"
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (which) =>
      which === "all"
        ? api.call(notificationEndpoints.readAll, {})
        : api.call(notificationEndpoints.read, { params: which }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ["notifications"] }),
  });
}

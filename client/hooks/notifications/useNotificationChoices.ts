import {
  notificationEndpoints,
  type NotificationChoices,
} from "@outlend/shared/contracts/notifications";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";
import { showFailure } from "@/stores/snackbar";

const CHOICES_KEY = ["notification-choices"];

export function useNotificationChoices(): UseQueryResult<NotificationChoices> {
  const api = useApi();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: CHOICES_KEY,
    queryFn: () => api.call(notificationEndpoints.getChoices, {}),
  });
}

export function useSaveNotificationChoices(): UseMutationResult<
  NotificationChoices,
  ApiError,
  NotificationChoices
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Quick taps on several switches are saved in order.
    scope: { id: "notification-choices" },
    mutationFn: (body) => api.call(notificationEndpoints.setChoices, { body }),
    onSuccess: (saved) => queryClient.setQueryData(CHOICES_KEY, saved),
    onError: (error) => showFailure(error),
  });
}

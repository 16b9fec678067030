import {
  notificationEndpoints,
  type NotificationChoices,
} from "@outlend/shared/contracts/notifications";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { ApiError } from "@/api/ApiError";
import { useApi } from "@/hooks/app/useApi";
import { showFailure } from "@/stores/snackbar";
import { CHOICES_KEY } from "./useNotificationChoices";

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

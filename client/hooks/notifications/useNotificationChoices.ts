import {
  notificationEndpoints,
  type NotificationChoices,
} from "@outlend/shared/contracts/notifications";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";

export const CHOICES_KEY = ["notification-choices"];

export function useNotificationChoices(): UseQueryResult<NotificationChoices> {
  const api = useApi();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: CHOICES_KEY,
    queryFn: () => api.call(notificationEndpoints.getChoices, {}),
  });
}

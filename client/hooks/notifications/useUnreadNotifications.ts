import { notificationEndpoints } from "@outlend/shared/contracts/notifications";
import { useQuery } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";
import { useAccount } from "@/hooks/auth/useAccount";

export function useUnreadNotifications(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ["notifications", "unread"],
    queryFn: () => api.call(notificationEndpoints.countUnread, {}),
    enabled: !useAccount().suspended,
  });
  return data?.count ?? 0;
}

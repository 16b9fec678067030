import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { Permission } from "@/services/permission";
import { useServices } from "@/services/services";

const PERMISSION_KEY = ["notification-permission"];

interface NotificationPermission {
  permission: Permission | undefined;
  /** Shows the phone's own prompt. */
  ask(): Promise<void>;
}

/** It is read again whenever the app comes forward, which catches a change made in Settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.permission(),
    networkMode: "always",
    staleTime: 0,
  });

  async function ask(): Promise<void> {
    queryClient.setQueryData(PERMISSION_KEY, await notifications.askPermission());
  }
  return { permission, ask };
}

import { notificationEndpoints, type DeviceReceipt } from "@outlend/shared/contracts/notifications";
import { useQuery } from "@tanstack/react-query";
import { KEPT_OFFLINE } from "@/api/queryCache";
import { useApi } from "@/hooks/app/useApi";
import { useAccount } from "@/hooks/auth/useAccount";
import { useServices } from "@/services/services";
import { useNotificationPermission } from "./useNotificationPermission";

/**
 * Registers this phone, and says whether the server pushes to it while the app is closed. As a query
 * it waits out being offline and repeats when the app comes forward, since a token can change.
 */
export function useServerPush(): boolean {
  const api = useApi();
  const { notifications } = useServices();
  const { permission } = useNotificationPermission();
  const { suspended } = useAccount();
  const { data } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: ["device"],
    async queryFn(): Promise<DeviceReceipt> {
      const device = await notifications.device();
      if (!device) return { pushes: false };
      return api.call(notificationEndpoints.registerDevice, { body: device });
    },
    enabled: permission === "granted" && !suspended,
  });
  return data?.pushes ?? false;
}

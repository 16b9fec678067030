import { notificationEndpoints } from "@outlend/shared/contracts/notifications";
import { DAY_MS } from "@outlend/shared/rules/dates";
import { useQuery } from "@tanstack/react-query";
import { useApi } from "@/hooks/app/useApi";
import { useAccount } from "@/hooks/auth/useAccount";
import { useServices } from "@/services/services";
import { useNotificationPermission } from "./useNotificationPermission";

/**
 * Tells the server where to push. As a query it waits out being offline, is tried again after a
 * failure, and repeats daily, since a token can change.
 */
export function useDeviceRegistration(): void {
  const api = useApi();
  const { notifications } = useServices();
  const { permission } = useNotificationPermission();
  const { suspended } = useAccount();
  useQuery({
    queryKey: ["device"],
    async queryFn() {
      const device = await notifications.device();
      if (device) await api.call(notificationEndpoints.registerDevice, { body: device });
      return device;
    },
    enabled: permission === "granted" && !suspended,
    staleTime: DAY_MS,
  });
}

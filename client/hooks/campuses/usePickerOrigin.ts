import type { Point } from "@outlend/shared/rules/distance";
import { useQuery } from "@tanstack/react-query";
import { useAccountQuery } from "@/hooks/auth/useAccount";
import { useServices } from "@/services/services";

export interface PickerOrigin {
  origin: Point | null;
  /** Given while there is no origin and the phone has yet to be asked for one. */
  askForLocation?(): Promise<void>;
}

/** Where the picker measures from: `near`, else the phone if it's allowed, else your campus. */
export function usePickerOrigin(near: Point | null | undefined): PickerOrigin {
  const { locator } = useServices();
  const ownCampus = useAccountQuery().data?.campus;
  const phone = useQuery({
    queryKey: ["campuses", "phone-position"],
    queryFn: async () => {
      const permission = await locator.permission();
      return { permission, position: permission === "granted" ? await locator.position() : null };
    },
    networkMode: "always",
    enabled: !near,
  });

  async function askForLocation(): Promise<void> {
    await locator.askPermission();
    await phone.refetch();
  }

  const from = near ?? phone.data?.position ?? ownCampus;
  if (from) return { origin: { lat: from.lat, lng: from.lng } };
  return phone.data?.permission === "unasked" ? { origin: null, askForLocation } : { origin: null };
}

import type { Point } from "@outlend/shared/rules/distance";
import { useAccountQuery } from "@/hooks/auth/useAccount";
import { usePhoneLocation } from "@/hooks/search/usePhoneLocation";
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
  const { permission, fix, locate } = usePhoneLocation({ wanted: !near });

  async function askForLocation(): Promise<void> {
    await locator.askPermission();
    await locate();
  }

  const from = near ?? fix?.point ?? ownCampus;
  if (from) return { origin: { lat: from.lat, lng: from.lng } };
  return permission === "unasked" ? { origin: null, askForLocation } : { origin: null };
}

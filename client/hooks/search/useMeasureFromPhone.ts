import { obtainPermission } from "@/hooks/app/obtainPermission";
import type { Permission } from "@/services/permission";
import { useServices } from "@/services/services";
import { measureFrom } from "@/stores/origin";
import { showFailure } from "@/stores/snackbar";
import { usePhoneLocation } from "./usePhoneLocation";

const REASON =
  "Outlend uses it to show how far away each outfit is. It's never stored or shown to anyone.";

interface MeasureFromPhone {
  permission: Permission | undefined;
  /** Asks for permission if need be, and measures from the phone if it can be found. */
  measureFromPhone(): Promise<void>;
}

export function useMeasureFromPhone(): MeasureFromPhone {
  const { locator } = useServices();
  const { permission, locate } = usePhoneLocation({ wanted: false });

  async function measureFromPhone(): Promise<void> {
    const allowed = await obtainPermission(locator, "location", REASON);
    if (await locate()) measureFrom(null);
    else if (allowed) {
      showFailure({ message: "We couldn't tell where you are. Try again, or choose a campus." });
    }
  }

  return { permission, measureFromPhone };
}

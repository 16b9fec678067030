import * as Location from "expo-location";
import type { Locator } from "../locator";
import { toPermission } from "./toPermission";

const TIMEOUT_MS = 8000;

export const deviceLocator: Locator = {
  permission: () => Location.getForegroundPermissionsAsync().then(toPermission),
  askPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),
  async position() {
    const fix = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }).catch(() => null),
      new Promise<null>((resolve) => setTimeout(resolve, TIMEOUT_MS, null)),
    ]);
    return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  },
};

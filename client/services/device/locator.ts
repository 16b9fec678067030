import * as Location from "expo-location";
import type { Locator } from "../locator";
import { toPermission } from "./toPermission";

const TIMEOUT_MS = 8000;
const GOOD_ENOUGH = { maxAge: 120_000, requiredAccuracy: 250 };

/** A new fix takes seconds, and Browse waits for it. */
async function recentOrNewFix(): Promise<Location.LocationObject> {
  const recent = await Location.getLastKnownPositionAsync(GOOD_ENOUGH);
  return (
    recent ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
  );
}

export const deviceLocator: Locator = {
  permission: () => Location.getForegroundPermissionsAsync().then(toPermission),
  askPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),
  async position() {
    const fix = await Promise.race([
      recentOrNewFix().catch(() => null),
      new Promise<null>((resolve) => setTimeout(resolve, TIMEOUT_MS, null)),
    ]);
    return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  },
};

import type { Point } from "@outlend/shared/rules/distance";
import lookUpTimeZone from "@photostructure/tz-lookup";
import { invalidField } from "../../refusal";
import { findState } from "./states";

/** The lookup is coarse near borders, so within Australia the state has the last word. */
export function timeZoneAt({ lat, lng, region }: Point & { region: string }): string {
  const zone = lookUpTimeZone(lat, lng);
  if (zone.startsWith("Etc/")) {
    throw invalidField("lat", `${lat}, ${lng} is out at sea. Check the signs and the order.`);
  }
  // WA is also Washington, and NT the Northwest Territories.
  const state = zone.startsWith("America/") ? undefined : findState(region);
  if (state && lat > 0) {
    throw invalidField("lat", `The latitude ${lat} needs a minus sign to be in ${state.code}.`);
  }
  const overBorder = state && zone.startsWith("Australia/") && !state.timeZones.includes(zone);
  return overBorder ? state.timeZones[0] : zone;
}

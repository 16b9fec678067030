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
  const state = zone.startsWith("Australia/") ? findState(region) : undefined;
  return !state || state.timeZones.includes(zone) ? zone : state.timeZones[0];
}

import { campusEndpoints } from "@outlend/shared/contracts/campuses";
import { aListedCampus } from "../server/campuses";
import { fillIn, pressButton } from "../support/forms";

export const ST_CATHERINES = aListedCampus({
  name: "St Catherine's School",
  shortName: "St Catherine's School",
  kind: "school",
  locality: "Waverley",
  lat: -33.905,
  lng: 151.255,
  outfitCount: 21,
  distanceKm: 3,
});

/** Opens the picker from the campus field of the student's details. */
export async function openPicker(server, options = {}) {
  const app = await server.open("/settings/details", options);
  await pressButton(/^School or campus/);
  return app;
}

export const typeSearch = (text) => fillIn({ "Search campuses": text });

export const searchesOn = (server) =>
  server.callsTo(campusEndpoints.search).map((call) => call.query);

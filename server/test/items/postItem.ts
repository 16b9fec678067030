import { aPhoto } from "../builders/photos";

/** Publishes a complete item through the API. Overrides are fields of the request. */
export async function postItem(server, lister, overrides = {}) {
  return server
    .as(lister)
    .post("/items")
    .send({
      title: "Velvet mini",
      size: "10",
      colour: "red",
      eventTypes: ["formal"],
      pricePerDayMinor: 750,
      depositMinor: 4000,
      photoIds: overrides.photoIds ?? [(await aPhoto(server, lister)).id],
      confirmed: true,
      status: "live",
      ...overrides,
    });
}

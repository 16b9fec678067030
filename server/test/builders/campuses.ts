import { randomUUID } from "node:crypto";

export function aCampus({ db }, overrides = {}) {
  const name = overrides.name ?? `Campus ${randomUUID().slice(0, 8)}`;
  return db
    .insertInto("campuses")
    .values({
      name,
      shortName: name,
      kind: "university",
      locality: "Kensington",
      region: "NSW",
      lat: -33.917,
      lng: 151.231,
      timeZone: "Australia/Sydney",
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

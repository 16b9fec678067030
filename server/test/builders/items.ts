import { labelKey } from "@outlend/shared/rules/spelling";
import { aCampus } from "./campuses";
import { aPhoto } from "./photos";
import { aStudent } from "./students";

/** A verified student with a store. Other overrides are columns of `users`. */
export async function aLister(context, { storeName = "The Spare Rail", ...overrides } = {}) {
  const campusId = overrides.campusId ?? (await aCampus(context)).id;
  const student = await aStudent(context, { ...overrides, campusId });
  const store = await context.db
    .insertInto("stores")
    .values({ ownerUserId: student.id, name: storeName, campusId, createdAt: context.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...student, store };
}

/** A live item in the lister's store, at 7.50 a day. Overrides are columns of `items`. */
export async function anItem(context, lister, overrides = {}) {
  const { db, clock } = context;
  const label = overrides.label ?? "Kookai";
  const photoIds = overrides.photoIds ?? [(await aPhoto(context, lister)).id];
  for (const id of photoIds) {
    await db.updateTable("photos").set({ listed: true }).where("id", "=", id).execute();
  }
  return db
    .insertInto("items")
    .values({
      storeId: lister.store.id,
      listerId: lister.id,
      campusId: lister.store.campusId,
      title: "Velvet mini",
      size: "10",
      colour: "red",
      label,
      labelKey: labelKey(label),
      eventTypes: ["formal"],
      pricePerDayMinor: 750,
      depositMinor: 4000,
      currency: "AUD",
      photoIds,
      confirmed: true,
      status: "live",
      publishedAt: clock.now(),
      createdAt: clock.now(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

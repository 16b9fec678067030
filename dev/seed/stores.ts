import type { Context } from "@outlend/server/src/context";
import { addFriend } from "@outlend/server/src/models/stores/addFriend";
import { saveStore } from "@outlend/server/src/models/stores/saveStore";
import { z } from "zod";
import { daysAgo } from "./daysAgo";
import { readRows } from "./readRows";
import { Seeded } from "./Seeded";
import type { Student } from "./students";

const OPENED_DAYS_AGO = 90;

const storeRow = z.object({
  login: z.string(),
  name: z.string(),
  bio: z.string(),
  friend: z.string(),
  friendShare: z.coerce.number(),
});

export interface Store {
  ownerId: string;
  friendId?: string;
}

async function seedStore(
  context: Context,
  owner: Student,
  row: z.infer<typeof storeRow>,
): Promise<Store> {
  await saveStore(context, owner.id, { name: row.name, bio: row.bio, campusId: owner.campusId });
  if (!row.friend) return { ownerId: owner.id };

  const friend = await addFriend(context, owner.id, {
    label: row.friend,
    payoutSharePct: row.friendShare,
  });
  return { ownerId: owner.id, friendId: friend.id };
}

/** Gives the stores by their owners' logins. */
export async function seedStores(
  context: Context,
  students: Seeded<Student>,
): Promise<Seeded<Store>> {
  const opening = daysAgo(context, OPENED_DAYS_AGO);
  const stores = new Seeded<Store>();
  for (const row of readRows("stores.csv", storeRow)) {
    stores.set(row.login, await seedStore(opening, students.named(row.login), row));
  }
  return stores;
}

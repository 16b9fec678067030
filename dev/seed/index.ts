import type { Context } from "@outlend/server/src/context";
import { inTransaction } from "@outlend/server/src/db/transaction";
import { seedBookings } from "./bookings";
import { seedChats } from "./chats";
import { drawnOutfits } from "./drawnOutfits";
import { seedListings } from "./listings";
import { seedModeration } from "./moderation";
import { photographedOutfits } from "./photographedOutfits";
import { seedStores } from "./stores";
import { seedStudents } from "./students";
import { seedVerifications } from "./verifications";

/** Fills a database that has no users. A folder of photos takes the place of the drawn outfits. */
export async function seedIfEmpty(context: Context, photoFolder?: string): Promise<void> {
  if (await context.db.selectFrom("users").select("id").limit(1).executeTakeFirst()) return;

  const outfits = photoFolder ? await photographedOutfits(photoFolder) : await drawnOutfits();

  // One transaction, so that an interrupted seed leaves nothing for the next run to keep.
  await inTransaction(context, async (tx) => {
    const students = await seedStudents(tx);
    await seedVerifications(tx, students);
    const stores = await seedStores(tx, students);
    const listings = await seedListings(tx, stores, outfits);
    await seedChats(tx, students, listings);
    await seedBookings(tx, students, listings);
    await seedModeration(tx, students, listings);
  });
}

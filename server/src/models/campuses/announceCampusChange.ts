import { z } from "zod";
import type { Database } from "../../db/connection";
import { broadcast, type Topic } from "../../realtime/broadcasts";

export const campusesChangedTopic: Topic<null> = { name: "campuses_changed", payload: z.null() };

/** Has every server process rebuild its search index. Call it in the transaction of the change. */
export function announceCampusChange(db: Database): Promise<void> {
  return broadcast(db, campusesChangedTopic, null);
}

import { MINUTE_MS } from "@outlend/shared/rules/dates";
import type { Database } from "../../db/connection";
import type { Broadcasts } from "../../realtime/broadcasts";
import type { Clock } from "../../services/clock";
import { campusesChangedTopic } from "./announceCampusChange";
import { CAMPUS_COLUMNS } from "./campusColumns";
import { countOutfits, type OutfitCounts } from "./outfitCounts";
import { remembered } from "./remembered";
import { buildCampusIndex, type CampusIndex } from "./search/campusIndex";

/** What one server process keeps in memory about the listed campuses. */
export interface CampusDirectory {
  /** After a change, this is the old index until the new one is built. */
  index(): Promise<CampusIndex>;
  /** Up to a minute old, so fit for ordering campuses but not for showing. */
  recentCounts(clock: Clock): Promise<OutfitCounts>;
}

export async function loadCampusIndex(db: Database): Promise<CampusIndex> {
  const campuses = await db
    .selectFrom("campuses")
    .select([...CAMPUS_COLUMNS, "aliases", "postcode", "prominence"])
    .where("status", "=", "approved")
    .execute();
  return buildCampusIndex(campuses);
}

export function createCampusDirectory(db: Database, broadcasts: Broadcasts): CampusDirectory {
  const index = remembered(() => loadCampusIndex(db));
  broadcasts.on(campusesChangedTopic, index.refresh);
  broadcasts.onReconnect(index.refresh);

  const counts = remembered(() => countOutfits(db));
  let countedMinute = 0;

  return {
    index: index.get,
    recentCounts(clock) {
      const minute = Math.floor(clock.now().getTime() / MINUTE_MS);
      if (minute !== countedMinute) counts.forget();
      countedMinute = minute;
      return counts.get();
    },
  };
}

import { MINUTE_MS } from "@outlend/shared/rules/dates";
import type { Database } from "../../db/connection";
import type { Broadcasts } from "../../realtime/broadcasts";
import type { Clock } from "../../services/clock";
import { campusesChangedTopic } from "./announceCampusChange";
import { CAMPUS_COLUMNS } from "./campusColumns";
import { countOutfits, type OutfitCounts } from "./outfitCounts";
import { buildCampusIndex, type CampusIndex } from "./search/campusIndex";

/** What one server process keeps in memory about the listed campuses. */
export interface CampusDirectory {
  index(): Promise<CampusIndex>;
  /** Up to a minute old, so fit for ordering campuses but not for showing. */
  recentCounts(clock: Clock): Promise<OutfitCounts>;
}

/** Loads on first use, and again after a failure or a `forget`. */
function remembered<Value>(load: () => Promise<Value>): { get(): Promise<Value>; forget(): void } {
  let value: Promise<Value> | undefined;
  function forget(): void {
    value = undefined;
  }
  function get(): Promise<Value> {
    if (!value) {
      value = load();
      value.catch(forget);
    }
    return value;
  }
  return { get, forget };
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
  broadcasts.on(campusesChangedTopic, index.forget);
  broadcasts.onReconnect(index.forget);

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

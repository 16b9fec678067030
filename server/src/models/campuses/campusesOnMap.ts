import type { ListedCampus, MapArea } from "@outlend/shared/contracts/campuses";
import { MAX_PAGE_SIZE, type Page } from "@outlend/shared/contracts/common";
import type { Point } from "@outlend/shared/rules/distance";
import type { Context } from "../../context";
import { listCampuses } from "./listCampuses";
import { firstInOrder } from "./search/firstInOrder";
import { campusOrder } from "./search/rankCampuses";

function contains({ south, north, west, east }: MapArea, { lat, lng }: Point): boolean {
  const withinSides = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return withinSides && lat >= south && lat <= north;
}

/** As many as a phone's map can hold, the busiest first. Zooming in brings out the rest. */
export async function campusesOnMap(context: Context, area: MapArea): Promise<Page<ListedCampus>> {
  const { campusDirectory, clock } = context;
  const { campuses } = await campusDirectory.index();
  const inArea = campuses
    .filter((campus) => contains(area, campus) && (!area.kind || campus.kind === area.kind))
    .map((campus) => ({ campus }));

  const order = campusOrder(await campusDirectory.recentCounts(clock));
  const results = await listCampuses(context, firstInOrder(inArea, MAX_PAGE_SIZE, order));
  return { results, nextCursor: null };
}

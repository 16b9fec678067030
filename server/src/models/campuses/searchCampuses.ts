import type { CampusQuery, ListedCampus } from "@outlend/shared/contracts/campuses";
import type { Page } from "@outlend/shared/contracts/common";
import { z } from "zod";
import type { Context } from "../../context";
import { readCursor, toPage } from "../../db/paging";
import { listCampuses } from "./listCampuses";
import { rankCampuses } from "./search/rankCampuses";

export async function searchCampuses(
  context: Context,
  query: CampusQuery,
): Promise<Page<ListedCampus>> {
  const { campusDirectory, clock } = context;
  const from = readCursor(query.cursor, z.int().min(0)) ?? 0;
  const to = from + query.limit;

  const index = await campusDirectory.index();
  const counts = await campusDirectory.recentCounts(clock);
  const ranked = rankCampuses(index, counts, query, to + 1).slice(from);
  return toPage(
    await listCampuses(context, ranked),
    query.limit,
    () => to,
    (campus) => campus,
  );
}

import {
  MAX_SAVED_SEARCHES,
  type NewSavedSearch,
  type SavedSearch,
} from "@outlend/shared/contracts/saved";
import type { SearchFilters, Sort } from "@outlend/shared/contracts/search";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Context } from "../../context";
import { lockRows } from "../../db/lockRows";
import { inTransaction } from "../../db/transaction";
import { invalidField, notFound, Refusal } from "../../refusal";
import { CAMPUS_COLUMNS, campusJson } from "../campuses/campusColumns";

export async function listSavedSearches({ db }: Context, userId: string): Promise<SavedSearch[]> {
  const rows = await db
    .selectFrom("savedSearches")
    .select((eb) => [
      "id",
      "name",
      eb.ref("filters").$castTo<SearchFilters>().as("filters"),
      eb.ref("sort").$castTo<Sort>().as("sort"),
      campusJson(eb.ref("savedSearches.originCampusId")).as("originCampus"),
      jsonArrayFrom(
        eb
          .selectFrom("campuses")
          .select(CAMPUS_COLUMNS)
          .where(
            sql<boolean>`campuses.id = any (array(select jsonb_array_elements_text(filters -> 'campusId')::uuid))`,
          )
          .orderBy("campuses.name"),
      ).as("campuses"),
      "alerts",
      "createdAt",
    ])
    .where("userId", "=", userId)
    .orderBy("createdAt", "desc")
    .orderBy("id")
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

async function getSavedSearch(context: Context, userId: string, id: string): Promise<SavedSearch> {
  const search = (await listSavedSearches(context, userId)).find((saved) => saved.id === id);
  if (!search) throw notFound("saved search");
  return search;
}

export function saveSearch(
  context: Context,
  userId: string,
  search: NewSavedSearch,
): Promise<SavedSearch> {
  const filters = JSON.stringify(search.filters);
  const now = context.clock.now();

  return inTransaction(context, async (tx) => {
    // Saves take turns, so that a double tap leaves one search.
    await lockRows(tx, "users", [userId]);
    if (search.originCampusId) {
      await tx.db
        .selectFrom("campuses")
        .select("id")
        .where("id", "=", search.originCampusId)
        .executeTakeFirstOrThrow(() => invalidField("originCampusId", "Choose a listed campus."));
    }
    await tx.db
      .deleteFrom("savedSearches")
      .where("userId", "=", userId)
      .where("originCampusId", "is not distinct from", search.originCampusId)
      // Equal, whatever the order of each filter's values.
      .where(sql<boolean>`filters @> ${filters} and filters <@ ${filters}`)
      .execute();

    if ((await listSavedSearches(tx, userId)).length >= MAX_SAVED_SEARCHES) {
      throw new Refusal(
        "conflict",
        `You've saved ${MAX_SAVED_SEARCHES} searches. Remove one first.`,
      );
    }
    const { id } = await tx.db
      .insertInto("savedSearches")
      .values({ ...search, filters, userId, checkedAt: now, createdAt: now })
      .returning("id")
      .executeTakeFirstOrThrow();
    return getSavedSearch(tx, userId, id);
  });
}

export async function setSearchAlerts(
  context: Context,
  userId: string,
  id: string,
  alerts: boolean,
): Promise<SavedSearch> {
  await context.db
    .updateTable("savedSearches")
    .set({ alerts, checkedAt: context.clock.now() })
    .where("id", "=", id)
    .where("userId", "=", userId)
    .where("alerts", "<>", alerts)
    .execute();
  return getSavedSearch(context, userId, id);
}

export async function removeSavedSearch(
  { db }: Context,
  userId: string,
  id: string,
): Promise<void> {
  await db
    .deleteFrom("savedSearches")
    .where("id", "=", id)
    .where("userId", "=", userId)
    .returning("id")
    .executeTakeFirstOrThrow(() => notFound("saved search"));
}

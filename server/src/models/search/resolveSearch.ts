import type { SearchQuery } from "@outlend/shared/contracts/search";
import type { Point } from "@outlend/shared/rules/distance";
import { sql } from "kysely";
import type { Context } from "../../context";
import type { Student } from "../auth/identifyStudent";
import { campusJson } from "../campuses/campusColumns";
import {
  filterConditions,
  listerNotHiddenFrom,
  radiusCondition,
  textCondition,
  type Conditions,
} from "./conditions";
import { findOrigin, givenPoint } from "./findOrigin";
import { lookUpWords, type TypedWord } from "./lookUpWords";
import { readPhrases } from "./readPhrases";

export type Searcher = Pick<Student, "id" | "campusId">;

export interface Search {
  origin: Point | null;
  conditions: Conditions;
}

async function findOriginAndWords(
  context: Context,
  { campusId }: Searcher,
  query: SearchQuery,
  text: string,
): Promise<{ origin: Point | null; words: TypedWord[] }> {
  if (!text) return { origin: await findOrigin(context, query, campusId), words: [] };
  const { campus, words } = await context.db
    .selectNoFrom([campusJson(sql.val(campusId)).as("campus"), lookUpWords(text).as("words")])
    .executeTakeFirstOrThrow();
  return { origin: givenPoint(query) ?? campus, words };
}

/** Turns a student's query into conditions on `search_entries`, in one statement at most. */
export async function resolveSearch(
  context: Context,
  searcher: Searcher,
  query: SearchQuery,
): Promise<Search> {
  const phrases = readPhrases(query.q ?? "");
  const { origin, words } = await findOriginAndWords(context, searcher, query, phrases.text);
  return {
    origin,
    // PostgreSQL tries them in about this order, so the quick ones that rule out most come first.
    conditions: {
      radiusKm: radiusCondition(query, origin),
      ...filterConditions(query),
      q: textCondition(phrases, words),
      lister: listerNotHiddenFrom(searcher.id),
    },
  };
}

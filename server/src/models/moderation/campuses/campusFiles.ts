import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import type { CampusFile } from "@outlend/shared/contracts/moderation/campuses";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Context } from "../../../context";
import type { DB } from "../../../db/tables.generated";
import { notFound } from "../../../refusal";
import { awaitingReview } from "../../campuses/awaitingReview";
import { CAMPUS_COLUMNS } from "../../campuses/campusColumns";
import { readList, type ListRows } from "../lists";

type CampusFileRow = Omit<CampusFile, "listedAt"> & { listedAt: Date };

function selectCampusFiles({ db }: Context): SelectQueryBuilder<DB, "campuses", CampusFileRow> {
  const students = sql<number>`(select count(*) from users where campus_id = campuses.id)`;
  const nearest = sql<string | null>`(
    select name from campuses as nearest where nearest.id = campuses.nearest_campus_id
  )`;
  return db
    .selectFrom("campuses")
    .select([...CAMPUS_COLUMNS, "aliases", "postcode", "createdAt as listedAt"])
    .select([students.as("studentCount"), nearest.as("nearestName")]);
}

export function suggestionQueue(context: Context): ListRows<CampusFile> {
  return selectCampusFiles(context).where(awaitingReview);
}

export function listSuggestions(context: Context, query: PageQuery): Promise<Page<CampusFile>> {
  return readList<CampusFile>(context, suggestionQueue(context), "oldest", query);
}

export async function getCampusFile(context: Context, id: string): Promise<CampusFile> {
  const campus = await selectCampusFiles(context)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("campus"));
  return { ...campus, listedAt: campus.listedAt.toISOString() };
}

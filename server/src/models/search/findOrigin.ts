import type { Point } from "@outlend/shared/rules/distance";
import type { Context } from "../../context";

/** Where distances are measured from: the point given, or else the campus, or else nowhere. */
export async function findOrigin(
  { db }: Context,
  { lat, lng }: Partial<Point>,
  campusId: string | null,
): Promise<Point | null> {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (!campusId) return null;
  return db
    .selectFrom("campuses")
    .select(["lat", "lng"])
    .where("id", "=", campusId)
    .executeTakeFirstOrThrow();
}

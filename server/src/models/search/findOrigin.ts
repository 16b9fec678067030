import type { Point } from "@outlend/shared/rules/distance";
import type { Context } from "../../context";

export function givenPoint({ lat, lng }: Partial<Point>): Point | null {
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

/** Where distances are measured from: the point given, or else the campus, or else nowhere. */
export async function findOrigin(
  { db }: Context,
  query: Partial<Point>,
  campusId: string | null,
): Promise<Point | null> {
  const point = givenPoint(query);
  if (point || !campusId) return point;
  return db
    .selectFrom("campuses")
    .select(["lat", "lng"])
    .where("id", "=", campusId)
    .executeTakeFirstOrThrow();
}

import type { Campus } from "@outlend/shared/contracts/campuses";
import type { Context } from "../../context";
import { invalidField } from "../../refusal";
import { CAMPUS_COLUMNS } from "./campusColumns";

/** A campus that an account or a store may choose. A suggestion may be used while it is pending. */
export async function requireUsableCampus({ db }: Context, campusId: string): Promise<Campus> {
  return db
    .selectFrom("campuses")
    .select(CAMPUS_COLUMNS)
    .where("id", "=", campusId)
    .executeTakeFirstOrThrow(() => invalidField("campusId", "Choose a campus from the list."));
}

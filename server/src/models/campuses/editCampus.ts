import type { Campus, CampusEdit } from "@outlend/shared/contracts/campuses";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { Refusal } from "../../refusal";
import { announceCampusChange } from "./announceCampusChange";
import { CAMPUS_COLUMNS } from "./campusColumns";
import { campusKey, findByKey, retireKey } from "./campusKeys";
import { lockCampus } from "./lockCampus";
import { timeZoneAt } from "./timeZoneAt";

/** A moderator's correction. Items at the campus follow its point. */
export function editCampus(context: Context, id: string, edit: CampusEdit): Promise<Campus> {
  return inTransaction(context, async (tx) => {
    const before = await lockCampus(tx, id);
    const after = { ...before, ...edit };

    const twins = await findByKey(tx.db, after);
    if (twins.some((twin) => twin.id !== id && twin.status === "approved")) {
      throw new Refusal(
        "conflict",
        `${after.name} is already listed there. Merge the two instead.`,
      );
    }
    if (campusKey(before) !== campusKey(after)) await retireKey(tx.db, before);

    const ownShortName = edit.shortName ?? before.shortName;
    const moved = after.lat !== before.lat || after.lng !== before.lng;
    const campus = await tx.db
      .updateTable("campuses")
      .set({
        ...edit,
        shortName: ["", before.name].includes(ownShortName) ? after.name : ownShortName,
        timeZone: moved || after.region !== before.region ? timeZoneAt(after) : before.timeZone,
        moderated: true,
      })
      .where("id", "=", id)
      .returning(CAMPUS_COLUMNS)
      .executeTakeFirstOrThrow();
    await announceCampusChange(tx.db);
    return campus;
  });
}

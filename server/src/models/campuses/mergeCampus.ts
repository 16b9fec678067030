import { campusSchema, type Campus } from "@outlend/shared/contracts/campuses";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { invalidField } from "../../refusal";
import { announceCampusChange } from "./announceCampusChange";
import { retireKey } from "./campusKeys";
import { lockCampus } from "./lockCampus";
import { replaceCampus } from "./replaceCampus";
import { tellCampusUsers } from "./tellCampusUsers";

/** Folds a suggestion or a duplicate into a listed campus, and gives that campus. */
export function mergeCampus(context: Context, id: string, intoId: string): Promise<Campus> {
  return inTransaction(context, async (tx) => {
    const duplicate = await lockCampus(tx, id);
    const into = await lockCampus(tx, intoId);
    if (id === intoId || into.status !== "approved") {
      throw invalidField("intoId", "Choose another, listed campus to merge it into.");
    }

    await tellCampusUsers(tx, duplicate, {
      title: "Your campus has been merged",
      body: `${duplicate.name} is listed as ${into.name}, so everything there has moved across.`,
    });
    await replaceCampus(tx, id, intoId);
    await retireKey(tx.db, duplicate);
    await announceCampusChange(tx.db);
    return campusSchema.parse(into);
  });
}

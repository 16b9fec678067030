import type { Campus, CampusApproval } from "@outlend/shared/contracts/campuses";
import type { Context } from "../../context";
import { inTransaction } from "../../db/transaction";
import { editCampus } from "./editCampus";
import { lockSuggestion } from "./lockCampus";
import { tellCampusUsers } from "./tellCampusUsers";

/** Lists a suggestion at its real point, with any corrections. */
export function approveCampus(
  context: Context,
  id: string,
  approval: CampusApproval,
): Promise<Campus> {
  return inTransaction(context, async (tx) => {
    const suggestion = await lockSuggestion(tx, id);
    const campus = await editCampus(tx, id, approval);
    await tx.db
      .updateTable("campuses")
      .set({ status: "approved", nearestCampusId: null })
      .where("id", "=", id)
      .execute();
    await tellCampusUsers(tx, suggestion, {
      title: "Your campus is on Outlend",
      body: `We've checked ${campus.name}, and everyone can now find it.`,
    });
    return { ...campus, status: "approved" };
  });
}

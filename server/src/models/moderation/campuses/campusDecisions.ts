import type { CampusApproval, CampusEdit } from "@outlend/shared/contracts/campuses";
import type { Context } from "../../../context";
import { Refusal } from "../../../refusal";
import { approveCampus } from "../../campuses/approveCampus";
import { editCampus } from "../../campuses/editCampus";
import { lockCampus, type StoredCampus } from "../../campuses/lockCampus";
import { mergeCampus } from "../../campuses/mergeCampus";
import { rejectCampus } from "../../campuses/rejectCampus";
import { audited } from "../audit";

export function approveSuggestion(
  context: Context,
  moderatorId: string,
  id: string,
  approval: CampusApproval,
): Promise<void> {
  return audited(context, moderatorId, async (tx) => {
    const { name } = await approveCampus(tx, id, approval);
    return { action: "approve_campus", subjectId: id, note: name };
  });
}

export function rejectSuggestion(context: Context, moderatorId: string, id: string): Promise<void> {
  return audited(context, moderatorId, async (tx) => {
    const { name } = await lockCampus(tx, id);
    await rejectCampus(tx, id);
    return { action: "reject_campus", subjectId: id, note: name };
  });
}

export function correctCampus(
  context: Context,
  moderatorId: string,
  id: string,
  edit: CampusEdit,
): Promise<void> {
  return audited(context, moderatorId, async (tx) => {
    const before = await lockCampus(tx, id);
    const { name } = await editCampus(tx, id, edit);
    const note = name === before.name ? name : `${before.name}, now ${name}`;
    return { action: "edit_campus", subjectId: id, note };
  });
}

export function mergeDuplicate(
  context: Context,
  moderatorId: string,
  id: string,
  { intoId, status }: { intoId: string; status: StoredCampus["status"] },
): Promise<void> {
  return audited(context, moderatorId, async (tx) => {
    const duplicate = await lockCampus(tx, id);
    if (duplicate.status !== status) {
      throw new Refusal("conflict", `That campus is now ${duplicate.status}. Check it again.`);
    }
    const { name } = await mergeCampus(tx, id, intoId);
    return { action: "merge_campus", subjectId: intoId, note: `${duplicate.name} into ${name}` };
  });
}

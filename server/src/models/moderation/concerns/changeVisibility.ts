import type { ConcernRef } from "@outlend/shared/contracts/moderation/concerns";
import type { Context } from "../../../context";
import { invalidField, Refusal } from "../../../refusal";
import { hideItem, unhideItem } from "../../items/hideItem";
import { hideMessage, unhideMessage } from "../../messages/hideMessage";
import { hideReview, unhideReview } from "../../reviews/hideReview";
import { audited } from "../audit";
import { findConcern } from "./concernRows";
import { findEvidence } from "./findEvidence";

const CHANGES = {
  hide: { item: hideItem, message: hideMessage, review: hideReview },
  unhide: { item: unhideItem, message: unhideMessage, review: unhideReview },
};

/** The photos of a listing that was cleared aren't evidence, so they can be erased with it. */
export async function releaseClearedPhotos({ db }: Context, reportId: string): Promise<void> {
  await db
    .updateTable("reports")
    .set({ photoIds: [] })
    .where("id", "=", reportId)
    .where("status", "=", "resolved")
    .execute();
}

/** Hides what a concern is about, or shows it again, whether or not the concern is still open. */
export function changeVisibility(
  context: Context,
  moderatorId: string,
  ref: ConcernRef,
  change: keyof typeof CHANGES,
  note?: string,
): Promise<void> {
  return audited(context, moderatorId, async (tx) => {
    const concern = await findConcern(tx, ref);
    const { about, aboutId, targetId } = concern;
    if (about === "user" || !aboutId) throw invalidField("hide", "There is nothing to hide.");

    const hidden = (await findEvidence(tx, concern))?.hidden;
    if (change === "hide" && hidden) {
      throw new Refusal("conflict", `That ${about} is already hidden.`);
    }
    if (change === "unhide" && !hidden) {
      throw new Refusal("conflict", `That ${about} isn't hidden.`);
    }

    await CHANGES[change][about](tx, aboutId);
    if (change === "unhide" && about === "item") await releaseClearedPhotos(tx, ref.id);
    return { action: `${change}_${about}`, subjectId: aboutId, userIds: [targetId], note };
  });
}

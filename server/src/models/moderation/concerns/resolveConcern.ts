import type { ConcernRef, Resolution } from "@outlend/shared/contracts/moderation/concerns";
import type { Context } from "../../../context";
import { invalidField, Refusal } from "../../../refusal";
import { hideItem } from "../../items/hideItem";
import { hideMessage } from "../../messages/hideMessage";
import { notify } from "../../notifications/notify";
import { hideReview } from "../../reviews/hideReview";
import { audit, audited } from "../audit";
import { findConcern } from "./concernRows";

const HIDE = { item: hideItem, message: hideMessage, review: hideReview };

/** Of two moderators who try at once, the second finds nothing open to update. */
async function close(
  { db, clock }: Context,
  moderatorId: string,
  { kind, id }: ConcernRef,
  { note, hide }: Resolution,
): Promise<void> {
  const now = clock.now();
  const updates = {
    report: db
      .updateTable("reports")
      .set({ status: "resolved", resolvedAt: now, resolvedBy: moderatorId, resolutionNote: note })
      // The photos of a listing that was cleared aren't evidence, so they can be erased with it.
      .$if(!hide, (update) => update.set({ photoIds: [] }))
      .where("id", "=", id)
      .where("status", "=", "open"),
    flag: db
      .updateTable("messages")
      .set({ flagResolvedAt: now, flagResolvedBy: moderatorId, flagResolutionNote: note })
      .where("id", "=", id)
      .where("flagResolvedAt", "is", null),
  };
  const { numUpdatedRows } = await updates[kind].executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw new Refusal("conflict", `That ${kind} has already been resolved.`);
}

/** The note is for other moderators. A reporter learns only that it was reviewed, and what went. */
export function resolveConcern(
  context: Context,
  moderatorId: string,
  ref: ConcernRef,
  { note, hide }: Resolution,
): Promise<void> {
  return audited(context, moderatorId, async (tx) => {
    const { about, aboutId, targetId, otherId } = await findConcern(tx, ref);
    await close(tx, moderatorId, ref, { note, hide });

    if (hide) {
      if (about === "user" || !aboutId) throw invalidField("hide", "There is nothing to hide.");
      await HIDE[about](tx, aboutId);
      await audit(tx, moderatorId, {
        action: `hide_${about}`,
        subjectId: aboutId,
        userIds: [targetId],
      });
    }
    if (ref.kind === "report") {
      const outcome = hide ? `has hidden the ${about} you reported` : "has looked into it";
      await notify(tx, otherId, {
        topic: "account",
        title: "We've reviewed your report",
        body: `A moderator ${outcome}. Thanks for helping to keep Outlend safe.`,
        link: "/safety",
      });
    }
    return { action: `resolve_${ref.kind}`, subjectId: ref.id, userIds: [targetId, otherId], note };
  });
}

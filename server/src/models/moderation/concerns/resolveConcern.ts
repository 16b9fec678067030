import type { ConcernRef, Resolution } from "@outlend/shared/contracts/moderation/concerns";
import type { Context } from "../../../context";
import { Refusal } from "../../../refusal";
import { notify } from "../../notifications/notify";
import { audited } from "../audit";
import { changeVisibility, releaseClearedPhotos } from "./changeVisibility";
import { findConcern } from "./concernRows";
import { findEvidence } from "./findEvidence";

/** Says whether there was one open. Of two moderators who try at once, the second finds none. */
type Close = (context: Context, moderatorId: string, id: string, note: string) => Promise<boolean>;

const closeReport: Close = async ({ db, clock }, resolvedBy, id, resolutionNote) => {
  const { numUpdatedRows } = await db
    .updateTable("reports")
    .set({ status: "resolved", resolvedAt: clock.now(), resolvedBy, resolutionNote })
    .where("id", "=", id)
    .where("status", "=", "open")
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
};

const closeFlag: Close = async ({ db, clock }, flagResolvedBy, id, flagResolutionNote) => {
  const { numUpdatedRows } = await db
    .updateTable("messages")
    .set({ flagResolvedAt: clock.now(), flagResolvedBy, flagResolutionNote })
    .where("id", "=", id)
    .where("flagged", "=", true)
    .where("flagResolvedAt", "is", null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
};

/** The note is for other moderators. A reporter learns only that it was reviewed, and what went. */
export function resolveConcern(
  context: Context,
  moderatorId: string,
  { kind, id }: ConcernRef,
  { note, hide }: Resolution,
): Promise<void> {
  return audited(context, moderatorId, async (tx) => {
    const concern = await findConcern(tx, { kind, id });
    const { about, aboutId, targetId, otherId } = concern;

    const close = kind === "report" ? closeReport : closeFlag;
    if (!(await close(tx, moderatorId, id, note))) {
      throw new Refusal("conflict", `That ${kind} has already been resolved.`);
    }
    const alreadyHidden = (await findEvidence(tx, concern))?.hidden;
    if (hide && !alreadyHidden) await changeVisibility(tx, moderatorId, { kind, id }, "hide");

    if (kind === "report") {
      // The same message may wait as a flag too, and needn't be judged twice.
      if (about === "message" && aboutId) await closeFlag(tx, moderatorId, aboutId, note);

      const cleared = !hide && !alreadyHidden;
      if (cleared) await releaseClearedPhotos(tx, id);
      const outcome = cleared ? "has looked into it" : `has hidden the ${about} you reported`;
      await notify(tx, otherId, {
        topic: "account",
        title: "We've reviewed your report",
        body: `A moderator ${outcome}. Thanks for helping to keep Outlend safe.`,
        link: "/safety",
      });
    }
    return { action: `resolve_${kind}`, subjectId: id, userIds: [targetId, otherId], note };
  });
}

import type { Concern, ConcernRef } from "@outlend/shared/contracts/moderation/concerns";
import type { Context } from "../../../context";
import { notFound } from "../../../refusal";
import { audit } from "../audit";
import { listCaseThreads } from "../threads/caseThreads";
import { selectConcerns } from "./concernRows";
import { findEvidence } from "./findEvidence";

export async function viewConcern(
  context: Context,
  moderatorId: string,
  { kind, id }: ConcernRef,
): Promise<Concern> {
  const { aboutId, createdAt, ...concern } = await selectConcerns(context, kind)
    .leftJoin("moderators", "moderators.id", "concerns.resolvedBy")
    .select(["aboutId", "details", "concerns.createdAt", "resolvedAt", "resolutionNote"])
    .select("moderators.email as resolvedBy")
    .where("concerns.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound(kind));
  const { about, target, other } = concern;

  // Even one message is part of a private conversation.
  if (about === "message") {
    await audit(context, moderatorId, {
      action: `view_${kind}_message`,
      subjectId: id,
      userIds: [target.id, other.id],
    });
  }
  return {
    ...concern,
    listedAt: createdAt.toISOString(),
    resolvedAt: concern.resolvedAt?.toISOString() ?? null,
    evidence: await findEvidence(context, { id, about, aboutId }),
    threads: await listCaseThreads(context, { kind, id }),
  };
}

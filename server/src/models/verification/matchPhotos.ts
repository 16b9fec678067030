import type { MatchDoubt } from "@outlend/shared/rules/verification";
import type { Context } from "../../context";
import { invalidField, Refusal } from "../../refusal";
import type { FaceComparison } from "../../services/faces/faceMatcher";
import { withTimeLimit } from "../../timeLimit";

export interface Match {
  /** Null when the matcher failed or ran out of time. */
  matchScore: number | null;
  doubt?: MatchDoubt;
}

const RETAKE_ADVICE = {
  no_face: {
    selfie: "We couldn't find a face in your selfie. Hold the phone upright, in good light.",
    idPhoto: "We couldn't find a face on your ID. Move closer, and tilt it away from any glare.",
  },
  several_faces: {
    selfie: "There's more than one face in your selfie. Take one of just you.",
    idPhoto: "There's more than one face in your ID photo. Photograph just the one card.",
  },
};

async function compareInTime(
  { faces, settings, logger }: Context,
  selfie: Buffer,
  idPhoto: Buffer,
): Promise<FaceComparison | null> {
  try {
    return await withTimeLimit(settings.FACE_MATCH_TIMEOUT_MS, faces.compare(selfie, idPhoto));
  } catch (err) {
    logger.error({ err }, "The face matcher gave no answer, so a moderator will decide");
    return null;
  }
}

/** Scores the pair, or refuses it when the student should send it again. */
export async function matchPhotos(
  context: Context,
  selfie: Buffer,
  idPhoto: Buffer,
): Promise<Match> {
  const comparison = await compareInTime(context, selfie, idPhoto);
  if (!comparison) return { matchScore: null };
  if (comparison.outcome === "scored") {
    return { matchScore: comparison.score, doubt: comparison.doubt };
  }
  if (comparison.outcome === "busy") {
    throw new Refusal("unavailable", "Lots of people are verifying. Try again in a minute.");
  }
  throw invalidField(comparison.photo, RETAKE_ADVICE[comparison.outcome][comparison.photo]);
}

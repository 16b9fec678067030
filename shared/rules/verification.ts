export const VERIFIED_SCORE = 0.85;
export const PENDING_SCORE = 0.6;
export const RETRIES_A_DAY = 3;
export const ID_PHOTOS_KEPT_DAYS = 30;

/** Why a close match still goes to a moderator, in words for that moderator. */
export const MATCH_DOUBTS = {
  same_picture: "The selfie and the ID may be the same picture.",
  turned_selfie: "The selfie may be sideways or upside down.",
  unclear_id: "The clearest face on the ID isn't the one that matched.",
};
export type MatchDoubt = keyof typeof MATCH_DOUBTS;

/** There is no score when the matcher failed, and then a moderator decides. */
export function statusForScore(score: number | null): "verified" | "pending" | "failed" {
  if (score === null) return "pending";
  if (score >= VERIFIED_SCORE) return "verified";
  return score >= PENDING_SCORE ? "pending" : "failed";
}

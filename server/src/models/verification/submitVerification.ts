import type { IdentityPhoto, Verification } from "@outlend/shared/contracts/verification";
import { HOUR_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { spendAllowance, type Allowance } from "../auth/allowances";
import { encodePhoto } from "../photos/photoFiles";
import { getVerification } from "./getVerification";
import { matchPhotos } from "./matchPhotos";
import { recordAttempt } from "./recordAttempt";
import { requireMayTry } from "./requireMayTry";

/** Matching is costly, so even the tries that use no retry are limited. */
const SUBMISSIONS: Allowance = {
  name: "verification",
  limit: 12,
  windowMs: HOUR_MS,
  message: "That's a lot of tries. Take a break, and try again in an hour.",
};

export async function submitVerification(
  context: Context,
  userId: string,
  uploads: Record<IdentityPhoto, Buffer>,
): Promise<Verification> {
  // Spares the matcher. Recording checks again, under a lock.
  await requireMayTry(context, userId);
  await spendAllowance(context, SUBMISSIONS, userId);

  const [selfie, idPhoto] = await Promise.all([
    encodePhoto(uploads.selfie, "selfie"),
    encodePhoto(uploads.idPhoto, "idPhoto"),
  ]);
  const match = await matchPhotos(context, selfie.full, idPhoto.full);
  await recordAttempt(context, userId, { selfie, idPhoto }, match);
  return getVerification(context, userId);
}

import { RETRIES_A_DAY } from "@outlend/shared/rules/verification";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";
import { getVerification } from "./getVerification";

export async function requireMayTry(context: Context, userId: string): Promise<void> {
  const { status, retriesLeft } = await getVerification(context, userId);
  if (status === "verified") throw new Refusal("conflict", "You're already verified.");
  if (status === "pending") {
    throw new Refusal("conflict", "A moderator is checking your photos. We'll let you know.");
  }
  if (retriesLeft === 0) {
    throw new Refusal(
      "too_many_requests",
      `You can retry ${RETRIES_A_DAY} times in 24 hours. Try again tomorrow.`,
    );
  }
}

import type { Queues } from "@outlend/shared/contracts/moderation/overview";
import type { Context } from "../../../context";
import { disputeQueue } from "../bookings/listBookingFiles";
import { suggestionQueue } from "../campuses/campusFiles";
import { concernList } from "../concerns/listConcerns";
import { measureQueue } from "../lists";
import { verificationQueue } from "../verifications/verificationQueue";

export async function measureQueues(context: Context): Promise<Queues> {
  return {
    verifications: await measureQueue(context, verificationQueue(context, "pending")),
    failedVerifications: await measureQueue(context, verificationQueue(context, "failed")),
    reports: await measureQueue(context, concernList(context, "report", { status: "open" })),
    flags: await measureQueue(context, concernList(context, "flag", { status: "open" })),
    disputes: await measureQueue(context, disputeQueue(context)),
    campuses: await measureQueue(context, suggestionQueue(context)),
  };
}

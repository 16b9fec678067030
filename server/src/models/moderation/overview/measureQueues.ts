import type { Queues } from "@outlend/shared/contracts/moderation/overview";
import type { Context } from "../../../context";
import { disputeQueue } from "../bookings/listBookingFiles";
import { suggestionQueue } from "../campuses/campusFiles";
import { concernList } from "../concerns/listConcerns";
import { measureQueue } from "../lists";
import { verificationQueue } from "../verifications/verificationQueue";

export async function measureQueues(context: Context): Promise<Queues> {
  const [verifications, failedVerifications, reports, flags, disputes, campuses] =
    await Promise.all([
      measureQueue(context, verificationQueue(context, "pending")),
      measureQueue(context, verificationQueue(context, "failed")),
      measureQueue(context, concernList(context, "report", { status: "open" })),
      measureQueue(context, concernList(context, "flag", { status: "open" })),
      measureQueue(context, disputeQueue(context)),
      measureQueue(context, suggestionQueue(context)),
    ]);
  return { verifications, failedVerifications, reports, flags, disputes, campuses };
}

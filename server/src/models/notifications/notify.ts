import type { NotificationTopic } from "@outlend/shared/contracts/notifications";
import type { Context } from "../../context";
import { enqueue } from "../../jobs/queue";
import { sendMailJob, sendPushJob } from "./jobs";

export interface Notice {
  topic: NotificationTopic;
  title: string;
  body: string;
  /** The app screen that it opens, such as `/booking/<id>`. */
  link: string;
  /** For what nobody should miss with the app closed. */
  alsoByEmail?: boolean;
}

/** Puts a notice in a user's inbox and pushes it. Call it in the transaction of its cause. */
export async function notify(context: Context, userId: string, notice: Notice): Promise<void> {
  const { db, clock } = context;
  const { topic, title, body, link } = notice;
  const user = await db
    .selectFrom("users")
    .select(["email", "mutedTopics"])
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  if (!user) return;

  const { id } = await db
    .insertInto("notifications")
    .values({ userId, topic, title, body, link, createdAt: clock.now() })
    .returning("id")
    .executeTakeFirstOrThrow();

  if (!user.mutedTopics.includes(topic)) {
    await enqueue(context, sendPushJob, { userId, title, body, data: { id, topic, link } });
  }
  if (notice.alsoByEmail) {
    const text = `${body}\n\nOpen Outlend for the details.`;
    await enqueue(context, sendMailJob, { to: user.email, subject: title, text });
  }
}

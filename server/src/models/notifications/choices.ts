import {
  notificationChoicesSchema,
  type NotificationChoices,
} from "@outlend/shared/contracts/notifications";
import type { Context } from "../../context";

export async function getChoices({ db }: Context, userId: string): Promise<NotificationChoices> {
  const user = await db
    .selectFrom("users")
    .select("mutedTopics")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  return notificationChoicesSchema.parse(user);
}

export async function setChoices(
  { db }: Context,
  userId: string,
  choices: NotificationChoices,
): Promise<NotificationChoices> {
  const mutedTopics = [...new Set(choices.mutedTopics)];
  await db.updateTable("users").set({ mutedTopics }).where("id", "=", userId).execute();
  return { mutedTopics };
}

import { sql } from "kysely";
import type { Context } from "../../context";
import { listedFor, unreadCount } from "./participantSql";

export function countUnreadMessages({ db }: Context, userId: string): Promise<{ count: number }> {
  return db
    .selectFrom("conversations")
    .select(sql<number>`coalesce(sum(${unreadCount(userId)}), 0)`.as("count"))
    .where(listedFor(userId))
    .executeTakeFirstOrThrow();
}

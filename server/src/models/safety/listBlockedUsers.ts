import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import type { BlockedUser } from "@outlend/shared/contracts/safety";
import type { Context } from "../../context";
import { readCursor, timeAndId, toPage } from "../../db/paging";
import { publicUserJson, toPublicUser } from "../accounts/publicUser";

export async function listBlockedUsers(
  { db }: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedUser>> {
  const after = readCursor(cursor, timeAndId);
  let query = db
    .selectFrom("blockedUsers")
    .select((eb) => ["createdAt", publicUserJson(eb.ref("blockedUsers.blockedId")).as("user")])
    .where("blockerId", "=", userId)
    .orderBy("createdAt", "desc")
    .orderBy("blockedId", "desc")
    .limit(limit + 1);
  if (after)
    query = query.where((eb) => eb(eb.refTuple("createdAt", "blockedId"), "<", eb.tuple(...after)));

  return toPage(
    await query.execute(),
    limit,
    ({ createdAt, user }) => [createdAt, user.id],
    ({ createdAt, user }) => ({ ...toPublicUser(user), blockedAt: createdAt.toISOString() }),
  );
}

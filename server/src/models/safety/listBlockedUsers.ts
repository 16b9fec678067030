import type { Page, PageQuery } from "@outlend/shared/contracts/common";
import type { BlockedUser } from "@outlend/shared/contracts/safety";
import type { Context } from "../../context";
import { readNewestFirst, toPage } from "../../db/paging";
import { publicUserJson, toPublicUser } from "../accounts/publicUser";

export async function listBlockedUsers(
  { db }: Context,
  userId: string,
  page: PageQuery,
): Promise<Page<BlockedUser>> {
  const blocked = db
    .selectFrom("blockedUsers")
    .select((eb) => ["createdAt", publicUserJson(eb.ref("blockedUsers.blockedId")).as("user")])
    .where("blockerId", "=", userId);

  return toPage(
    await readNewestFirst(blocked, ["createdAt", "blockedId"], page),
    page.limit,
    ({ createdAt, user }) => [createdAt, user.id],
    ({ createdAt, user }) => ({ ...toPublicUser(user), blockedAt: createdAt.toISOString() }),
  );
}

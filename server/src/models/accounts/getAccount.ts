import type { Account } from "@outlend/shared/contracts/users";
import { isUnder18 } from "@outlend/shared/rules/people";
import type { Context } from "../../context";
import { campusJson } from "../campuses/campusColumns";

export async function getAccount({ db, clock }: Context, userId: string): Promise<Account> {
  const { passwordHash, createdAt, ...user } = await db
    .selectFrom("users")
    .select(["id", "email", "displayName", "dob", "campusId", "verification", "suspended"])
    .select(["payoutAccountId", "ratingAvg", "ratingCount", "passwordHash", "createdAt"])
    .select((eb) => campusJson(eb.ref("users.campusId")).as("campus"))
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();

  return {
    ...user,
    under18: isUnder18(user.dob, clock.now()),
    hasPassword: passwordHash !== null,
    createdAt: createdAt.toISOString(),
  };
}

import type { Campus, CampusSuggestion } from "@outlend/shared/contracts/campuses";
import { DAY_MS, HOUR_MS } from "@outlend/shared/rules/dates";
import type { Context } from "../../context";
import { invalidField } from "../../refusal";
import { spendAllowance, type Allowance } from "../auth/allowances";
import { refuseContactDetails } from "../safety/refuseContactDetails";
import { CAMPUS_COLUMNS } from "./campusColumns";
import { findByKey } from "./campusKeys";

/** During sign-up there is no account yet, only an address. */
export type Suggester = { userId: string } | { address: string };

const BY_ACCOUNT: Allowance = {
  name: "campus-suggestions",
  limit: 5,
  windowMs: DAY_MS,
  message: "That's all the campuses you can suggest today. Try again tomorrow.",
};

/** Loose, because a whole class may sign up at once from one school's address. */
const BY_ADDRESS: Allowance = {
  name: "campus-suggestions-by-address",
  limit: 60,
  windowMs: HOUR_MS,
  message: "Lots of campuses were just suggested from here. Sign up first, then add yours.",
};

/**
 * Gives a pending campus that its suggester can use at once. Suggesting one that is already listed
 * or pending gives that one, so classmates end up together.
 */
export async function suggestCampus(
  context: Context,
  suggester: Suggester,
  { name, kind, locality, nearestCampusId }: CampusSuggestion,
): Promise<Campus> {
  const { db, clock } = context;
  refuseContactDetails(context, { name, locality });
  if ("userId" in suggester) await spendAllowance(context, BY_ACCOUNT, suggester.userId);
  else await spendAllowance(context, BY_ADDRESS, suggester.address);

  const lent = await db
    .selectFrom("campuses")
    .select(["region", "lat", "lng", "timeZone"])
    .where("id", "=", nearestCampusId)
    .where("status", "=", "approved")
    .executeTakeFirstOrThrow(() =>
      invalidField("nearestCampusId", "Choose a campus from the list."),
    );

  const [existing] = await findByKey(db, { name, locality, region: lent.region });
  if (existing) return existing;

  return db
    .insertInto("campuses")
    .values({
      ...lent,
      name,
      shortName: name,
      kind,
      locality,
      status: "pending",
      nearestCampusId,
      suggestedBy: "userId" in suggester ? suggester.userId : null,
      createdAt: clock.now(),
    })
    .returning(CAMPUS_COLUMNS)
    .executeTakeFirstOrThrow();
}

import type { earningsEndpoints } from "@outlend/shared/contracts/earnings";
import { claimEarnings } from "../models/earnings/earningsClaims";
import { settleWithFriend } from "../models/earnings/friendStatements";
import { getEarnings } from "../models/earnings/getEarnings";
import { listEarnings } from "../models/earnings/listEarnings";
import { setPayoutAccount } from "../models/earnings/setPayoutAccount";
import type { Controller, Controllers } from "./controller";

export const earningsControllers: Controllers<Omit<typeof earningsEndpoints, "claim">> = {
  get: (context, { caller }) => getEarnings(context, caller.id),
  list: (context, { caller, query }) => listEarnings(context, caller.id, query),
  settleFriend: (context, { caller, params, body }) =>
    settleWithFriend(context, caller.id, params.id, body.owedMinor),
  setPayoutAccount: (context, { caller, body }) => setPayoutAccount(context, caller.id, body),
};

export const claimController: Controller<typeof earningsEndpoints.claim, null> = (
  context,
  { body },
) => claimEarnings(context, body);

import type { earningsEndpoints } from "@outlend/shared/contracts/earnings";
import { limitSignIns } from "../middlewares/limitSignIns";
import { requestClaimCode } from "../models/earnings/claimCodes";
import { claimEarnings } from "../models/earnings/claimEarnings";
import { settleWithFriend } from "../models/earnings/friendStatements";
import { getEarnings } from "../models/earnings/getEarnings";
import { listEarnings } from "../models/earnings/listEarnings";
import { setPayoutAccount } from "../models/earnings/setPayoutAccount";
import type { Controllers } from "./controller";

type SignedOut = "claim" | "requestClaimCode";

export const earningsControllers: Controllers<Omit<typeof earningsEndpoints, SignedOut>> = {
  get: (context, { caller }) => getEarnings(context, caller.id),
  list: (context, { caller, query }) => listEarnings(context, caller.id, query),
  settleFriend: (context, { caller, params, body }) =>
    settleWithFriend(context, caller.id, params.id, body.owedMinor),
  setPayoutAccount: (context, { caller, body }) => setPayoutAccount(context, caller.id, body),
};

export const claimControllers: Controllers<Pick<typeof earningsEndpoints, SignedOut>, null> = {
  claim: (context, { body }) => claimEarnings(context, body),
  async requestClaimCode(context, { body, request }) {
    await limitSignIns(context, request);
    await requestClaimCode(context, body.email);
  },
};

import type { accountEndpoints } from "@outlend/shared/contracts/users";
import { getAccount } from "../models/accounts/getAccount";
import type { Controllers } from "./controller";

export const accountControllers: Controllers<typeof accountEndpoints> = {
  get: (context, { caller }) => getAccount(context, caller.id),
};

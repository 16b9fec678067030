import type { verificationEndpoints } from "@outlend/shared/contracts/verification";
import { getVerification } from "../models/verification/getVerification";
import { submitVerification } from "../models/verification/submitVerification";
import type { Controllers } from "./controller";

export const verificationControllers: Controllers<typeof verificationEndpoints> = {
  get: (context, { caller }) => getVerification(context, caller.id),
  submit: (context, { caller, files }) => submitVerification(context, caller.id, files),
};

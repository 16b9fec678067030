import { HOUR_MS } from "@outlend/shared/rules/dates";
import type { Request } from "express";
import type { Context } from "../context";
import { spendAllowance } from "../models/auth/allowances";
import { callerAddress } from "./callerAddress";

/** Counts a try at any way in. The limit is loose, because a whole campus shares one address. */
export function limitSignIns(context: Context, request: Request): Promise<void> {
  const allowance = {
    name: "sign-in-address",
    limit: context.settings.SIGN_INS_PER_HOUR_BY_ADDRESS,
    windowMs: HOUR_MS,
    message: "There have been too many sign-ins from this network. Try mobile data, or wait a bit.",
  };
  return spendAllowance(context, allowance, callerAddress(request));
}

import type { staffEndpoints } from "@outlend/shared/contracts/moderation/staff";
import { callerAddress } from "../middlewares/callerAddress";
import { STAFF_COOKIE, staffCookieOptions } from "../middlewares/staffGuard";
import { listModerators } from "../models/moderation/staff/moderators";
import {
  changeStaffPassword,
  signInModerator,
  signOutModerator,
  STAFF_SIGN_IN_MS,
  type SignedInModerator,
} from "../models/moderation/staff/staffSignIns";
import type { Controller, Controllers } from "./controller";

type Endpoints = typeof staffEndpoints;

export const signInStaff: Controller<Endpoints["signIn"], null> = async (context, call) => {
  const { body, request, response } = call;
  const address = callerAddress(request);
  const { moderator, token } = await signInModerator(context, body, address);
  response.cookie(STAFF_COOKIE, token, {
    ...staffCookieOptions(request),
    maxAge: STAFF_SIGN_IN_MS,
  });
  return moderator;
};

export const staffControllers: Controllers<Omit<Endpoints, "signIn">, SignedInModerator> = {
  async signOut(context, { caller, request, response }) {
    await signOutModerator(context, caller);
    response.clearCookie(STAFF_COOKIE, staffCookieOptions(request));
  },
  me: async (_context, { caller }) => ({ id: caller.id, email: caller.email }),
  changePassword: (context, { caller, body }) => changeStaffPassword(context, caller, body),
  list: async (context) => ({ results: await listModerators(context) }),
};

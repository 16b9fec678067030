import type { authEndpoints } from "@outlend/shared/contracts/auth";
import { signedInEvenIfSuspended } from "../middlewares/guards";
import { limitSignIns } from "../middlewares/limitSignIns";
import { logIn } from "../models/auth/logIn";
import { rotateSignIn } from "../models/auth/rotateSignIn";
import { endCurrentSignIn, endSignIn } from "../models/auth/signIns";
import { signUp } from "../models/auth/signUp";
import type { Controllers } from "./controller";

export const authControllers: Controllers<typeof authEndpoints, null> = {
  async signUp(context, { body, request }) {
    await limitSignIns(context, request);
    return signUp(context, body);
  },
  async logIn(context, { body, request }) {
    await limitSignIns(context, request);
    return logIn(context, body);
  },
  refresh: (context, { body }) => rotateSignIn(context, body),
  async logOut(context, { body, request }) {
    if (body.refreshToken) return endSignIn(context, body.refreshToken);
    return endCurrentSignIn(context, await signedInEvenIfSuspended(context, request));
  },
};

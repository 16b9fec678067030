import type { authEndpoints } from "@outlend/shared/contracts/auth";
import { logIn } from "../models/auth/logIn";
import { endSignIn, rotateSignIn } from "../models/auth/signIns";
import { signUp } from "../models/auth/signUp";
import type { Controllers } from "./controller";

export const authControllers: Controllers<typeof authEndpoints, null> = {
  signUp: (context, { body }) => signUp(context, body),
  logIn: (context, { body }) => logIn(context, body),
  refresh: (context, { body }) => rotateSignIn(context, body.refreshToken),
  logOut: (context, { body }) => endSignIn(context, body.refreshToken),
};

import type { socialEndpoints } from "@outlend/shared/contracts/socialSignIn";
import { limitSignIns } from "../middlewares/limitSignIns";
import { issueNonce } from "../models/auth/nonces";
import { socialLogIn } from "../models/auth/socialLogIn";
import { socialSignUp } from "../models/auth/socialSignUp";
import type { Controllers } from "./controller";

export const socialControllers: Controllers<typeof socialEndpoints, null> = {
  providers: async ({ settings }) => ({ results: settings.OIDC_PROVIDERS, nextCursor: null }),
  async nonce(context, { request }) {
    await limitSignIns(context, request);
    return { nonce: await issueNonce(context) };
  },
  logIn: (context, { body }) => socialLogIn(context, body),
  signUp: (context, { body }) => socialSignUp(context, body),
};

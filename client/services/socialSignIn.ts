import type { Provider, SocialLogin } from "@outlend/shared/contracts/socialSignIn";

export interface Identity extends SocialLogin {
  /** Apple gives the name beside its token, and only the first time. */
  name?: string;
}

export interface SocialSignIn {
  supports(provider: Provider): boolean;
  /** Has the student sign in with the issuer. Null when they back out. */
  prompt(provider: Provider, nonce: string): Promise<Identity | null>;
}

export const REDIRECT_PATH = "/oauthredirect";
/** Where an issuer sends the student back to. The operator registers it with each one. */
export const REDIRECT_URI = `app.outlend:${REDIRECT_PATH}`;

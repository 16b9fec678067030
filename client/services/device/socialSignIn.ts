import { APPLE_ISSUER } from "@outlend/shared/contracts/socialSignIn";
import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";
import { REDIRECT_URI, type Identity, type SocialSignIn } from "../socialSignIn";
import { promptInBrowser } from "./promptInBrowser";

async function promptWithApple(nonce: string): Promise<Identity | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode) throw new Error("Apple sent no token or no code");
    const name = [fullName?.givenName, fullName?.familyName].join(" ").trim();
    return { idToken: identityToken, authorizationCode, name };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

export const deviceSocialSignIn: SocialSignIn = {
  supports({ issuer, platform }) {
    if (issuer === APPLE_ISSUER) return Platform.OS === "ios";
    return platform === undefined || platform === Platform.OS;
  },
  prompt: (provider, nonce) =>
    provider.issuer === APPLE_ISSUER
      ? promptWithApple(nonce)
      : promptInBrowser(provider, nonce, REDIRECT_URI),
};

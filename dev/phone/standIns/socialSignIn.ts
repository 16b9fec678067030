import { maybeCompleteAuthSession } from "expo-web-browser";
import { promptInBrowser } from "@/services/device/promptInBrowser";
import type { SocialSignIn } from "@/services/socialSignIn";

// The issuer sends its pop-up back to the preview, which hands the answer to the page that opened it.
maybeCompleteAuthSession();

export const browserSocialSignIn: SocialSignIn = {
  supports: (provider) => provider.platform === undefined,
  prompt: (provider, nonce) => promptInBrowser(provider, nonce, `${location.origin}/welcome`),
};

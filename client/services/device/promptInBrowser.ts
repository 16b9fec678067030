import type { Provider } from "@outlend/shared/contracts/socialSignIn";
import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync } from "expo-auth-session";
import type { Identity } from "../socialSignIn";

/** The authorisation code flow with PKCE, on the issuer's own page. */
export async function promptInBrowser(
  { issuer, clientId }: Provider,
  nonce: string,
  redirectUri: string,
): Promise<Identity | null> {
  const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, ""));
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ["openid", "email", "profile"],
    usePKCE: true,
    extraParams: { nonce },
  });

  const result = await request.promptAsync(discovery);
  if (result.type === "error" && result.params.error !== "access_denied") throw result.error;
  if (result.type !== "success") return null;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code ?? "",
      extraParams: { code_verifier: request.codeVerifier ?? "" },
    },
    discovery,
  );
  if (!idToken) throw new Error("The issuer sent no ID token");
  return { idToken };
}

import { createLocalIssuer } from "@outlend/server/test/fakes/localIssuer";
import type { Provider } from "@outlend/shared/contracts/socialSignIn";
import { IncomingMessage, type RequestListener } from "node:http";

const PATH = "/issuer";
const STUDENT = { sub: "riley", name: "Riley Chen", email: "riley@uni.example" };

interface DevIssuer {
  provider: Provider;
  /** Shares the API's port. The issuer is an Express 4 app, which Express 5 can't mount. */
  inFrontOf(api: RequestListener): RequestListener;
}

/** A social sign-in that always answers with the same student. */
export async function devIssuer(port: number): Promise<DevIssuer> {
  const { issuer, service } = await createLocalIssuer();
  issuer.url = `http://localhost:${port}${PATH}`;
  service.on("beforeTokenSigning", (token: { payload: object }) => {
    Object.assign(token.payload, STUDENT);
  });

  return {
    provider: { name: "your uni login", issuer: issuer.url, clientId: "outlend" },
    inFrontOf: (api) => (request, response) => {
      if (!request.url?.startsWith(`${PATH}/`)) return api(request, response);
      request.url = request.url.slice(PATH.length);
      // Requests are made with Express 5's `query` getter, which stops Express 4 from parsing one.
      Object.setPrototypeOf(request, IncomingMessage.prototype);
      service.requestHandler(request, response);
    },
  };
}

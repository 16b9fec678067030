import { listen } from "@outlend/server/src/listen";
import { serverForEachTest } from "@outlend/server/test/support/testServer";
import { devIssuer } from "../standIns/issuer";

const server = serverForEachTest();

test("the issuer on the API's port sends a student back with a code", async () => {
  const issuer = await devIssuer(server.settings.PORT);
  const { port, stop } = await listen(server, issuer.inFrontOf);
  const query = "response_type=code&redirect_uri=app.outlend:/oauthredirect";

  const { headers } = await fetch(`http://127.0.0.1:${port}/issuer/authorize?${query}`, {
    redirect: "manual",
  }).finally(stop);

  expect(headers.get("location")).toMatch(/^app\.outlend:\/oauthredirect\?code=/);
});

import { DAY_MS } from "@outlend/shared/rules/dates";
import { FakeGateway } from "../fakes/fakeGateway";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const money = { amountMinor: 1000, currency: "AUD" };

async function aCaptureRequest() {
  const { id } = await server.payments.authorise({ key: "hold", cardToken: "card_1", ...money });
  return { key: "capture", holdId: id, ...money };
}

test("a hold lapses after seven days", async () => {
  const request = await aCaptureRequest();

  server.clock.advance(7 * DAY_MS);

  expect(await server.payments.capture(request)).toEqual({ approved: false });
});

test("another process's fake knows the same holds", async () => {
  const another = new FakeGateway(server.settings.DATABASE_URL, server.clock);

  const answer = await another.capture(await aCaptureRequest());
  await another.close();

  expect(answer.approved).toBe(true);
});

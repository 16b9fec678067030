import { loadPaymentGateway } from "../../src/services/payments/loadPaymentGateway";
import { aLister, anItem } from "../builders/items";
import { aStudent } from "../builders/students";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest, startServer } from "../support/testServer";

const server = serverForEachTest();

test("with no adapter, checkout answers 503 and says why", async () => {
  const item = await anItem(server, await aLister(server));
  const bare = await startServer(server.environment, {
    payments: await loadPaymentGateway(undefined),
  });

  const { status, body } = await bookingCalls(bare).checkOut(await aStudent(server), item);
  await bare.stop();

  expect(status).toBe(503);
  expect(body.error.message).toMatch(/Payments aren't set up/);
});

test("an adapter that can't be loaded names the setting", async () => {
  await expect(loadPaymentGateway("./no-such-adapter.js")).rejects.toThrow(/^PAYMENT_ADAPTER/);
});

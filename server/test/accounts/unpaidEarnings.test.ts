import { HOUR_MS } from "@outlend/shared/rules/dates";
import { deleteAccount } from "../../src/models/accounts/deleteAccount";
import { aBooking } from "../builders/bookings";
import { BANK_ACCOUNT } from "../builders/earnings";
import { aLister } from "../builders/items";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { passTime } = bookingCalls(server);

const claim = (code) => server.visitor.post("/earnings-claims").send({ code, ...BANK_ACCOUNT });
const paidOut = async () => (await server.payments.totals()).paidOutMinor;

/** Deletes a lister who has earned 20.25 and has no payout account. Gives their emailed code. */
async function deleteUnpaidLister(state = "completed") {
  const { lister } = await aBooking(server, { state });
  await deleteAccount(server, lister.id);
  await passTime();
  const { text } = server.mail.sent.find(
    ({ to, subject }) => to === lister.email && /owes/.test(subject),
  );
  return text.split("\n\n")[1];
}

test("earnings that were waiting for a payout account can be claimed after deletion", async () => {
  const code = await deleteUnpaidLister();

  await claim(` ${code}\n`).expect(200, { pendingMinor: 2025, currency: "AUD" });
  await passTime();

  expect(await paidOut()).toBe(2025);
});

test("a claim on a returned booking is paid once that booking completes", async () => {
  await claim(await deleteUnpaidLister("returned")).expect(200);

  await passTime(48 * HOUR_MS);

  expect(await paidOut()).toBe(2025);
});

test("a claim that the bank refuses can be made again", async () => {
  const code = await deleteUnpaidLister();
  await server.payments.misbehave("payOut", "refuse", 1);
  await claim(code);
  await passTime();

  await claim(code).expect(200);
  await passTime();

  expect(await paidOut()).toBe(2025);
});

test("a code that has been paid pays nothing more", async () => {
  const code = await deleteUnpaidLister();
  await claim(code);
  await passTime();

  await claim(code).expect(409);
});

test("a wrong code is refused", async () => {
  await deleteUnpaidLister();

  const { body } = await claim("not the code").expect(400);

  expect(body.error.fields.code).toMatch(/isn't the code/);
});

test("a payout account added just before deletion is still paid", async () => {
  const { lister } = await aBooking(server, { state: "completed" });
  await server.as(lister).put("/me/payout-account").send(BANK_ACCOUNT).expect(200);

  await deleteAccount(server, lister.id);
  await passTime();

  expect(await paidOut()).toBe(2025);
});

test("someone who is owed nothing is sent no code", async () => {
  const lister = await aLister(server);

  await deleteAccount(server, lister.id);
  await passTime();

  expect(server.mail.sent).toEqual([]);
});

import { earningSchema, earningsSchema } from "@outlend/shared/contracts/earnings";
import { MINUTE_MS } from "@outlend/shared/rules/dates";
import { aBooking } from "../builders/bookings";
import { BANK_ACCOUNT } from "../builders/earnings";
import { aLister } from "../builders/items";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { act, passTime, pushesTo } = bookingCalls(server);
let lister;

const earnings = async () =>
  earningsSchema.parse((await server.as(lister).get("/me/earnings")).body);
const addAccount = (fields = {}) =>
  server
    .as(lister)
    .put("/me/payout-account")
    .send({ ...BANK_ACCOUNT, ...fields });

async function completeARental() {
  await aBooking(server, { state: "completed", lister });
  await passTime();
}

beforeEach(async () => {
  lister = await aLister(server);
});

test("a request earns nothing", async () => {
  await aBooking(server, { lister });

  expect(await earnings()).toMatchObject({ pendingMinor: 0, paidMinor: 0, commissionMinor: 0 });
});

test("a rental under way is pending, even with a payout account", async () => {
  await addAccount();
  await aBooking(server, { state: "returned", lister });
  await passTime();

  expect(await earnings()).toMatchObject({
    pendingMinor: 2025,
    readyMinor: 0,
    commissionMinor: 225,
  });
});

test("earnings are paid on completion", async () => {
  await addAccount();

  await completeARental();

  expect(await earnings()).toMatchObject({ pendingMinor: 0, paidMinor: 2025 });
});

test("without a payout account, earnings wait", async () => {
  await completeARental();

  expect(await earnings()).toMatchObject({ readyMinor: 2025, paidMinor: 0, payoutAccount: null });
});

test("adding a payout account pays what was waiting", async () => {
  await completeARental();

  await addAccount();
  await passTime();

  expect((await server.payments.totals()).paidOutMinor).toBe(2025);
});

test("a late cancellation pays the lister their part of the half", async () => {
  await addAccount();
  const booking = await aBooking(server, { state: "accepted", lister, startDate: "2035-06-02" });

  await act(booking, "borrower", "cancel");
  await passTime();

  expect(await earnings()).toMatchObject({ paidMinor: 1012, commissionMinor: 113 });
});

test("a payout whose answer was lost is paid once", async () => {
  await addAccount();
  await server.payments.misbehave("payOut", "workThenFail", 1);
  await completeARental();

  await passTime(MINUTE_MS);

  expect((await server.payments.totals()).paidOutMinor).toBe(2025);
  expect((await earnings()).paidMinor).toBe(2025);
});

test("a refused payout keeps the earnings, and asks for another account", async () => {
  await addAccount();
  await server.payments.misbehave("payOut", "refuse");

  await completeARental();

  expect(await earnings()).toMatchObject({ readyMinor: 2025, payoutAccount: null });
  expect(pushesTo(lister)).toContain("Your bank refused a payout");
});

test("bank details typed with dashes and spaces are taken", async () => {
  await addAccount({ bankCode: "062-000", accountNumber: "1234 5678" }).expect({ last4: "5678" });
});

test("a short BSB is refused beside its field", async () => {
  const { body } = await addAccount({ bankCode: "062" });

  expect(body.error.fields.bankCode).toMatch(/six digits/);
});

test("each booking's earnings are listed, newest first, across pages", async () => {
  await completeARental();
  await aBooking(server, { state: "accepted", lister });
  const list = (cursor?) =>
    server.as(lister).get("/me/earnings/bookings").query({ limit: 1, cursor });

  const { body: first } = await list();
  const { body: second } = await list(first.nextCursor);

  const lines = earningSchema
    .strict()
    .array()
    .parse([...first.results, ...second.results]);
  expect(lines.map(({ status }) => status)).toEqual(["pending", "ready"]);
});

import { randomUUID } from "node:crypto";
import { loadPaymentGateway } from "../../src/services/payments/loadPaymentGateway";
import { GOOD_CARD, REFUSED_CARD } from "../builders/bookings";
import { BANK_ACCOUNT } from "../builders/earnings";
import { serverForEachTest } from "../support/testServer";

// What any adapter must do. It runs on the fake, or on the adapter that CONTRACT_ADAPTER names,
// whose `sandbox` property may give its vendor's own test numbers.
const server = serverForEachTest();
let adapter, gateway, sandbox;

beforeAll(async () => {
  if (process.env.CONTRACT_ADAPTER) {
    adapter = await loadPaymentGateway(process.env.CONTRACT_ADAPTER);
  }
});
beforeEach(() => {
  gateway = adapter ?? server.payments;
  sandbox = {
    currency: "AUD",
    goodCard: GOOD_CARD,
    refusedCard: REFUSED_CARD,
    bankAccount: BANK_ACCOUNT,
    ...gateway.sandbox,
  };
});
afterAll(() => adapter?.close?.());

const money = (amountMinor) => ({ key: randomUUID(), amountMinor, currency: sandbox.currency });
const capture = async ({ holdId }, amount) =>
  (await gateway.capture({ ...money(amount), holdId })).approved;
const refund = async ({ holdId }, amount) =>
  (await gateway.refund({ ...money(amount), holdId })).approved;
const voidHold = ({ holdId }) => gateway.void({ key: randomUUID(), holdId });

async function aHold(amountMinor = 1000) {
  const { id: cardToken } = await gateway.saveCard(sandbox.goodCard);
  const { id: holdId } = await gateway.authorise({ ...money(amountMinor), cardToken });
  return { cardToken, holdId };
}

async function aCapturedHold() {
  const hold = await aHold(1000);
  await capture(hold, 1000);
  return hold;
}

async function anAccount() {
  return { accountId: (await gateway.saveBankAccount(sandbox.bankAccount)).id };
}

test("a card's token doesn't contain its number", async () => {
  const { id } = await gateway.saveCard(sandbox.goodCard);

  expect(id).not.toContain(sandbox.goodCard.number);
});

test("a refused card is an answer, not an error", async () => {
  const saved = await gateway.saveCard(sandbox.refusedCard);

  const answer = saved.approved
    ? await gateway.authorise({ ...money(1000), cardToken: saved.id })
    : saved;

  expect(answer).toEqual({ approved: false });
});

test.each([
  ["authorise", aHold],
  ["renew", aHold],
  ["capture", aHold],
  ["refund", aCapturedHold],
  ["payOut", anAccount],
])("%s gives a repeated key its first answer", async (operation, prepare) => {
  const request = { ...money(400), ...(await prepare()) };

  const first = await gateway[operation](request);

  expect(first).toEqual({ approved: true, id: expect.any(String) });
  expect(await gateway[operation](request)).toEqual(first);
});

test("two captures at once with one key are never answered with a refusal", async () => {
  const request = { ...money(1000), ...(await aHold()) };

  const results = await Promise.allSettled([gateway.capture(request), gateway.capture(request)]);

  expect(results.map(({ value }) => value?.approved)).not.toContain(false);
});

test("a hold is captured once", async () => {
  const hold = await aHold(1000);

  expect([await capture(hold, 400), await capture(hold, 400)]).toEqual([true, false]);
});

test("no more than was held can be captured", async () => {
  expect(await capture(await aHold(1000), 1001)).toBe(false);
});

test("a voided hold can't be captured", async () => {
  const hold = await aHold();

  await voidHold(hold);

  expect(await capture(hold, 1000)).toBe(false);
});

test("voiding twice is no error", async () => {
  const hold = await aHold();
  await voidHold(hold);

  await expect(voidHold(hold)).resolves.toBeUndefined();
});

test("voiding a captured hold gives nothing back", async () => {
  const hold = await aCapturedHold();

  await voidHold(hold);

  expect(await refund(hold, 1000)).toBe(true);
});

test("no more than was captured can be refunded", async () => {
  const hold = await aCapturedHold();

  expect([await refund(hold, 600), await refund(hold, 600)]).toEqual([true, false]);
});

test("a renewed hold outlives the one before it", async () => {
  const old = await aHold(1000);

  const { id: holdId } = await gateway.renew({ ...money(1000), ...old });
  await voidHold(old);

  expect(await capture({ holdId }, 1000)).toBe(true);
});

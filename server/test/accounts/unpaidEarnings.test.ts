import { HOUR_MS } from "@outlend/shared/rules/dates";
import { deleteAccount } from "../../src/models/accounts/deleteAccount";
import { aBooking } from "../builders/bookings";
import { BANK_ACCOUNT } from "../builders/earnings";
import { aLister } from "../builders/items";
import { bookingCalls } from "../support/bookingCalls";
import { runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest({ SIGN_INS_PER_HOUR_BY_ADDRESS: "10" });
const { passTime, rowsOf } = bookingCalls(server);

const claim = (code) => server.visitor.post("/earnings-claims").send({ code, ...BANK_ACCOUNT });
const paidOut = async () => (await server.payments.totals()).paidOutMinor;

const EMAIL = "zoe@example.com";

const askForCode = (email) => server.visitor.post("/earnings-claims/codes").send({ email });

async function emailedCodes() {
  await passTime();
  const mails = server.mail.sent.filter(({ to, subject }) => to === EMAIL && /owes/.test(subject));
  return mails.map(({ text }) => text.split("\n\n")[1]);
}

/** Deletes a lister who has earned 20.25 and has no payout account. Gives their emailed code. */
async function deleteUnpaidLister(state = "completed") {
  const lister = await aLister(server, { email: EMAIL });
  await aBooking(server, { lister, state });
  await deleteAccount(server, lister.id);
  return (await emailedCodes())[0];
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

test("an account given while a payout was being refused is paid instead", async () => {
  const code = await deleteUnpaidLister();
  jest.spyOn(server.payments, "payOut").mockImplementationOnce(async () => {
    await claim(code);
    return { approved: false };
  });

  await claim(code);
  await passTime();

  expect(await paidOut()).toBe(2025);
});

describe("asking for another code", () => {
  test("gives one that claims the earnings, however long they have waited", async () => {
    await deleteUnpaidLister();
    await runScheduledTask(server, "forget_paid_claimants");

    await askForCode(EMAIL).expect(204);

    await claim((await emailedCodes())[1]).expect(200);
  });

  test("leaves the first one working", async () => {
    const first = await deleteUnpaidLister();

    await askForCode(EMAIL);

    await claim(first).expect(200);
  });

  test("looks the same for an address that is owed nothing, and sends nothing", async () => {
    await deleteUnpaidLister();

    await askForCode("mia@example.com").expect(204);
    await passTime();

    expect(server.mail.sent.map(({ to }) => to)).not.toContain("mia@example.com");
  });

  test("looks for no claim before answering, so that its timing gives nothing away", async () => {
    const statements = await server.statementsDuring(() => askForCode(EMAIL).expect(204));

    expect(statements.join()).not.toContain("earnings_claims");
  });

  test("counts towards the network's limit, whatever the email", async () => {
    for (let asked = 0; asked < 10; asked++) await askForCode(`${asked}@example.com`).expect(204);

    await askForCode(EMAIL).expect(429);
  });

  test("is refused the sixth time in an hour", async () => {
    for (let asked = 0; asked < 5; asked++) await askForCode(EMAIL).expect(204);

    await askForCode(EMAIL).expect(429);
  });
});

test("nothing of the email is kept once the earnings are paid", async () => {
  await claim(await deleteUnpaidLister());
  await passTime();

  await runScheduledTask(server, "forget_paid_claimants");

  expect(await rowsOf("earningsClaims")).toMatchObject([{ emailHash: null }]);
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

import { DAY_MS, later } from "@outlend/shared/rules/dates";
import { sql } from "kysely";
import { z } from "zod";
import { queuedTask, QUEUED_JOB_LIMIT_MS } from "../../src/jobs/task";
import { createDevicePushSender, PUSH_LIMIT_MS } from "../../src/services/push/devicePushSender";
import { aBooking } from "../builders/bookings";
import { BANK_ACCOUNT } from "../builders/earnings";
import { aLister, anItem } from "../builders/items";
import { aNotice } from "../builders/notices";
import { aStudent } from "../builders/students";
import { bookingCalls } from "../support/bookingCalls";
import { runDueJobs, runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";
import { holdNextMail } from "./holdUps";

const server = serverForEachTest();
const { act, checkOut, passTime, rowsOf } = bookingCalls(server);

const DOWN = new Error("The service is down");
const never = () => new Promise(() => {});
const fakeOnlyTimeouts = () => jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });

afterEach(() => jest.useRealTimers());

describe.each(["hang", "fail"])("when the gateway's calls %s", (fault) => {
  async function breakGateway(operation) {
    await server.payments.misbehave(operation, fault);
    const impatience = jest.replaceProperty(server.settings, "PAYMENT_TIMEOUT_MS", 200);
    return async function mend() {
      impatience.restore();
      await server.payments.recover();
    };
  }

  test("checkout says that it is safe to try again, and makes no booking", async () => {
    const item = await anItem(server, await aLister(server));
    await breakGateway("authorise");

    const { status, body } = await checkOut(await aStudent(server), item);

    expect([status, body.error.message]).toEqual([503, expect.stringMatching(/safe to try again/)]);
    expect(await rowsOf("bookings")).toEqual([]);
  });

  test("adding a payout account answers 503", async () => {
    const lister = await aLister(server);
    await breakGateway("saveBankAccount");

    const { status } = await server.as(lister).put("/me/payout-account").send(BANK_ACCOUNT);

    expect(status).toBe(503);
  });

  test("a cancellation goes through, and its refund follows once the gateway is back", async () => {
    const booking = await aBooking(server, { state: "accepted" });
    const mend = await breakGateway("refund");

    await act(booking, "lister", "cancel").expect(200);
    await passTime();
    await mend();
    await passTime();

    expect((await server.payments.totals()).refundedMinor).toBe(2250);
  });
});

test("an accept doesn't wait for mail or push", async () => {
  const booking = await aBooking(server);
  server.mail.send = server.push.send = never;

  expect((await act(booking, "lister", "accept")).status).toBe(200);
});

test("a refund goes ahead of the mail that was queued before it", async () => {
  const booking = await aBooking(server, { state: "accepted" });
  await act(booking, "lister", "cancel").expect(200);
  const refund = jest.spyOn(server.payments, "refund");
  const send = jest.spyOn(server.mail, "send");

  await runDueJobs(server);

  expect(refund.mock.invocationCallOrder[0]).toBeLessThan(send.mock.invocationCallOrder[0]);
});

test("a mail that fails twice is delivered once", async () => {
  jest.spyOn(server.mail, "send").mockRejectedValueOnce(DOWN).mockRejectedValueOnce(DOWN);
  await aNotice(server, await aStudent(server), { alsoByEmail: true });

  await runDueJobs(server);

  expect(server.mail.sent).toHaveLength(1);
});

test("a slow mail isn't taken from a worker that is still sending it", async () => {
  const held = holdNextMail(server);
  await aNotice(server, await aStudent(server), { alsoByEmail: true });
  const working = runDueJobs(server);
  const letThrough = await held;

  server.clock.set(later(new Date(), QUEUED_JOB_LIMIT_MS));
  await runScheduledTask(server, "release_abandoned_jobs");
  letThrough();
  await working;

  expect(server.mail.sent).toHaveLength(1);
});

test("a mail that never gets through is forgotten after a week, with its address", async () => {
  jest.spyOn(server.mail, "send").mockRejectedValue(DOWN);
  await aNotice(server, await aStudent(server), { alsoByEmail: true });
  await runDueJobs(server);

  async function jobsKeptAfter(days) {
    server.clock.set(later(new Date(), days * DAY_MS));
    await runScheduledTask(server, "forget_failed_jobs");
    return (await sql`select from graphile_worker.jobs`.execute(server.db)).rows.length;
  }

  expect([await jobsKeptAfter(6), await jobsKeptAfter(8)]).toEqual([1, 0]);
});

test("a push that hangs fails at its limit, so that it is tried again", async () => {
  const student = await aStudent(server);
  await server.as(student).put("/me/device").send({ platform: "ios", token: "abc" }).expect(200);
  const sender = createDevicePushSender(server.db, {
    send() {
      fakeOnlyTimeouts();
      setImmediate(() => jest.advanceTimersByTime(PUSH_LIMIT_MS));
      return never();
    },
  });

  await expect(sender.send(student.id, "Hello", "Hello", {})).rejects.toThrow("Timed out");
});

test("a job that hangs fails at its limit, and frees its worker", async () => {
  fakeOnlyTimeouts();

  const running = queuedTask({ name: "hangs", payload: z.null() }, never).run(server, null);
  jest.advanceTimersByTime(QUEUED_JOB_LIMIT_MS);
  jest.useRealTimers();

  await expect(running).rejects.toThrow("Timed out");
});

import { later, MINUTE_MS } from "@outlend/shared/rules/dates";
import { setPayoutAccount } from "../../src/models/earnings/setPayoutAccount";
import { aBooking } from "../builders/bookings";
import { BANK_ACCOUNT } from "../builders/earnings";
import { aConversation } from "../builders/messages";
import { aNotice } from "../builders/notices";
import { aStudent } from "../builders/students";
import { bookingCalls } from "../support/bookingCalls";
import { eventually } from "../support/eventually";
import { neighboursOf } from "../support/neighbours";
import { runScheduledTask } from "../support/runJobs";
import { socketOf } from "../support/sockets";
import { serverForEachTest } from "../support/testServer";
import { holdNextMail, untilWaitingForLocks, withTableLocked } from "./holdUps";

const server = serverForEachTest();
const { aProcess } = neighboursOf(server);
const { passTime, read, rowsOf } = bookingCalls(server);

const ledgerKinds = async () => (await rowsOf("ledger")).map((row) => row.kind).sort();

/** Kills the process once the gateway has moved the money, and before it has said so. */
async function killOnceGatewayHas(doomed, totals) {
  await eventually(async () => expect(await server.payments.totals()).toMatchObject(totals));
  await doomed.kill();
  await server.payments.recover();
}

test("an accept that dies after the charge is finished by another server, and charged once", async () => {
  const doomed = await aProcess("api");
  const booking = await aBooking(server);
  await server.payments.misbehave("capture", "workThenHang");

  await Promise.allSettled([
    bookingCalls(doomed).act(booking, "lister", "accept"),
    killOnceGatewayHas(doomed, { capturedMinor: 2250 }),
  ]);
  expect(await ledgerKinds()).toEqual([]);
  await passTime(MINUTE_MS);

  expect((await read(booking)).state).toBe("accepted");
  expect(await ledgerKinds()).toEqual(["rental"]);
  expect((await server.payments.totals()).capturedMinor).toBe(2250);
});

test("a payout whose worker dies is recorded by another, and paid once", async () => {
  const { lister } = await aBooking(server, { state: "completed" });
  await server.payments.misbehave("payOut", "workThenHang");
  await setPayoutAccount(server, lister.id, BANK_ACCOUNT);

  await killOnceGatewayHas(await aProcess("jobs"), { paidOutMinor: 2025 });
  expect(await ledgerKinds()).toEqual(["rental"]);
  await passTime(MINUTE_MS);
  await runScheduledTask(server, "release_abandoned_jobs");

  expect(await ledgerKinds()).toEqual(["payout", "rental"]);
  expect((await server.payments.totals()).paidOutMinor).toBe(2025);
});

test("a mail whose worker dies is sent within minutes, not hours", async () => {
  const held = holdNextMail(server);
  await aNotice(server, await aStudent(server), { alsoByEmail: true });
  const doomed = await aProcess("jobs");
  await held;
  await doomed.kill();

  // The queue dates its locks by the real time.
  server.clock.set(later(new Date(), 3 * MINUTE_MS));
  await runScheduledTask(server, "release_abandoned_jobs");

  expect(server.mail.sent).toMatchObject([{ subject: "Request accepted" }]);
});

describe("a message that the phone sends again after its server died", () => {
  async function aSendThrough(doomed) {
    const { id: conversationId, borrower } = await aConversation(server);
    const message = { conversationId, body: "Is it free on Friday?", clientId: "first" };
    const socket = await socketOf(doomed, borrower);
    const sendAgain = async () => (await socketOf(server, borrower)).ask("message:send", message);
    return { socket, message, sendAgain };
  }

  test("is stored once if it was only half saved", async () => {
    const doomed = await aProcess("api");
    const { socket, message, sendAgain } = await aSendThrough(doomed);

    await withTableLocked(server, "notifications", async () => {
      socket.send("message:send", message);
      await untilWaitingForLocks(server, 1);
      await doomed.kill();
    });
    await sendAgain();

    expect(await rowsOf("messages")).toMatchObject([{ body: message.body, position: 1 }]);
    expect(await rowsOf("notifications")).toHaveLength(1);
  });

  test("is stored once if it had been acknowledged", async () => {
    const doomed = await aProcess("api");
    const { socket, message, sendAgain } = await aSendThrough(doomed);

    const acknowledged = await socket.ask("message:send", message);
    await doomed.kill();
    await sendAgain();

    expect(await rowsOf("messages")).toMatchObject([{ id: acknowledged.data.id }]);
  });
});

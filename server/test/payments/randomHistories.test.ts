import { BOOKING_STATES, isFinished } from "@outlend/shared/rules/bookingStates";
import { DAY_MS } from "@outlend/shared/rules/dates";
import { settle } from "@outlend/shared/rules/settlement";
import fc from "fast-check";
import { BANK_ACCOUNT } from "../builders/earnings";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";
import { aHistory, play, ruleOn } from "./randomHistories";

const server = serverForEachTest();
const { passTime, rowsOf } = bookingCalls(server);

const seed = Number(process.env.HISTORY_SEED ?? 2035);
const numRuns = Number(process.env.HISTORIES ?? 40);

const sum = (rows, column) => rows.reduce((total, row) => total + row[column], 0);

const bookingsOf = ({ id }) =>
  server.db.selectFrom("bookings").selectAll().where("listerId", "=", id).execute();

/** Neither party lifts a finger: only time passes, and a moderator empties their queue. */
async function letEverythingEnd(lister) {
  await server.payments.recover();
  await passTime(30 * DAY_MS);
  for (const booking of await bookingsOf(lister)) {
    if (booking.caseOpenedAt) await ruleOn(server, booking, { refundPct: 33, awardPct: 50 });
  }
  await server.as(lister).put("/me/payout-account").send(BANK_ACCOUNT).expect(200);
  await passTime();
}

async function expectLedgerToMatchGateway() {
  const ledger = await rowsOf("ledger");
  expect(await server.payments.totals()).toEqual({
    heldMinor: 0,
    capturedMinor: sum(ledger, "capturedMinor"),
    refundedMinor: sum(ledger, "refundedMinor"),
    paidOutMinor: sum(ledger, "paidOutMinor"),
  });
}

/** A hold that merely lapsed was stranded until it did, so it counts. */
async function expectNoHoldLeftOpen() {
  const books = await server.payments.books.open();
  expect(await books.selectFrom("holds").selectAll().where("open", "=", true).execute()).toEqual(
    [],
  );
}

async function expectEachBookingSettled(lister) {
  const ledger = await rowsOf("ledger");
  for (const booking of await bookingsOf(lister)) {
    const total = (column) =>
      sum(
        ledger.filter((row) => row.bookingId === booking.id),
        column,
      );
    const shares = settle(booking, booking);
    const charged = booking.acceptedAt !== null;

    expect(isFinished(booking.state)).toBe(true);
    expect(total("refundedMinor")).toBe(booking.refundMinor);
    expect(total("commissionMinor")).toBe(charged ? shares.commissionMinor : 0);
    expect(total("friendShareMinor")).toBe(charged ? shares.friendShareMinor : 0);
    expect(total("runnerShareMinor")).toBe(charged ? shares.runnerShareMinor : 0);
    expect(total("capturedMinor")).toBe(
      total("refundedMinor") + total("commissionMinor") + total("paidOutMinor"),
    );
  }
}

test("whatever people, the clock and the gateway do, every booking ends and every cent adds up", async () => {
  const start = server.clock.now();
  const endsWell = fc.asyncProperty(aHistory, async (history) => {
    server.clock.set(start);
    const lister = await play(server, history);
    await letEverythingEnd(lister);

    expect(server.logs.splice(0).filter(({ msg }) => msg.startsWith("Failed task"))).toEqual([]);
    await expectLedgerToMatchGateway();
    await expectNoHoldLeftOpen();
    await expectEachBookingSettled(lister);
  });

  // Histories share a database, so a failure would fail every smaller history too.
  await fc.assert(endsWell, { seed, numRuns, endOnFailure: true });

  const statesReached = new Set((await rowsOf("bookingEvents")).map(({ state }) => state));
  expect(statesReached).toEqual(new Set(BOOKING_STATES));
}, 900_000);

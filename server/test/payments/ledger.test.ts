import { aBooking } from "../builders/bookings";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { act, passTime, rowsOf } = bookingCalls(server);
let booking;

beforeEach(async () => {
  booking = await aBooking(server, { state: "accepted", startDate: "2035-06-02" });
});

test("a half refund adds a row that takes back half of each share", async () => {
  await act(booking, "borrower", "cancel");
  await passTime();

  expect(await rowsOf("ledger")).toMatchObject([
    { capturedMinor: 2250, commissionMinor: 225, runnerShareMinor: 2025 },
    { refundedMinor: 1125, commissionMinor: 113 - 225, runnerShareMinor: 1012 - 2025 },
  ]);
});

test("the database refuses to change a ledger row", async () => {
  const change = server.db.updateTable("ledger").set({ gatewayId: "another" });

  await expect(change.execute()).rejects.toThrow("append-only");
});

test("the database refuses to delete a ledger row", async () => {
  await expect(server.db.deleteFrom("ledger").execute()).rejects.toThrow("append-only");
});

test("the database refuses a row that doesn't balance", async () => {
  const [{ id, ...row }] = await rowsOf("ledger");
  const insert = server.db.insertInto("ledger").values({ ...row, commissionMinor: 226 });

  await expect(insert.execute()).rejects.toThrow("ledger_rows_balance");
});

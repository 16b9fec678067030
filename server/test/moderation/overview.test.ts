import { DAY_MS } from "@outlend/shared/rules/dates";
import { aBooking } from "../builders/bookings";
import { aCampusSuggestion, aFlaggedMessage } from "../builders/cases";
import { aReport } from "../builders/reports";
import { aVerification } from "../builders/verifications";
import { asNewModerator } from "../support/staffCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

test("each queue gives its size and its oldest case", async () => {
  const oldestAt = server.clock.now().toISOString();
  for (const aCase of [aVerification, aReport, aFlaggedMessage, aCampusSuggestion]) {
    await aCase(server);
  }
  await aBooking(server, { state: "disputed" });
  server.clock.advance(1000);
  await aReport(server);

  const { body } = await (await asNewModerator(server)).get("/queues");

  expect(body).toEqual({
    verifications: { size: 1, oldestAt },
    failedVerifications: { size: 0, oldestAt: null },
    reports: { size: 2, oldestAt },
    flags: { size: 1, oldestAt },
    disputes: { size: 1, oldestAt },
    campuses: { size: 1, oldestAt },
  });
});

test.each([
  ["Australia/Sydney", "2035-06-01", "2035-06-02"],
  ["America/New_York", "2035-05-31", "2035-06-01"],
])(
  "paid rentals and their commission are counted by the day in %s",
  async (timeZone, day, next) => {
    await aBooking(server, { state: "accepted" });
    await aBooking(server, { state: "requested" });
    server.clock.advance(DAY_MS);

    const { body } = await (
      await asNewModerator(server)
    )
      .get("/trade")
      .query({ days: 2, timeZone });

    expect(body.days).toEqual([
      { date: day, rentals: 1, commissionMinor: 225 },
      { date: next, rentals: 0, commissionMinor: 0 },
    ]);
  },
);

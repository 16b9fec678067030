import { sql } from "kysely";
import { aBooking, GOOD_CARD } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { aStudent } from "../builders/students";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { checkOut } = bookingCalls(server);

const pay = async () =>
  checkOut(await aStudent(server), await anItem(server, await aLister(server)));

test.each(["public", "graphile_worker"])(
  "no card number is stored in the %s schema",
  async (schema) => {
    const { id } = await aBooking(server, { state: "accepted" });

    const { rows } =
      await sql`select schema_to_xml(${schema}, true, false, '')::text as dump`.execute(server.db);

    expect(rows[0].dump).toContain(id);
    expect(rows[0].dump).not.toContain(GOOD_CARD.number);
  },
);

test("no card number is logged", async () => {
  expect((await pay()).status).toBe(201);

  expect(JSON.stringify(server.logs)).not.toContain(GOOD_CARD.number);
});

test("no card number is logged when the gateway's error quotes it", async () => {
  server.payments.saveCard = ({ number }) => Promise.reject(new Error(`Bad card ${number}`));

  await pay();

  expect(JSON.stringify(server.logs)).toContain("Bad card");
  expect(JSON.stringify(server.logs)).not.toContain(GOOD_CARD.number);
});

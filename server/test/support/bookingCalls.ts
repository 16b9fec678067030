import { bookingSchema } from "@outlend/shared/contracts/bookingViews";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import { aCheckout } from "../builders/bookings";
import { allRows } from "../support/rows";
import { runScheduledTask } from "./runJobs";

/** The booking calls as a test reads best: `act(booking, "lister", "accept")`. */
export function bookingCalls(server) {
  async function passTimeUntil(moment) {
    server.clock.set(moment);
    await runScheduledTask(server, "reconcile_payments");
  }

  return {
    checkOut: (borrower, item, { key = randomUUID(), ...fields } = {}) =>
      server
        .as(borrower)
        .post("/bookings")
        .set("Idempotency-Key", key)
        .send(aCheckout(server, item, fields)),

    act: (booking, role, action, body?) =>
      server.as(booking[role]).post(`/bookings/${booking.id}/${action}`).send(body),

    async read(booking, role = "borrower") {
      const { body } = await server.as(booking[role]).get(`/bookings/${booking.id}`).expect(200);
      return bookingSchema.strict().parse(body);
    },

    /** Moves the clock, and runs the jobs that are then due. */
    passTime: (ms = 0) => passTimeUntil(new Date(server.clock.now().getTime() + ms)),
    passTimeUntil,

    /** As good as having them locked by a worker that died. */
    loseJobs: () =>
      sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(
        server.db,
      ),

    pushesTo: (student) =>
      server.push.sent.filter(({ userId }) => userId === student.id).map(({ title }) => title),

    rowsOf: (table) => allRows(server, table),
  };
}

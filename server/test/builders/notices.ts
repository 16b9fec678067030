import { notify } from "../../src/models/notifications/notify";

/** Sends the student a notice, a second after whatever came before. */
export function aNotice(context, student, overrides = {}) {
  context.clock.advance(1000);
  return notify(context, student.id, {
    topic: "bookings",
    title: "Request accepted",
    body: "Zoe K. said yes.",
    link: "/bookings",
    ...overrides,
  });
}

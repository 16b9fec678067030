import { isOut } from "@outlend/shared/rules/bookingStates";
import type { BookingSummary } from "@outlend/shared/contracts/bookingViews";
import { DAYS_LATE_BEFORE_DISPUTE } from "@outlend/shared/rules/bookingDeadlines";
import { DAY_MS, later } from "@outlend/shared/rules/dates";
import { formatDue } from "@/format/bookings";
import type { Notifications, ScheduledNotification } from "@/services/notifications";

const ID_PREFIX = "return:";
/** iOS keeps no more than this many waiting. */
const MAX_WAITING = 64;

function remindersOf(booking: BookingSummary): ScheduledNotification[] {
  const { id, role, itemTitle, endDate, dueAt } = booking;
  const reminder = (daysLate: number, title: string, advice: string): ScheduledNotification => ({
    id: `${ID_PREFIX}${id}:${daysLate}`,
    title,
    body: `${itemTitle}: ${advice}`,
    link: `/booking/${id}`,
    at: later(new Date(dueAt), daysLate * DAY_MS),
  });

  const advice =
    role === "borrower"
      ? "Return it somewhere public, then mark it as returned."
      : "Confirm the return once it's back.";
  const reminders = [reminder(0, "Due back now", advice)];
  if (role === "borrower") {
    reminders.push(reminder(-1, "Due back tomorrow", `${formatDue(endDate)}.`));
  }
  for (let daysLate = 1; daysLate < DAYS_LATE_BEFORE_DISPUTE; daysLate++) {
    reminders.push(reminder(daysLate, "Still overdue", advice));
  }
  return reminders;
}

/** The reminders yet to come for outfits that are out, soonest first. */
function upcomingReminders(bookings: BookingSummary[], now: Date): ScheduledNotification[] {
  return bookings
    .filter(({ state }) => isOut(state))
    .filter(({ returnClaimedAt }) => returnClaimedAt === null)
    .flatMap(remindersOf)
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_WAITING);
}

/** Leaves the phone with just these bookings' reminders. Their ids are fixed, so none doubles. */
export async function setReturnReminders(
  notifications: Notifications,
  bookings: BookingSummary[],
): Promise<void> {
  const wanted = upcomingReminders(bookings, new Date());
  for (const id of await notifications.scheduledIds()) {
    const stale = id.startsWith(ID_PREFIX) && !wanted.some((reminder) => reminder.id === id);
    if (stale) await notifications.cancel(id);
  }
  for (const reminder of wanted) await notifications.schedule(reminder);
}

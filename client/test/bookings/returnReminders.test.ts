import { notificationEndpoints } from "@outlend/shared/contracts/notifications";
import { waitFor } from "@testing-library/react-native";
import { setReturnReminders } from "@/hooks/bookings/returnReminders";
import { fakeNotifications } from "../fakes/notifications";
import { aBooking, DUE_AT, NOW } from "../server/bookings";
import { memoryServerForEachTest } from "../server/memoryServer";
import { setPhoneClock } from "../support/setPhoneClock";
import { sendFrame } from "../support/socket";
import { listBookings } from "./openBooking";

const out = aBooking({ state: "handed_over" });
let notifications;
const waiting = () => [...notifications.scheduled.values()];

beforeEach(() => {
  notifications = fakeNotifications();
  setPhoneClock(NOW);
});

test("a borrower is reminded a day before, when it is due, and daily once late", async () => {
  await setReturnReminders(notifications, [out]);

  expect(waiting().slice(0, 4)).toMatchObject([
    { title: "Due back tomorrow", at: new Date("2035-06-09T10:00Z"), link: `/booking/${out.id}` },
    { title: "Due back now", at: new Date(DUE_AT) },
    { title: "Still overdue", at: new Date("2035-06-11T10:00Z") },
    { title: "Still overdue", at: new Date("2035-06-12T10:00Z") },
  ]);
});

test("setting them again doubles none", async () => {
  await setReturnReminders(notifications, [out]);
  const first = waiting();

  await setReturnReminders(notifications, [out]);

  expect(waiting()).toEqual(first);
});

test("a reminder whose time has passed isn't set", async () => {
  setPhoneClock("2035-06-10T11:00Z");

  await setReturnReminders(notifications, [out]);

  expect(waiting()[0].at).toEqual(new Date("2035-06-11T10:00Z"));
});

test("the borrower's Returned cancels them", async () => {
  await setReturnReminders(notifications, [out]);

  await setReturnReminders(notifications, [{ ...out, returnClaimedAt: NOW }]);

  expect(waiting()).toEqual([]);
});

describe("in the running app", () => {
  const server = memoryServerForEachTest();
  const openApp = () => server.open("/", { now: NOW, services: { notifications } });

  test("a confirmed return cancels them, whichever screen is open", async () => {
    listBookings(server, out);
    await openApp();
    await waitFor(() => expect(waiting()).not.toEqual([]));

    listBookings(server, { ...out, state: "returned" });
    await sendFrame(server, "booking:update", { id: out.id, state: "returned" });

    await waitFor(() => expect(waiting()).toEqual([]));
  });

  test("a server that pushes to this phone takes them over", async () => {
    notifications = fakeNotifications({ device: { platform: "ios", token: "abc123" } });
    await setReturnReminders(notifications, [out]);
    listBookings(server, out);
    server.on(notificationEndpoints.registerDevice, { pushes: true });

    await openApp();

    await waitFor(() => expect(waiting()).toEqual([]));
  });

  test("muting reminders cancels them", async () => {
    await setReturnReminders(notifications, [out]);
    listBookings(server, out);
    server.on(notificationEndpoints.getChoices, { mutedTopics: ["reminders"] });

    await openApp();

    await waitFor(() => expect(waiting()).toEqual([]));
  });
});

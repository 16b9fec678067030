import { notificationEndpoints } from "@outlend/shared/contracts/notifications";
import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { useSignInStore } from "@/stores/signIn";
import { fakeNotifications } from "../fakes/notifications";
import { memoryServerForEachTest } from "../server/memoryServer";
import { untilCached } from "../support/phoneStorage";
import { sendFrame } from "../support/socket";

const server = memoryServerForEachTest();
afterEach(() => act(() => focusManager.setFocused(undefined)));

const DEVICE = { platform: "android", token: "abc123" };

async function openInbox(phone) {
  const notifications = fakeNotifications(phone);
  const app = await server.open("/notifications", { services: { notifications } });
  await screen.findByText("Nothing new");
  return { app, notifications };
}

/** Opens the app, and waits until it knows that the server pushes to it. */
async function openWithServerPush() {
  server.on(notificationEndpoints.registerDevice, { pushes: true });
  const opened = await openInbox({ device: DEVICE });
  await untilCached('"pushes":true');
  return opened;
}

const aPush = (title, data = {}) => ({
  title,
  body: "Open it for the details.",
  data: { id: randomUUID(), topic: "bookings", link: "/profile", ...data },
});

/** The titles that the phone shows for these pushes. One more is sent to mark the end. */
async function titlesShownFor(notifications, ...pushes) {
  for (const push of [...pushes, aPush("End")]) await sendFrame(server, "notification:new", push);
  const titles = () => notifications.shown.map(({ title }) => title);
  await waitFor(() => expect(titles()).toContain("End"));
  return titles().filter((title) => title !== "End");
}

describe("a notification over the socket", () => {
  test("is shown by the phone", async () => {
    const { notifications } = await openInbox();
    expect(await titlesShownFor(notifications, aPush("Accepted"))).toEqual(["Accepted"]);
  });

  test("is shown once when its push is retried", async () => {
    const { notifications } = await openInbox();
    const push = aPush("Accepted");
    expect(await titlesShownFor(notifications, push, push)).toEqual(["Accepted"]);
  });

  test("isn't shown over the screen that it is about", async () => {
    const { notifications } = await openInbox();
    expect(await titlesShownFor(notifications, aPush("Here", { link: "/notifications" }))).toEqual(
      [],
    );
  });

  test("is shown when its screen was left open in the background", async () => {
    const { notifications } = await openInbox();
    act(() => focusManager.setFocused(false));
    const push = aPush("Here", { link: "/notifications" });
    expect(await titlesShownFor(notifications, push)).toEqual(["Here"]);
  });

  test("doesn't double the server's push in the background", async () => {
    const { notifications } = await openWithServerPush();
    act(() => focusManager.setFocused(false));
    server.on(notificationEndpoints.countUnread, { count: 1 });
    await sendFrame(server, "notification:new", aPush("Accepted"));
    await screen.findByText("1 unread");
    expect(notifications.shown).toEqual([]);
  });

  test("doesn't double a reminder that the phone schedules itself", async () => {
    const { notifications } = await openInbox();
    const reminder = aPush("Due back", { topic: "reminders" });
    expect(await titlesShownFor(notifications, reminder)).toEqual([]);
  });

  test("brings the reminder when the phone leaves those to the server", async () => {
    const { notifications } = await openWithServerPush();
    const reminder = aPush("Due back", { topic: "reminders" });
    expect(await titlesShownFor(notifications, reminder)).toEqual(["Due back"]);
  });
});

describe("a tap on a notification", () => {
  test("opens its screen", async () => {
    const { app, notifications } = await openInbox();
    await act(async () => notifications.tap({ link: "/safety" }));
    expect(app.pathname()).toBe("/safety");
  });

  test("that starts the app opens its screen", async () => {
    const notifications = fakeNotifications({ launchedBy: { link: "/notification-choices" } });
    await server.open("/", { services: { notifications } });
    expect(await screen.findByText("Tell me about")).toBeOnTheScreen();
  });

  test("goes nowhere when its link leads out of the app", async () => {
    const { app, notifications } = await openInbox();
    await act(async () => notifications.tap({ id: randomUUID(), link: "//example.com" }));
    expect(app.pathname()).toBe("/notifications");
    expect(server.callsTo(notificationEndpoints.read)).toEqual([]);
  });
});

test("starting the app doesn't ask for permission", async () => {
  const { notifications } = await openInbox({ permission: "unasked" });
  expect(notifications.askPermission).not.toHaveBeenCalled();
});

test("a phone that already has permission registers its token at the start", async () => {
  await openWithServerPush();
  expect(server.callsTo(notificationEndpoints.registerDevice)).toMatchObject([{ body: DEVICE }]);
});

test("signing out cancels the reminders on the phone", async () => {
  const { notifications } = await openInbox();
  await notifications.schedule({ id: "due", link: "/booking/1" });
  await act(async () => useSignInStore.getState().setTokens(null));
  expect(await notifications.scheduledIds()).toEqual([]);
});

import { notificationEndpoints } from "@outlend/shared/contracts/notifications";
import { act, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { useSignInStore } from "@/stores/signIn";
import { fakeNotifications } from "../fakes/notifications";
import { memoryServerForEachTest } from "../server/memoryServer";
import { sendFrame } from "../support/socket";

const server = memoryServerForEachTest();

async function openInbox(phone) {
  const notifications = fakeNotifications(phone);
  const app = await server.open("/notifications", { services: { notifications } });
  await screen.findByText("Nothing new");
  return { app, notifications };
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

  test("doesn't double a reminder that the phone has scheduled", async () => {
    const { notifications } = await openInbox();
    await notifications.schedule({ id: "due", link: "/booking/1" });
    const reminder = aPush("Due back", { topic: "reminders", link: "/booking/1" });
    expect(await titlesShownFor(notifications, reminder)).toEqual([]);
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
  const device = { platform: "android", token: "abc123" };
  server.on(notificationEndpoints.registerDevice, undefined);
  await openInbox({ device });
  await waitFor(() =>
    expect(server.callsTo(notificationEndpoints.registerDevice)).toMatchObject([{ body: device }]),
  );
});

test("signing out cancels the reminders on the phone", async () => {
  const { notifications } = await openInbox();
  await notifications.schedule({ id: "due", link: "/booking/1" });
  await act(async () => useSignInStore.getState().setTokens(null));
  expect(await notifications.scheduledIds()).toEqual([]);
});

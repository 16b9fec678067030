import { notificationEndpoints } from "@outlend/shared/contracts/notifications";
import { screen, waitFor } from "@testing-library/react-native";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { anInboxEntry } from "../server/notifications";
import { aPage } from "../server/stores";
import { endApp } from "../support/endApp";
import { pressButton } from "../support/forms";
import { untilCached } from "../support/phoneStorage";
import { sendFrame } from "../support/socket";
import { expectRetryOffered } from "../support/retry";

const server = memoryServerForEachTest();

function inboxHolds(...entries) {
  server.on(notificationEndpoints.list, aPage(...entries));
  server.on(notificationEndpoints.countUnread, {
    count: entries.filter(({ read }) => !read).length,
  });
}

test("the bell counts what is unread, and opens the inbox", async () => {
  inboxHolds(anInboxEntry());
  await server.open("/");
  await pressButton("Notifications, 1 unread");
  expect(await screen.findByText("Request accepted")).toBeOnTheScreen();
});

test("an entry opens what it is about", async () => {
  inboxHolds(anInboxEntry({ link: "/profile" }));
  const app = await server.open("/notifications");
  await pressButton(/Request accepted/);
  expect(app.pathname()).toBe("/profile");
});

test("opening an entry marks it as read", async () => {
  const entry = anInboxEntry();
  inboxHolds(entry);
  await server.open("/notifications");
  await pressButton(/Unread\. Request accepted/);
  await waitFor(() =>
    expect(server.callsTo(notificationEndpoints.read)).toMatchObject([
      { params: { id: entry.id } },
    ]),
  );
});

test("Mark all as read clears the unread marks", async () => {
  inboxHolds(anInboxEntry());
  server.on(notificationEndpoints.readAll, () => inboxHolds(anInboxEntry({ read: true })));
  await server.open("/notifications");
  await pressButton("Mark all as read");
  expect(await screen.findByLabelText(/^Request accepted/)).toBeOnTheScreen();
});

test("a new notification appears without a refresh", async () => {
  await server.open("/notifications");
  await screen.findByText("Nothing new");

  const entry = anInboxEntry();
  inboxHolds(entry);
  await sendFrame(server, "notification:new", {
    ...entry,
    data: { id: entry.id, link: entry.link },
  });

  expect(await screen.findByText("Request accepted")).toBeOnTheScreen();
});

test("the inbox can be read after starting offline", async () => {
  inboxHolds(anInboxEntry());
  await server.open("/notifications");
  await untilCached("Request accepted");
  await endApp();

  await server.open("/notifications", { connected: false });

  expect(await screen.findByText("Request accepted")).toBeOnTheScreen();
});

test("an inbox that fails to load offers a retry", async () => {
  server.on(notificationEndpoints.list, refuse("internal"));
  await server.open("/notifications");
  await expectRetryOffered();
});

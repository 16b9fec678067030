import { notificationEndpoints } from "@outlend/shared/contracts/notifications";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { fakeNotifications } from "../fakes/notifications";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { pressButton } from "../support/forms";

const server = memoryServerForEachTest();

const openChoices = (phone) =>
  server.open("/notification-choices", { services: { notifications: fakeNotifications(phone) } });
const switchOff = async (name) =>
  fireEvent(await screen.findByRole("switch", { name }), "valueChange", false);

test("switching a topic off adds it to those already muted", async () => {
  server.on(notificationEndpoints.getChoices, { mutedTopics: ["saved_searches"] });
  server.on(notificationEndpoints.setChoices, ({ body }) => body);
  await openChoices();
  await switchOff("Messages");
  await waitFor(() =>
    expect(server.callsTo(notificationEndpoints.setChoices)).toMatchObject([
      { body: { mutedTopics: ["saved_searches", "messages"] } },
    ]),
  );
});

test("a switch goes back when its change can't be saved", async () => {
  server.on(notificationEndpoints.setChoices, refuse("unavailable", "Try again shortly."));
  await openChoices();
  await switchOff("Messages");
  await screen.findByText("Try again shortly.");
  expect(await screen.findByRole("switch", { name: "Messages", checked: true })).toBeOnTheScreen();
});

test("turning notifications on registers the phone's token", async () => {
  const device = { platform: "ios", token: "abc123" };
  server.on(notificationEndpoints.registerDevice, { pushes: true });
  await openChoices({ permission: "unasked", device });
  await pressButton("Turn on notifications");
  await waitFor(() =>
    expect(server.callsTo(notificationEndpoints.registerDevice)).toMatchObject([{ body: device }]),
  );
});

test("after a refusal, the screen offers the phone's Settings", async () => {
  await openChoices({ permission: "denied" });
  await pressButton("Open Settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});

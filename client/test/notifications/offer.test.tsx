import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderAsync, screen, userEvent } from "@testing-library/react-native";
import { Button } from "@/components/bases/Button";
import { ConfirmDialog } from "@/components/modals/ConfirmDialog";
import { useOfferNotifications } from "@/hooks/notifications/useOfferNotifications";
import { ServicesContext } from "@/services/services";
import { fakeServices } from "../fakes";
import { fakeNotifications } from "../fakes/notifications";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

function SendRequest() {
  const offer = useOfferNotifications();
  return <Button label="Send request" onPress={() => offer("request")} />;
}

async function press(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
  await act(async () => {});
}

async function sendFirstRequest(permission) {
  const notifications = fakeNotifications({ permission });
  await renderAsync(
    <ServicesContext value={{ ...fakeServices(), notifications }}>
      <QueryClientProvider client={new QueryClient()}>
        <SendRequest />
        <ConfirmDialog />
      </QueryClientProvider>
    </ServicesContext>,
  );
  await press("Send request");
  return notifications;
}

test("the phone's own prompt follows a yes to the explanation", async () => {
  const notifications = await sendFirstRequest("unasked");
  await press("Turn on notifications");
  expect(notifications.askPermission).toHaveBeenCalledTimes(1);
});

test("Not now leaves the phone's own prompt unused", async () => {
  const notifications = await sendFirstRequest("unasked");
  await press("Not now");
  expect(notifications.askPermission).not.toHaveBeenCalled();
});

test("a second request doesn't offer again", async () => {
  await sendFirstRequest("unasked");
  await press("Not now");
  await press("Send request");
  expect(screen.queryByText("Turn on notifications")).not.toBeOnTheScreen();
});

test.each(["granted", "denied"])("nothing is offered once permission is %s", async (permission) => {
  await sendFirstRequest(permission);
  expect(screen.queryByText("Turn on notifications")).not.toBeOnTheScreen();
});

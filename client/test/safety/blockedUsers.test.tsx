import { safetyEndpoints } from "@outlend/shared/contracts/safety";
import { screen, userEvent } from "@testing-library/react-native";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";
import { aBlockedUser } from "../server/safety";
import { aPage } from "../server/stores";
import { pressButton } from "../support/forms";
import { expectRetryOffered } from "../support/retry";

const server = memoryServerForEachTest();

function openWith(answer) {
  server.on(safetyEndpoints.listBlocked, answer);
  return server.open("/blocked-users");
}

test("an empty list says how to block someone", async () => {
  await openWith(aPage());
  expect(await screen.findByText(/To block someone, tap the flag/)).toBeOnTheScreen();
});

test("a slow list shows a skeleton", async () => {
  await openWith(never);
  await screen.findByText("Blocked users");
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("a list that fails to load offers a retry", async () => {
  await openWith(refuse("internal"));
  await expectRetryOffered();
});

test("unblocking takes a person off the list", async () => {
  await openWith(aPage(aBlockedUser()));
  server.on(safetyEndpoints.unblock, () => server.on(safetyEndpoints.listBlocked, aPage()));

  await pressButton("Unblock Zoe K.");
  await userEvent.press(screen.getAllByRole("button", { name: "Unblock" }).at(-1));

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

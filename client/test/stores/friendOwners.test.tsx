import { friendEndpoints, storeEndpoints } from "@outlend/shared/contracts/stores";
import { screen } from "@testing-library/react-native";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { aFriend, anOwnStore } from "../server/stores";
import { fillIn, pressButton } from "../support/forms";

const server = memoryServerForEachTest();

async function startAdding(share) {
  await server.open("/friend-owners");
  await pressButton("Add a friend");
  await fillIn({ "Their name": "Ana" });
  await fillIn({ "Their share": share });
}

test("the worked example follows the share as it is typed", async () => {
  await startAdding("50");

  expect(screen.getByLabelText("Ana's 50% of the rest: −$10.13")).toBeOnTheScreen();
  expect(screen.getByLabelText("You earn: $10.12")).toBeOnTheScreen();
});

test("an added friend appears in the list", async () => {
  server.on(friendEndpoints.add, ({ body }) => {
    server.on(storeEndpoints.mine, anOwnStore({ friends: [aFriend(body)] }));
    return aFriend(body);
  });
  await startAdding("60%");

  await pressButton("Add friend");

  expect(await screen.findByText("60% share")).toBeOnTheScreen();
});

test.each(["", "120"])("a share of %j is pointed out", async (share) => {
  await startAdding(share);

  await pressButton("Add friend");

  expect(await screen.findByText("Use a whole number from 0 to 100.")).toBeOnTheScreen();
});

test("a friend who can't be removed yet comes with the reason", async () => {
  server.on(storeEndpoints.mine, anOwnStore({ friends: [aFriend()] }));
  server.on(friendEndpoints.remove, refuse("conflict", "They still have items in your store."));
  await server.open("/friend-owners");

  await pressButton("Jess");
  await pressButton("Remove friend");
  await pressButton("Remove");

  expect(await screen.findByText("They still have items in your store.")).toBeOnTheScreen();
});

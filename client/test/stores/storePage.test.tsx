import { reviewEndpoints } from "@outlend/shared/contracts/reviews";
import { storeEndpoints } from "@outlend/shared/contracts/stores";
import { screen, userEvent } from "@testing-library/react-native";
import { aPublicUser, MY_ID } from "../server/accounts";
import { anItemSummary } from "../server/items";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { aPage, aPublicStore, aReview, STORE_ID } from "../server/stores";
import { pressButton } from "../support/forms";

const server = memoryServerForEachTest();

const openStore = () => server.open(`/store/${STORE_ID}`);

test("a store shows its rating and its outfits", async () => {
  server.on(storeEndpoints.items, aPage(anItemSummary({ title: "Linen suit" })));

  await openStore();

  expect(await screen.findByText("Linen suit")).toBeOnTheScreen();
  expect(screen.getByLabelText("Rated 4.9 out of 5, from 23 reviews")).toBeOnTheScreen();
});

test("its owner can be reported or blocked", async () => {
  await openStore();

  await pressButton("Report or block");

  expect(await screen.findByText("Block Zoe K.")).toBeOnTheScreen();
});

test("each review can be reported", async () => {
  server.on(reviewEndpoints.ofStore, aPage(aReview()));
  await openStore();
  await userEvent.press(await screen.findByRole("tab", { name: "23 reviews" }));

  await pressButton("Report the review by Tom B.");

  expect(await screen.findByText("Report this review")).toBeOnTheScreen();
});

test("your own store offers editing in place of reporting", async () => {
  server.on(storeEndpoints.get, aPublicStore({ lister: aPublicUser({ id: MY_ID }) }));

  await openStore();

  expect(await screen.findByRole("button", { name: "Edit store" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Report or block")).not.toBeOnTheScreen();
});

test("a store that has gone says so", async () => {
  server.on(storeEndpoints.get, refuse("not_found", "We couldn't find that store."));

  await openStore();

  expect(await screen.findByText("Not here any more")).toBeOnTheScreen();
});

import { itemEndpoints } from "@outlend/shared/contracts/items";
import { searchEndpoints } from "@outlend/shared/contracts/search";
import { accountEndpoints } from "@outlend/shared/contracts/users";
import { screen } from "@testing-library/react-native";
import { tipFor } from "@/content/tips";
import { anAccount, aPublicUser, MY_ID } from "../server/accounts";
import { anItem } from "../server/items";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { aPage } from "../server/stores";
import { findButton, pressButton } from "../support/forms";
import { openItem, pickDates, requestButton } from "./openItem";

const server = memoryServerForEachTest();

test("an outfit shows its details, price, deposit, cleaning note, store and rating", async () => {
  await openItem(server, { careNote: "No perfume, please." });

  for (const text of [
    "Kookai · Size 10 · Red · Formal",
    "Worn once. True to size.",
    "$7.50 a day",
    "$40 deposit",
    "The lister cleans it between rentals. No perfume, please.",
    "The Spare Rail",
    "4.9 (23)",
    "1.5 km away",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("an outfit has one safety reminder", async () => {
  await openItem(server);

  expect(screen.getByRole("link", { name: /Safety tip/ })).toHaveTextContent(tipFor("item").title, {
    exact: false,
  });
});

test("tapping a photo opens it full screen", async () => {
  await openItem(server);

  await pressButton("Enlarge photo 1 of 1");

  expect(await findButton("Close photo")).toBeOnTheScreen();
});

test("one tap offers both reporting and blocking", async () => {
  await openItem(server);

  await pressButton("Report or block");

  expect(await findButton(/Report this item/)).toBeOnTheScreen();
  expect(await findButton(/Block Zoe K/)).toBeOnTheScreen();
});

test.each([
  ["your own outfit", { lister: aPublicUser({ id: MY_ID }) }, /your own outfit/],
  ["a paused outfit", { status: "paused" }, /paused this outfit/],
])("%s can't be requested, and says so", async (_name, fields, reason) => {
  await openItem(server, fields);

  await pickDates("2035-06-08", "2035-06-10");

  expect(requestButton()).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test("offline, an outfit that was never opened shows what Browse knew, without Request", async () => {
  server.on(searchEndpoints.items, aPage(anItem()));
  const app = await server.open("/");
  await screen.findByText("Velvet mini");
  server.stop();
  await app.setConnected(false);

  await pressButton(/Velvet mini/);

  expect(await screen.findByText(/need a connection/)).toBeOnTheScreen();
  expect(screen.getByText("Kookai · Size 10 · Red · Formal")).toBeOnTheScreen();
  expect(requestButton()).toBeDisabled();
});

test("going offline disables Request for dates that were fine", async () => {
  const app = await openItem(server);
  await pickDates("2035-06-08", "2035-06-10");

  server.stop();
  await app.setConnected(false);

  expect(requestButton()).toBeDisabled();
  expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
});

test("a removed outfit says that it has gone", async () => {
  server.on(itemEndpoints.get, refuse("not_found", "We couldn't find that outfit."));

  await server.open(`/item/${anItem().id}`);

  expect(await screen.findByText("Not here any more")).toBeOnTheScreen();
});

describe("an unverified student", () => {
  beforeEach(() => server.on(accountEndpoints.get, anAccount({ verification: "none" })));

  test.each([
    ["Request", "item"],
    ["Message", "ask"],
  ])("goes from %s to Verify before choosing dates, with a way back", async (button, next) => {
    const app = await openItem(server);

    await pressButton(button);

    expect(app.pathname()).toBe("/verify");
    expect(app.params().next).toBe(`/${next}/${app.item.id}`);
  });

  test("keeps the chosen dates for after Verify", async () => {
    const app = await openItem(server);
    await pickDates("2035-06-08", "2035-06-10");

    await pressButton("Request");

    expect(app.params().next).toBe(
      `/checkout/${app.item.id}?startDate=2035-06-08&endDate=2035-06-10`,
    );
  });
});

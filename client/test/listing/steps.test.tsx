import { listingEndpoints } from "@outlend/shared/contracts/listings";
import { searchEndpoints } from "@outlend/shared/contracts/search";
import { storeEndpoints } from "@outlend/shared/contracts/stores";
import { screen } from "@testing-library/react-native";
import { fakeLocator } from "../fakes/locator";
import { refuse } from "../server/memoryServer";
import { aFriend, anOwnStore, aPage } from "../server/stores";
import { pressDay } from "../support/calendar";
import { fillIn, pressButton } from "../support/forms";
import {
  confirmAndPublish,
  reachDates,
  reachDetails,
  reachPreview,
  reachPrice,
} from "../support/listingSteps";
import { listingServerForEachTest } from "./listingServer";

const server = listingServerForEachTest();

async function publishedItem() {
  await confirmAndPublish();
  await screen.findByText("It's live!");
  return server.callsTo(listingEndpoints.create)[0].body;
}

test("the guided steps publish what was entered", async () => {
  await server.open("/listing/new");
  await reachPreview();

  expect(await publishedItem()).toMatchObject({
    title: "Velvet mini",
    size: "10",
    colour: "red",
    pricePerDayMinor: 750,
    photoIds: [expect.any(String)],
    confirmed: true,
    status: "live",
  });
});

test("someone without a store sets one up first", async () => {
  server.on(storeEndpoints.mine, null);

  await server.open("/listing/new");

  expect(await screen.findByText("Set up your store")).toBeOnTheScreen();
});

test("Next says what a step still needs", async () => {
  await server.open("/listing/new");
  await reachDetails();

  await pressButton("Next");

  for (const message of ["Give it a title.", "Choose a size.", "Choose a colour."]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
});

test("a phone number in the description is pointed out", async () => {
  await server.open("/listing/new");
  await reachDetails();
  await fillIn({ "Description (optional)": "Text me on 0412 345 678" });

  await pressButton("Next");

  expect(screen.getByText(/phone number/i)).toBeOnTheScreen();
});

test("tapping a suggested label fills it in", async () => {
  server.on(searchEndpoints.labels, aPage({ value: "alemais", name: "Alémais" }));
  await server.open("/listing/new");
  await reachDetails();

  await pressButton("Alémais");

  expect(screen.getByLabelText("Label (optional)")).toHaveDisplayValue("Alémais");
});

test("the price step shows what the lister earns, before and after a friend's share", async () => {
  server.on(storeEndpoints.mine, anOwnStore({ friends: [aFriend()] }));
  await server.open("/listing/new");
  await reachPrice();

  await fillIn({ "Price a day": "$7.50" });
  expect(screen.getByLabelText("You earn: $20.25")).toBeOnTheScreen();

  await pressButton("Jess");
  expect(screen.getByLabelText("You earn: $6.07")).toBeOnTheScreen();
});

test("a deposit that can't be read isn't taken for none", async () => {
  await server.open("/listing/new");
  await reachPrice();
  await fillIn({ "Price a day": "7.5" });
  await fillIn({ Deposit: "forty" });

  await pressButton("Next");

  expect(screen.getByText("Use an amount like 7.50.")).toBeOnTheScreen();
});

test("blocked days go with the listing", async () => {
  await server.open("/listing/new", { now: "2035-06-01T00:00:00Z" });
  await reachDates();

  await pressDay("2035-06-26");
  await pressDay("2035-06-28");
  await pressButton("Next");

  expect((await publishedItem()).ownerBlocks).toEqual([
    { startDate: "2035-06-26", endDate: "2035-06-28" },
  ]);
});

test("the lister's exact position never leaves the phone", async () => {
  const locator = fakeLocator({
    permission: "granted",
    position: { lat: -33.88412, lng: 151.20678 },
  });
  await server.open("/listing/new", { services: { locator } });
  await reachDates();

  await pressButton("My area");
  await screen.findByText(/only a rough area/);
  await pressButton("Next");

  expect(await publishedItem()).toMatchObject({ lat: -33.88, lng: 151.21 });
});

test("Publish without the confirmation highlights it and sends nothing", async () => {
  await server.open("/listing/new");
  await reachPreview();

  await pressButton("Publish");

  expect(screen.getByRole("alert")).toHaveTextContent(/Confirm that it's accurate/);
  expect(server.callsTo(listingEndpoints.create)).toEqual([]);
});

test("a refusal from the server marks the step to fix, and keeps the draft's photo", async () => {
  server.on(
    listingEndpoints.create,
    refuse("invalid_input", "No.", { friendOwnerId: "Choose another friend." }),
  );
  const { services } = await server.open("/listing/new");
  await reachPreview();

  await confirmAndPublish();

  expect(await screen.findByRole("button", { name: /Choose another friend/ })).toHaveTextContent(
    /Price/,
  );
  expect(services.draftPhotos.kept.size).toBe(1);
});

test("List another starts from a blank listing", async () => {
  await server.open("/listing/new");
  await reachPreview();
  await publishedItem();

  await pressButton("List another");

  expect(await screen.findByText(/Add up to 8 photos/)).toBeOnTheScreen();
});

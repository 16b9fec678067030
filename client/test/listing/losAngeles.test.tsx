/** @jest-environment ./test/support/losAngelesEnvironment.js */
import { listingEndpoints } from "@outlend/shared/contracts/listings";
import { screen, userEvent } from "@testing-library/react-native";
import { aListing } from "../server/stores";
import { findButton, pressButton } from "../support/forms";
import { listingServerForEachTest } from "./listingServer";

const server = listingServerForEachTest();

/** 1 June at the campus in Sydney. */
const NOW = "2035-06-01T00:00:00Z";

async function blockThe28th() {
  const listing = aListing();
  server.on(listingEndpoints.get, listing);
  await server.open(`/listing/${listing.id}`, { now: NOW });
  await pressButton("Dates and area");
  await userEvent.press(await screen.findByText("28"));
}

test("on this phone it is still May", () => {
  expect(new Date(NOW).toDateString()).toBe("Thu May 31 2035");
});

test("a phone in Los Angeles shows a tap on 28 June as 28 June", async () => {
  await blockThe28th();

  expect(await findButton("Unblock Thu 28 June")).toBeOnTheScreen();
});

test("a phone in Los Angeles sends a tap on 28 June as 28 June", async () => {
  await blockThe28th();

  await pressButton("Back to preview");
  await pressButton("Save changes");

  await screen.findByText("Changes saved");
  expect(server.callsTo(listingEndpoints.update)[0].body.ownerBlocks).toEqual([
    { startDate: "2035-06-28", endDate: "2035-06-28" },
  ]);
});

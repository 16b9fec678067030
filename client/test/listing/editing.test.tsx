import { listingEndpoints } from "@outlend/shared/contracts/listings";
import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { aListing } from "../server/stores";
import { dayButton, pressDay } from "../support/calendar";
import { fillIn, pressButton } from "../support/forms";
import { listingServerForEachTest } from "./listingServer";

const server = listingServerForEachTest();

const somePhotoIds = (length) => Array.from({ length }, () => randomUUID());

async function edit(step, fields) {
  const listing = aListing(fields);
  server.on(listingEndpoints.get, listing);
  await server.open(`/listing/${listing.id}`, { now: "2035-06-01T00:00:00Z" });
  await pressButton(step);
}

async function savedChanges() {
  await pressButton("Back to preview");
  await pressButton("Save changes");
  await screen.findByText("Changes saved");
  return server.callsTo(listingEndpoints.update)[0].body;
}

test("five photos are saved in the order chosen", async () => {
  const photoIds = somePhotoIds(5);
  await edit("Photos", { photoIds });

  await pressButton("Photo 4");
  await pressButton("Make cover");
  await pressButton("Photo 2");
  await pressButton("Move later");

  expect((await savedChanges()).photoIds).toEqual([3, 1, 0, 2, 4].map((index) => photoIds[index]));
});

test("a ninth photo can't be added", async () => {
  await edit("Photos", { photoIds: somePhotoIds(8) });

  expect(screen.getByRole("button", { name: "Choose photos" })).toBeDisabled();
});

test("changing a paused item's price leaves it paused and in its area", async () => {
  await edit("Price", { status: "paused", ownArea: true });

  await fillIn({ "Price a day": "9" });

  const { pricePerDayMinor, status, lat } = await savedChanges();
  expect([pricePerDayMinor, status, lat]).toEqual([900, undefined, undefined]);
});

test("tapping a blocked day frees its block", async () => {
  await edit("Dates and area", {
    ownerBlocks: [{ startDate: "2035-06-10", endDate: "2035-06-12" }],
  });

  await pressDay("2035-06-11");

  expect((await savedChanges()).ownerBlocks).toEqual([]);
});

test("days can't be blocked across a booking", async () => {
  await edit("Dates and area", {
    bookingBlocks: [{ startDate: "2035-06-10", endDate: "2035-06-12" }],
  });

  await pressDay("2035-06-09");
  await pressDay("2035-06-13");

  expect(screen.getByText("Someone has booked some of those days.")).toBeOnTheScreen();
  expect(dayButton("2035-06-13")).not.toBeSelected();
});

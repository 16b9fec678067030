import { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import { listingEndpoints } from "@outlend/shared/contracts/listings";
import { storeEndpoints } from "@outlend/shared/contracts/stores";
import { screen } from "@testing-library/react-native";
import { aBooking } from "../server/bookings";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";
import { aListing, anOwnStore, aPage } from "../server/stores";
import { pressButton } from "../support/forms";
import { sendFrame } from "../support/socket";

const server = memoryServerForEachTest();

function stock(...listings) {
  const group = (status) => listings.filter((listing) => listing.status === status);
  const itemCounts = { live: group("live").length, draft: 0, paused: group("paused").length };
  server.on(storeEndpoints.mine, anOwnStore({ itemCounts }));
  server.on(listingEndpoints.list, ({ query }) => aPage(...group(query.status)));
}

test("a new store reads List your first item", async () => {
  await server.open("/my-store");

  expect(await screen.findByText("List your first item")).toBeOnTheScreen();
});

test("a skeleton shows while the items load", async () => {
  server.on(listingEndpoints.list, never);

  await server.open("/my-store");

  await screen.findByText("The Spare Rail");
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("a store that fails to load can be tried again", async () => {
  server.on(storeEndpoints.mine, refuse("internal"));
  await server.open("/my-store");
  await screen.findByText("That didn't load");
  stock();

  await pressButton("Try again");

  expect(await screen.findByText("The Spare Rail")).toBeOnTheScreen();
});

test("each group shows its own items", async () => {
  stock(aListing(), aListing({ title: "Linen suit", status: "paused" }));
  await server.open("/my-store");
  await screen.findByText("Velvet mini");

  await pressButton("Paused");

  expect(await screen.findByText("Linen suit")).toBeOnTheScreen();
  expect(screen.queryByText("Velvet mini")).not.toBeOnTheScreen();
});

test("pausing an item takes it out of the live group", async () => {
  const listing = aListing();
  stock(listing);
  server.on(listingEndpoints.update, ({ body }) => {
    stock({ ...listing, ...body });
    return { ...listing, ...body };
  });
  await server.open("/my-store");

  await pressButton("Options for Velvet mini");
  await pressButton("Pause item");

  expect(await screen.findByText("Nothing live right now")).toBeOnTheScreen();
});

test("an item is removed only after a question", async () => {
  stock(aListing());
  server.on(listingEndpoints.remove, undefined);
  await server.open("/my-store");

  await pressButton("Options for Velvet mini");
  await pressButton("Remove");
  expect(server.callsTo(listingEndpoints.remove)).toEqual([]);

  await pressButton("Remove item");
  expect(await screen.findByText("Item removed")).toBeOnTheScreen();
});

test("an item hidden by a moderator explains itself, and can't be made live", async () => {
  stock(aListing({ status: "paused", hidden: true }));
  await server.open("/my-store?group=paused");

  await pressButton("Hidden by a moderator");

  expect(await screen.findByText("A moderator hid this item")).toBeOnTheScreen();
  expect(screen.queryByText("Make it live")).not.toBeOnTheScreen();
});

test.each([
  ["late", "Overdue"],
  ["handed_over", /^Out until Sun 10 Jun/],
])("an item whose booking is %s says so", async (state, words) => {
  const listing = aListing();
  stock(listing);
  const booking = aBooking({ role: "lister", itemId: listing.id, state });
  server.on(bookingEndpoints.list, ({ query }) =>
    query.role === "lister" ? aPage(booking) : aPage(),
  );

  await server.open("/my-store");

  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test("an item shows as booked as soon as a request for it is accepted", async () => {
  const listing = aListing();
  stock(listing);
  await server.open("/my-store");
  await screen.findByText("Velvet mini");

  stock({ ...listing, bookingBlocks: [{ startDate: "2035-06-08", endDate: "2035-06-10" }] });
  await sendFrame(server, "booking:update", { id: aBooking().id, state: "accepted" });

  expect(await screen.findByText(/^Booked Fri 8 Jun/)).toBeOnTheScreen();
});

import { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import { screen } from "@testing-library/react-native";
import { NOW } from "../server/bookings";
import { memoryServerForEachTest, refuse } from "../server/memoryServer";
import { fillInCard } from "../support/checkoutSteps";
import { pressButton } from "../support/forms";
import { openBooking } from "./openBooking";

const server = memoryServerForEachTest();

test("accepting shows the lister their code", async () => {
  const booking = await openBooking(server, { role: "lister" });
  booking.on(bookingEndpoints.accept, { state: "accepted" });

  await pressButton("Accept");

  expect(await screen.findByLabelText("Code 0 4 2 7")).toBeOnTheScreen();
});

test("an accept whose payment is slow shows Processing", async () => {
  const booking = await openBooking(server, { role: "lister" });
  server.on(bookingEndpoints.accept, () => {
    booking.change({ processing: true });
    return refuse("unavailable");
  });

  await pressButton("Accept");

  expect(await screen.findByText("Processing")).toBeOnTheScreen();
});

test("a refused accept says why", async () => {
  await openBooking(server, { role: "lister" });
  server.on(bookingEndpoints.accept, refuse("card_refused", "The borrower's card was refused."));

  await pressButton("Accept");

  expect(await screen.findByText("The borrower's card was refused.")).toBeOnTheScreen();
});

test("the lister declines after a question", async () => {
  const booking = await openBooking(server, { role: "lister" });
  booking.on(bookingEndpoints.decline, { state: "declined" });

  await pressButton("Decline");
  await pressButton("Yes, decline");

  expect(await screen.findByText("Declined")).toBeOnTheScreen();
});

describe("cancelling late", () => {
  beforeEach(async () => {
    const booking = await openBooking(server, { state: "accepted", cancelRefundMinor: 1125 });
    booking.on(bookingEndpoints.cancel, { state: "cancelled" });
    await pressButton("Cancel booking");
  });

  test("shows the refund before anything is sent", () => {
    expect(screen.getByText(/You get \$11.25 of the \$22.50 back/)).toBeOnTheScreen();
    expect(server.callsTo(bookingEndpoints.cancel)).toEqual([]);
  });

  test("holds the server to the refund that was shown", async () => {
    await pressButton("Yes, cancel");

    await screen.findByText("Cancelled");
    expect(server.callsTo(bookingEndpoints.cancel)[0].body).toEqual({ cancelRefundMinor: 1125 });
  });
});

test("another card for a lapsed deposit lets the handover go ahead", async () => {
  const booking = await openBooking(server, { state: "accepted", cardProblem: "deposit_not_held" });
  booking.on(bookingEndpoints.replaceCard, { cardProblem: null });

  await pressButton("Add another card");
  await fillInCard();
  await pressButton("Use this card");

  expect(await screen.findByLabelText("Handover code")).toBeOnTheScreen();
});

test("the borrower's Returned leaves them waiting for the lister", async () => {
  const booking = await openBooking(server, { state: "handed_over" });
  booking.on(bookingEndpoints.return, { returnClaimedAt: NOW, guidance: "Waiting for Zoe." });

  await pressButton("Returned");
  await pressButton("Yes, it's back");

  expect(await screen.findByText("Waiting for Zoe.")).toBeOnTheScreen();
  expect(screen.queryByText("Returned")).not.toBeOnTheScreen();
});

test("the lister confirms a late return", async () => {
  const booking = await openBooking(server, { state: "late", role: "lister" });
  booking.on(bookingEndpoints.return, { state: "returned" });

  await pressButton("Confirm return");
  await pressButton("Yes, it's back");

  expect(await screen.findByText("Returned")).toBeOnTheScreen();
});

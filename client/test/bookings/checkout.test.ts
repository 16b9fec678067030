import { bookingEndpoints } from "@outlend/shared/contracts/bookings";
import { itemEndpoints } from "@outlend/shared/contracts/items";
import { screen, waitFor } from "@testing-library/react-native";
import { fakeNotifications } from "../fakes/notifications";
import { aBooking, NOW } from "../server/bookings";
import { anItem } from "../server/items";
import { memoryServerForEachTest, never, refuse } from "../server/memoryServer";
import { fillInCard, fillInCheckout } from "../support/checkoutSteps";
import { findButton, pressButton } from "../support/forms";
import { everythingStored } from "../support/phoneStorage";
import { pickDates } from "./openItem";

const server = memoryServerForEachTest();
const item = anItem();
const requests = () => server.callsTo(bookingEndpoints.request);

const openCheckout = (options) =>
  server.open(`/checkout/${item.id}?startDate=2035-06-08&endDate=2035-06-10`, {
    now: NOW,
    ...options,
  });

async function sendAndGet(answer) {
  server.on(bookingEndpoints.request, answer);
  await pressButton("Send request");
}

async function checkOut(answer, options) {
  const app = await openCheckout(options);
  await fillInCheckout();
  await sendAndGet(answer);
  return app;
}

test("checkout shows the breakdown and the cancellation terms", async () => {
  await openCheckout();

  expect(await screen.findByLabelText("3 days × $7.50: $22.50")).toBeOnTheScreen();
  expect(screen.getByLabelText("Deposit (held, not charged): $40.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Total authorised: $62.50")).toBeOnTheScreen();
  expect(screen.getByText(/Cancel for free until 48 hours before/)).toBeOnTheScreen();
});

test("nothing is sent without a meeting place and the checklist", async () => {
  await openCheckout();
  await fillInCard();

  await sendAndGet(aBooking());

  expect(await screen.findByText("Choose where you'll meet.")).toBeOnTheScreen();
  expect(screen.getByText("Tick each safety check to continue.")).toBeOnTheScreen();
  expect(requests()).toEqual([]);
});

test("a request sends what was shown, and opens the booking", async () => {
  const booking = aBooking();

  const app = await checkOut(booking);

  await waitFor(() => expect(app.pathname()).toBe(`/booking/${booking.id}`));
  expect(requests()[0].body).toMatchObject({
    itemId: item.id,
    endDate: "2035-06-10",
    totalMinor: 6250,
    card: { number: "4242424242424242", expMonth: 12, expYear: 2045, cvc: "123" },
  });
});

test("a request is followed by the offer of notifications", async () => {
  const notifications = fakeNotifications({ permission: "unasked" });

  await checkOut(aBooking(), { services: { notifications } });

  expect(await screen.findByText("Want to know when they answer?")).toBeOnTheScreen();
});

test("the card number is never written to the phone", async () => {
  const booking = aBooking();

  await checkOut(booking);

  await waitFor(async () => expect(await everythingStored()).toContain(booking.id));
  expect(await everythingStored()).not.toMatch(/4242 ?4242/);
});

test("a slow payment shows Processing, which can't be tapped", async () => {
  await checkOut(never);

  expect(await findButton("Processing")).toBeDisabled();
});

test.each(["card_refused", "dates_taken", "unavailable"])(
  "a refusal of %s shows, and keeps everything typed",
  async (code) => {
    await checkOut(refuse(code, "That didn't work."));

    expect(await screen.findByText(/That didn't work/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Card number")).toHaveDisplayValue("4242 4242 4242 4242");
    await sendAndGet(aBooking());
    await screen.findByText("Timeline");
    expect(requests()[1].body).toEqual(requests()[0].body);
  },
);

test("a retry carries the same idempotency key", async () => {
  await checkOut(refuse("unavailable"));
  await screen.findByText(/You won't be charged twice/);

  await sendAndGet(aBooking());

  await screen.findByText("Timeline");
  const [first, second] = requests().map(({ headers }) => headers["idempotency-key"]);
  expect(first).toBeTruthy();
  expect(second).toBe(first);
});

test("a price that changed meanwhile shows its new total", async () => {
  await checkOut(() => {
    server.on(itemEndpoints.get, { ...item, pricePerDayMinor: 1000 });
    return refuse("price_changed");
  });

  expect(await screen.findByLabelText("Total authorised: $70.00")).toBeOnTheScreen();
});

test("the dates can be changed without typing the card again", async () => {
  await openCheckout();
  await fillInCard();

  await pressButton("Change dates");
  await pickDates("2035-06-20", "2035-06-21");
  await pressButton("Use these dates");

  expect(screen.getByLabelText("2 days × $7.50: $15.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Expiry")).toHaveDisplayValue("12/45");
});

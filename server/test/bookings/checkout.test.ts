import { aUserBlock } from "../builders/blocks";
import { aBooking, aCheckout, GOOD_CARD, REFUSED_CARD } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { aStudent } from "../builders/students";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { checkOut, read, passTime, pushesTo, rowsOf } = bookingCalls(server);
let lister, item, borrower;

beforeEach(async () => {
  lister = await aLister(server);
  item = await anItem(server, lister);
  borrower = await aStudent(server);
});

test("a request holds the rental and the deposit, and charges nothing", async () => {
  const { status, body } = await checkOut(borrower, item);

  expect(status).toBe(201);
  expect(body).toMatchObject({ state: "requested", rentalMinor: 2250, depositMinor: 4000 });
  expect(await server.payments.totals()).toMatchObject({ heldMinor: 6250, capturedMinor: 0 });
});

test("the lister hears of a request by push and by email", async () => {
  await checkOut(borrower, item);
  await passTime();

  expect(pushesTo(lister)).toEqual(["New request"]);
  expect(server.mail.sent).toMatchObject([{ to: lister.email, subject: "New request" }]);
});

test("an outfit with no deposit needs only the rental held", async () => {
  await checkOut(borrower, await anItem(server, lister, { depositMinor: 0 })).expect(201);

  expect(await rowsOf("holds")).toMatchObject([{ amountMinor: 2250 }]);
});

test("a refused card gives 402 and makes no booking", async () => {
  await checkOut(borrower, item, { card: REFUSED_CARD }).expect(402);

  expect(await rowsOf("bookings")).toEqual([]);
});

test("the gateway judges a card number, whatever its check digit", async () => {
  await checkOut(borrower, item, { card: { ...GOOD_CARD, number: "4242424242420002" } }).expect(
    402,
  );
});

test.each([
  ["spaces in its number", { number: "4242 4242 4242 4242" }],
  ["a two-digit year", { expYear: 45 }],
  ["its expiry as text", { expMonth: "04", expYear: "45" }],
])("a card with %s is taken", async (_case, fields) => {
  const { body } = await checkOut(borrower, item, { card: { ...GOOD_CARD, ...fields } });

  expect(body.card).toEqual({ brand: "Visa", last4: "4242" });
});

test.each([
  ["half a card number", "card.number", { card: { ...GOOD_CARD, number: "42424242" } }],
  ["an expired card", "card.expYear", { card: { ...GOOD_CARD, expMonth: 5, expYear: 2035 } }],
  ["an unticked checklist", "safetyConfirmed", { safetyConfirmed: false }],
  ["meeting at a home", "meetingPlace", { meetingPlace: "my place" }],
])("%s is refused beside %s", async (_case, field, fields) => {
  const { body } = await checkOut(borrower, item, fields).expect(400);

  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test("a total that is no longer the price is refused before the card is touched", async () => {
  const { body } = await checkOut(borrower, item, { totalMinor: 6000 }).expect(409);

  expect(body.error.code).toBe("price_changed");
  expect(await rowsOf("holds")).toEqual([]);
});

test("nobody can request their own outfit", async () => {
  await checkOut(lister, item).expect(403);
});

test("an unverified student can't request", async () => {
  await checkOut(await aStudent(server, { verification: "none" }), item).expect(403);
});

test("a paused outfit can't be requested", async () => {
  await checkOut(borrower, await anItem(server, lister, { status: "paused" })).expect(409);
});

test("a blocked borrower can't request", async () => {
  await aUserBlock(server, lister, borrower);

  await checkOut(borrower, item).expect(404);
});

test("a request without an Idempotency-Key says that it needs one", async () => {
  const { body } = await server.as(borrower).post("/bookings").send(aCheckout(server, item));

  expect(body.error.message).toMatch(/Idempotency-Key/);
});

test("an Idempotency-Key may be 255 characters long", async () => {
  await checkOut(borrower, item, { key: "k".repeat(255) }).expect(201);
});

test("a request leaves its days free for others to ask for", async () => {
  await aBooking(server, { item });

  await checkOut(borrower, item).expect(201);
});

test("a borrower can offer the lister a second, overlapping choice of days", async () => {
  await aBooking(server, { item, borrower, startDate: "2035-06-10" });

  await checkOut(borrower, item, { startDate: "2035-06-11" }).expect(201);
});

test("an under-18's booking records their longer checklist", async () => {
  const adults = await aBooking(server, { item });
  const minors = await aBooking(server, {
    item,
    borrower: await aStudent(server, { dob: "2019-01-01" }),
  });

  expect(minors.checklist).toHaveLength(adults.checklist.length + 1);
});

test("a booking keeps what was agreed when the listing changes", async () => {
  const booking = await aBooking(server, { item });
  const { photoIds } = await anItem(server, lister);
  const changes = { title: "Renamed", pricePerDayMinor: 9900, size: "12", photoIds };
  await server.db.updateTable("items").set(changes).where("id", "=", item.id).execute();

  expect((await read(booking)).item).toMatchObject({
    title: "Velvet mini",
    pricePerDayMinor: 750,
    size: "10",
    photos: [{ id: item.photoIds[0] }],
  });
});

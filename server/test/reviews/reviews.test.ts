import { DAY_MS } from "@outlend/shared/rules/dates";
import { hideReview } from "../../src/models/reviews/hideReview";
import { aBooking } from "../builders/bookings";
import { aStudent } from "../builders/students";
import { bookingCalls } from "../support/bookingCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { act, read, passTime } = bookingCalls(server);

const aReturn = (options = {}) => aBooking(server, { state: "returned", ...options });
const review = (booking, role, stars = 5, text = "Lovely") =>
  act(booking, role, "review", { stars, text });

async function storePage({ lister }, query = {}) {
  const visitor = await aStudent(server);
  return (
    await server.as(visitor).get(`/stores/${lister.store.id}/reviews`).query(query).expect(200)
  ).body;
}

async function aRevealedReview(stars, options = {}) {
  const booking = await aReturn(options);
  const { body } = await review(booking, "borrower", stars);
  await review(booking, "lister");
  return { ...booking, reviewId: body.id };
}

test("a review waits until the outfit is back", async () => {
  await review(await aBooking(server, { state: "handed_over" }), "borrower").expect(409);
});

test("each side reviews once", async () => {
  const booking = await aReturn();
  await review(booking, "borrower").expect(201);

  await review(booking, "borrower", 1).expect(409);
});

test("a stranger can't review a booking", async () => {
  await review({ ...(await aReturn()), stranger: await aStudent(server) }, "stranger").expect(404);
});

test("a review with contact details is refused", async () => {
  const { body } = await review(await aReturn(), "borrower", 5, "Text me on 0412 345 678").expect(
    400,
  );

  expect(Object.keys(body.error.fields)).toEqual(["text"]);
});

test("a lone review is hidden from the other party, the store page and the rating", async () => {
  const booking = await aReturn();

  await review(booking, "borrower");

  expect((await read(booking, "lister")).reviews).toEqual({
    canPost: true,
    mine: null,
    theirs: null,
    theirsWaiting: true,
  });
  expect((await storePage(booking)).results).toEqual([]);
  expect((await read(booking)).otherParty.ratingCount).toBe(0);
});

test("both reviews show once both have posted", async () => {
  const booking = await aRevealedReview(4);

  expect((await read(booking, "lister")).reviews).toMatchObject({
    mine: { stars: 5, revealed: true },
    theirs: { stars: 4, author: { name: "Mia N." } },
  });
});

test("a lone review shows after seven days", async () => {
  const booking = await aReturn();
  await review(booking, "borrower", 3);

  await passTime(7 * DAY_MS);

  expect((await storePage(booking)).results).toMatchObject([
    { stars: 3, itemTitle: "Velvet mini" },
  ]);
});

test("the rating is the average of the reviews that show", async () => {
  const booking = await aRevealedReview(5);
  await aRevealedReview(4, { lister: booking.lister });

  expect((await read(booking)).otherParty).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
});

test("a store's reviews come newest first, across pages", async () => {
  const booking = await aRevealedReview(5);
  server.clock.advance(DAY_MS);
  await aRevealedReview(4, { lister: booking.lister });

  const first = await storePage(booking, { limit: 1 });
  const second = await storePage(booking, { limit: 1, cursor: first.nextCursor });

  expect([...first.results, ...second.results].map(({ stars }) => stars)).toEqual([4, 5]);
});

test("a review that a moderator hides leaves the store page and the rating", async () => {
  const booking = await aRevealedReview(1);

  await hideReview(server, booking.reviewId);

  expect((await storePage(booking)).results).toEqual([]);
  expect((await read(booking)).otherParty).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
});

test("a review by someone you blocked sends you no notice", async () => {
  const booking = await aReturn();
  const borrower = server.as(booking.borrower);
  await borrower.put(`/me/blocked-users/${booking.listerId}`).expect(204);
  const { body: inboxBefore } = await borrower.get("/notifications").expect(200);

  await review(booking, "lister").expect(201);
  await review(booking, "borrower").expect(201);

  expect((await borrower.get("/notifications")).body).toEqual(inboxBefore);
});

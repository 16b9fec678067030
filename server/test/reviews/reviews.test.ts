import { DAY_MS } from "@outlend/shared/rules/dates";
import { hideReview } from "../../src/models/reviews/hideReview";
import { aUserBlock } from "../builders/blocks";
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

describe.each([
  ["the lister blocks the borrower", "lister", "borrower"],
  ["the borrower blocks the lister", "borrower", "lister"],
])("after %s", (_, blocker, blocked) => {
  async function aReviewAcrossABlock() {
    const booking = await aReturn();
    await aUserBlock(server, booking[blocker], booking[blocked]);
    const { body } = await review(booking, "borrower", 1).expect(201);
    await passTime(7 * DAY_MS);
    return { ...booking, reviewId: body.id };
  }

  test("the borrower's review is published and counts", async () => {
    const booking = await aReviewAcrossABlock();

    expect((await storePage(booking)).results).toMatchObject([{ stars: 1 }]);
    expect((await read(booking)).otherParty).toMatchObject({ ratingAvg: 1, ratingCount: 1 });
  });

  test("the lister reads it on the booking", async () => {
    const booking = await aReviewAcrossABlock();

    expect((await read(booking, "lister")).reviews.theirs).toMatchObject({ stars: 1 });
  });

  test("the lister reads it on their own store page", async () => {
    const { lister } = await aReviewAcrossABlock();

    const { body } = await server.as(lister).get(`/stores/${lister.store.id}/reviews`);

    expect(body.results).toMatchObject([{ stars: 1 }]);
  });

  test("the lister can report it", async () => {
    const { lister, reviewId } = await aReviewAcrossABlock();
    const report = { kind: "review", targetId: reviewId, reason: "harassment" };

    await server.as(lister).post("/reports").send(report).expect(201);
  });

  test("the lister is told when it shows, and isn't asked for a review in return", async () => {
    const { lister } = await aReviewAcrossABlock();

    const { body } = await server.as(lister).get("/notifications");

    const titles = body.results.map(({ title }) => title);
    expect(titles).toContain("You have a new review");
    expect(titles).not.toContain("How did it go?");
  });
});

test("a store's visitor isn't shown a review by someone they blocked", async () => {
  const { lister, borrower } = await aRevealedReview(5);
  const visitor = await aStudent(server);
  await aUserBlock(server, visitor, borrower);

  const { body } = await server.as(visitor).get(`/stores/${lister.store.id}/reviews`);

  expect(body.results).toEqual([]);
});

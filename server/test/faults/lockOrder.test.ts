import { HOUR_MS } from "@outlend/shared/rules/dates";
import { deleteAccount } from "../../src/models/accounts/deleteAccount";
import { acceptBooking } from "../../src/models/bookings/acceptBooking";
import { checkBooking } from "../../src/models/bookings/checkBooking";
import { ruleOnDispute } from "../../src/models/bookings/ruleOnDispute";
import { updateItem } from "../../src/models/items/updateItem";
import { suspendUser } from "../../src/models/moderation/people/accountActions";
import { postReview } from "../../src/models/reviews/postReview";
import { blockUser } from "../../src/models/safety/blockUser";
import { aBooking } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { anAnsweredConversation, aMessage } from "../builders/messages";
import { aModerator } from "../builders/moderators";
import { aStudent } from "../builders/students";
import { allRows } from "../support/rows";
import { serverForEachTest } from "../support/testServer";
import { collideAt } from "./holdUps";

const server = serverForEachTest();

const BOTH_DONE = ["done", "done"];

const suspend = async ({ id }) => suspendUser(server, (await aModerator(server)).id, id, "A scam.");
const remove = ({ id }) => deleteAccount(server, id);
const review = ({ id }, author) => postReview(server, author.id, id, { stars: 5, text: "" });

describe.each([
  ["suspension", ({ lister }) => suspend(lister)],
  ["block", ({ lister, borrower }) => blockUser(server, lister.id, borrower.id)],
  ["deletion", ({ lister }) => remove(lister)],
])("a %s doesn't deadlock", (_kind, partWays) => {
  test("with a payout", async () => {
    const lister = await aLister(server, { payoutAccountId: "account_1" });
    const booking = await aBooking(server, { lister, state: "returned" });
    server.clock.advance(48 * HOUR_MS);

    const outcomes = await collideAt(
      server,
      "bookingEvents",
      () => checkBooking(server, booking.id),
      () => partWays(booking),
    );

    expect(outcomes).toEqual(BOTH_DONE);
  });

  test("with a ruling", async () => {
    const booking = await aBooking(server, { state: "disputed" });
    const ruling = { reason: "It was only creased.", refundMinor: 0, awardMinor: 0 };

    const outcomes = await collideAt(
      server,
      "bookingEvents",
      () => ruleOnDispute(server, booking.id, ruling),
      () => partWays(booking),
    );

    expect(outcomes).toEqual(BOTH_DONE);
  });

  test("with a review that changes both ratings", async () => {
    const booking = await aBooking(server, { state: "returned" });
    await review(booking, booking.lister);

    const outcomes = await collideAt(
      server,
      "reviews",
      () => review(booking, booking.borrower),
      () => partWays(booking),
    );

    expect(outcomes).toEqual(BOTH_DONE);
  });
});

describe("a deletion doesn't deadlock", () => {
  test("with an edit of a requested outfit", async () => {
    const { lister, item } = await aBooking(server);

    const outcomes = await collideAt(
      server,
      "bookingEvents",
      () => remove(lister),
      () => updateItem(server, lister.id, item.id, { title: "Velvet midi" }),
    );

    expect(outcomes).toEqual(["done", "not_found"]);
  });

  test("with the other party's deletion", async () => {
    const { lister, borrower } = await aBooking(server);

    const outcomes = await collideAt(
      server,
      "bookingEvents",
      () => remove(lister),
      () => remove(borrower),
    );

    expect(outcomes).toEqual(BOTH_DONE);
  });

  test("with a message from the same account", async () => {
    const conversation = await anAnsweredConversation(server);
    server.clock.advance(HOUR_MS);

    const outcomes = await collideAt(
      server,
      "savedItems",
      () => remove(conversation.borrower),
      () => aMessage(server, conversation, conversation.borrower),
    );

    expect(outcomes).toEqual(BOTH_DONE);
  });

  test("with an accept that declines the account's request", async () => {
    const wanted = await aBooking(server);
    const rival = await aBooking(server, { item: wanted.item });

    const outcomes = await collideAt(
      server,
      "ledger",
      () => acceptBooking(server, wanted.listerId, wanted.id),
      () => remove(rival.borrower),
    );

    expect(outcomes).toEqual(BOTH_DONE);
  });
});

test.each([
  ["suspended", suspend],
  ["deleted", remove],
])("a borrower who is %s during checkout is left with no request", async (_how, end) => {
  const [borrower, item] = [await aStudent(server), await anItem(server, await aLister(server))];
  jest.spyOn(server.payments, "saveCard").mockImplementationOnce(async (card) => {
    await end(borrower);
    return server.payments.saveCard(card);
  });

  await expect(aBooking(server, { borrower, item })).rejects.toMatchObject({ code: "forbidden" });

  expect(await allRows(server, "bookings")).toEqual([]);
});

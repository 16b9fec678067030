import { deleteAccount } from "../../src/models/accounts/deleteAccount";
import { aBooking } from "../builders/bookings";
import { anAnsweredConversation } from "../builders/messages";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

async function inboxOf(student) {
  const { body } = await server.as(student).get("/notifications");
  return body.results.map(({ title }) => title);
}

test("the notice of a deleted student's message leaves the other's inbox", async () => {
  const { borrower, lister } = await anAnsweredConversation(server);

  await deleteAccount(server, lister.id);

  expect(await inboxOf(borrower)).toEqual([]);
});

test("of a deleted student's request, only the notice of its cancellation stays", async () => {
  const { borrower, lister } = await aBooking(server);

  await deleteAccount(server, borrower.id);

  expect(await inboxOf(lister)).toEqual([expect.stringMatching(/cancelled/)]);
});

test("notices of other people's requests stay", async () => {
  const { borrower, lister, item } = await aBooking(server);
  await aBooking(server, { lister, item });

  await deleteAccount(server, borrower.id);

  expect(await inboxOf(lister)).toContain("New request");
});

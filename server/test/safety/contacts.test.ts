import { MINUTE_MS } from "@outlend/shared/rules/dates";
import { hideItem } from "../../src/models/items/hideItem";
import { aBooking } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { aConversation, anAnsweredConversation } from "../builders/messages";
import { aStudent } from "../builders/students";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const contactsOf = async (student, query = {}) =>
  (await server.as(student).get("/me/contacts").query(query).expect(200)).body;

test("a lister's contacts include someone who messaged them", async () => {
  const { lister } = await anAnsweredConversation(server);
  expect((await contactsOf(lister)).results).toMatchObject([
    { name: "Mia N.", itemTitle: "Velvet mini" },
  ]);
});

test("someone with a chat and a booking is listed once, with the latest outfit", async () => {
  const { lister, borrower } = await anAnsweredConversation(server);
  server.clock.advance(MINUTE_MS);
  await aBooking(server, { borrower, item: await anItem(server, lister, { title: "Navy suit" }) });
  expect((await contactsOf(borrower)).results).toMatchObject([
    { id: lister.id, itemTitle: "Navy suit" },
  ]);
});

test("a lister doesn't learn who opened a chat and sent nothing", async () => {
  const { lister } = await aConversation(server);
  expect((await contactsOf(lister)).results).toEqual([]);
});

test("the title of an outfit that a moderator hid isn't shown", async () => {
  const { borrower, item } = await anAnsweredConversation(server);
  await hideItem(server, item.id);
  expect((await contactsOf(borrower)).results).toMatchObject([{ itemTitle: "" }]);
});

test("other people's dealings aren't listed", async () => {
  await aBooking(server);
  expect((await contactsOf(await aStudent(server))).results).toEqual([]);
});

test("a blocked person stays listed, so that they can be reported", async () => {
  const { lister, borrower } = await anAnsweredConversation(server);
  await server.as(borrower).put(`/me/blocked-users/${lister.id}`).expect(204);
  expect((await contactsOf(borrower)).results).toMatchObject([{ id: lister.id }]);
});

test("contacts page from the latest to the earliest", async () => {
  const lister = await aLister(server);
  const earlier = await aBooking(server, { lister });
  server.clock.advance(MINUTE_MS);
  const later = await aBooking(server, { lister });

  const first = await contactsOf(lister, { limit: 1 });
  const second = await contactsOf(lister, { limit: 1, cursor: first.nextCursor });

  expect([...first.results, ...second.results]).toMatchObject([
    { id: later.borrowerId },
    { id: earlier.borrowerId },
  ]);
});

import { seedIfEmpty } from "@outlend/dev/seed";
import { loadBundledCampuses } from "@outlend/server/src/models/campuses/loadBundledCampuses";
import { aLister } from "@outlend/server/test/builders/items";
import { aStudent } from "@outlend/server/test/builders/students";

/** Tuesday 1 June, 3 pm in Sydney, so that every run shows the same dates. */
const NOW = "2027-06-01T05:00:00Z";

const findCampus = ({ db }, shortName) =>
  db
    .selectFrom("campuses")
    .select("id")
    .where("shortName", "=", shortName)
    .executeTakeFirstOrThrow();

/** Seeds the server. Gives users' ids by login, and the links that hold an id. */
export async function seed(server) {
  server.clock.set(NOW);
  await loadBundledCampuses(server.db);
  await seedIfEmpty(server);
  await aStudent(server, { email: "newcomer@outlend.example", displayName: "Ava Lee" });
  await aLister(server, {
    email: "new-lister@outlend.example",
    campusId: (await findCampus(server, "UTS City")).id,
  });
  await aStudent(server, { email: "suspended@outlend.example", suspended: true });

  const [users, items, bookings, chats, messages, reports, campuses] = await Promise.all(
    ["users", "items", "bookings", "conversations", "messages", "reports", "campuses"].map(
      (table) => server.db.selectFrom(table).selectAll().execute(),
    ),
  );
  const idOf = (login) => users.find(({ email }) => email === `${login}@outlend.example`).id;
  const involving = (login) => (row) => [row.borrowerId, row.listerId].includes(idOf(login));
  const miasBooking = (side, state) =>
    bookings.find((row) => row[side] === idOf("mia") && row.state === state);
  const gown = items.find(({ title }) => title === "Emerald one-shoulder gown");

  const links = {
    item: `/item/${gown.id}`,
    store: `/store/${gown.storeId}`,
    booking: (state) =>
      `/booking/${(miasBooking("borrowerId", state) ?? miasBooking("listerId", state)).id}`,
    lending: (state) => `/booking/${miasBooking("listerId", state).id}`,
    chatWith: (login) =>
      `/conversation/${chats.filter(involving("mia")).find(involving(login)).id}`,
    adminCases: {
      report: `/admin/reports/${reports.find(({ messageId }) => messageId).id}`,
      flag: `/admin/flags/${messages.find(({ flagged }) => flagged).id}`,
      dispute: `/admin/disputes/${miasBooking("listerId", "disputed").id}`,
      user: `/admin/users/${idOf("mia")}`,
      campus: `/admin/campuses/${campuses.find(({ status }) => status === "pending").id}`,
    },
  };
  return { idOf, links };
}

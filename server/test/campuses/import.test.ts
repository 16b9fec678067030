import { editCampus } from "../../src/models/campuses/editCampus";
import { importCampuses } from "../../src/models/campuses/lists/importCampuses";
import { readCampusList } from "../../src/models/campuses/lists/readCampusList";
import { mergeCampus } from "../../src/models/campuses/mergeCampus";
import { aCampus } from "../builders/campuses";
import { allRows } from "../support/rows";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const aSchool = (name, overrides = {}) => aCampus(server, { name, kind: "school", ...overrides });
const aRow = (name, { locality = "Kensington", lat = -33.917 } = {}) =>
  `${name},school,${locality},NSW,${lat},151.231`;
const stored = () => allRows(server, "campuses");

function importRows(...rows) {
  const list = readCampusList(["name,kind,locality,region,lat,lng", ...rows].join("\n"));
  return importCampuses(server.db, list.rows);
}

test("a second run changes nothing", async () => {
  await importRows(aRow("Hill High"));

  expect(await importRows(aRow("Hill High"))).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
});

test("two runs at once add a campus once", async () => {
  await Promise.all([importRows(aRow("Hill High")), importRows(aRow("Hill High"))]);

  expect(await stored()).toHaveLength(1);
});

test("a campus spelt another way is updated in place", async () => {
  const { id } = await aSchool("St Mary's College");

  await importRows(aRow("The Saint Marys College", { lat: -33.95 }));

  expect(await stored()).toMatchObject([{ id, name: "The Saint Marys College", lat: -33.95 }]);
});

test("a branch with an acronym gets a tidy short name", async () => {
  const row = aRow("Hill University - Coogee (Arts)");
  const list = readCampusList(`name,kind,locality,region,lat,lng,aliases\n${row},HU`);

  await importCampuses(server.db, list.rows);

  expect(await stored()).toMatchObject([{ shortName: "HU Coogee Arts" }]);
});

test("an update keeps what the list is silent on", async () => {
  const extras = { shortName: "Hills", aliases: ["The Hill"], postcode: "2033", prominence: 1 };
  await aSchool("Hill High", extras);

  await importRows(aRow("Hill High", { lat: -33.92 }));

  expect(await stored()).toMatchObject([extras]);
});

test.each([
  ["the next suburb", aRow("Hill Grammar", { locality: "Kingsford" })],
  ["'School' added", aRow("Hill Grammar School")],
  ["a branch added", aRow("Hill Grammar - Senior Campus")],
  ["a founder's name added", aRow("Wentworth Hill Grammar")],
])("a row with %s is reported as a near match and not doubled", async (_difference, row) => {
  const { id } = await aSchool("Hill Grammar");

  expect(await importRows(row)).toMatchObject({ added: 0, nearMatches: [{ campus: { id } }] });
});

test.each([
  ["the girls' school next door", aRow("Hill Girls Grammar")],
  ["its junior school", aRow("Hill Grammar Junior School")],
  ["a namesake a few suburbs away", aRow("Hill Grammar", { locality: "Malabar", lat: -33.96 })],
])("%s is a campus of its own", async (_relation, row) => {
  await aSchool("Hill Grammar");

  expect(await importRows(row)).toMatchObject({ added: 1, nearMatches: [] });
});

test("a campus that one row names exactly isn't taken by a similar row", async () => {
  await aSchool("Hill Grammar");

  const outcome = await importRows(aRow("Hill Grammar - Boat Shed"), aRow("Hill Grammar"));

  expect(outcome).toMatchObject({ added: 1, unchanged: 1, nearMatches: [] });
});

test("a renamed campus keeps its former name as an alias", async () => {
  await aSchool("Hill College Riverview");

  await importRows(aRow("Hill College"));

  expect(await stored()).toMatchObject([{ aliases: ["Hill College Riverview"] }]);
});

test("a moderator's correction outlives an import", async () => {
  const { id } = await aSchool("Hill High");
  await editCampus(server, id, { lat: -33.9 });

  await importRows(aRow("Hill High"));

  expect(await stored()).toMatchObject([{ lat: -33.9 }]);
});

test("an import doesn't bring back a merged campus", async () => {
  const [duplicate, kept] = [await aSchool("Hill High"), await aSchool("Valley College")];
  await mergeCampus(server, duplicate.id, kept.id);

  expect(await importRows(aRow("Hill High"))).toMatchObject({ added: 0, overruled: 1 });
});

import { editCampus } from "../../src/models/campuses/editCampus";
import {
  loadBundledCampuses,
  readBundledCampuses,
} from "../../src/models/campuses/loadBundledCampuses";
import { mergeCampus } from "../../src/models/campuses/mergeCampus";
import { STATES } from "../../src/models/campuses/states";
import { aCampus } from "../builders/campuses";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const named = (pattern) =>
  server.db.selectFrom("campuses").selectAll().where("name", "like", pattern).execute();

test("the bundled list has no bad or repeated row", async () => {
  expect(await readBundledCampuses()).toMatchObject({ badRows: [], skipped: { repeated: 0 } });
});

test("a new database gets schools and universities in every state", async () => {
  await loadBundledCampuses(server.db);

  const pairs = await server.db
    .selectFrom("campuses")
    .select(["region", "kind"])
    .distinct()
    .execute();
  expect(pairs).toHaveLength(STATES.length * 2);
});

test("loading it again adds nothing", async () => {
  await loadBundledCampuses(server.db);

  expect(await loadBundledCampuses(server.db)).toBe(0);
});

test("it neither doubles nor changes a campus imported under a slightly different name", async () => {
  const knox = { name: "Knox Grammar", kind: "school", lat: -33.7241, lng: 151.1192 };
  await aCampus(server, knox);

  await loadBundledCampuses(server.db);

  expect(await named("Knox%")).toMatchObject([knox]);
});

test("it doesn't bring back a campus that a moderator renamed", async () => {
  await loadBundledCampuses(server.db);
  const [knox] = await named("Knox%");
  await editCampus(server, knox.id, { name: "Wahroonga Academy" });

  expect(await loadBundledCampuses(server.db)).toBe(0);
});

test("it doesn't bring back a merged campus", async () => {
  await loadBundledCampuses(server.db);
  const [duplicate, kept] = await named("RMIT%");
  await mergeCampus(server, duplicate.id, kept.id);

  expect(await loadBundledCampuses(server.db)).toBe(0);
});

import { approveCampus } from "../../src/models/campuses/approveCampus";
import { editCampus } from "../../src/models/campuses/editCampus";
import { mergeCampus } from "../../src/models/campuses/mergeCampus";
import { rejectCampus } from "../../src/models/campuses/rejectCampus";
import { aCampus } from "../builders/campuses";
import { aLister, anItem } from "../builders/items";
import { allRows } from "../support/rows";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const BROKEN_HILL = { lat: -31.959, lng: 141.456 };

async function aSuggestionInUse() {
  const nearest = await aCampus(server, { name: "Nearest High" });
  const suggestion = await aCampus(server, {
    name: "Riverbend College",
    status: "pending",
    nearestCampusId: nearest.id,
  });
  const lister = await aLister(server, { campusId: suggestion.id });
  await anItem(server, lister);
  return { nearest, suggestion, lister };
}

test("approval gives a campus the time zone of its real point", async () => {
  const { suggestion } = await aSuggestionInUse();

  await approveCampus(server, suggestion.id, BROKEN_HILL);

  const { body } = await server.visitor.get("/campuses").query({ q: "riverbend" });
  expect(body.results).toMatchObject([{ status: "approved", timeZone: "Australia/Broken_Hill" }]);
});

test("items follow an approved campus to its real point", async () => {
  const { suggestion } = await aSuggestionInUse();

  await approveCampus(server, suggestion.id, BROKEN_HILL);

  expect(await allRows(server, "items")).toMatchObject([BROKEN_HILL]);
});

test("a point at sea is refused", async () => {
  const { suggestion } = await aSuggestionInUse();

  const approval = approveCampus(server, suggestion.id, { lat: 33.9, lng: 151.2 });

  await expect(approval).rejects.toThrow("out at sea");
});

test("rejection moves users, stores and items to the nearest campus", async () => {
  const { nearest, suggestion } = await aSuggestionInUse();

  await rejectCampus(server, suggestion.id);

  for (const table of ["users", "stores", "items"]) {
    expect(await allRows(server, table)).toMatchObject([{ campusId: nearest.id }]);
  }
});

test("a rejected campus's users are told once where they are now", async () => {
  const { suggestion, lister } = await aSuggestionInUse();

  await rejectCampus(server, suggestion.id);

  expect(await allRows(server, "notifications")).toMatchObject([
    { userId: lister.id, body: expect.stringContaining("Nearest High takes its place") },
  ]);
});

test("a listed campus can't be rejected", async () => {
  const { id } = await aCampus(server);

  await expect(rejectCampus(server, id)).rejects.toMatchObject({ code: "conflict" });
});

test("a merge moves items to the other campus and its point", async () => {
  const { suggestion } = await aSuggestionInUse();
  const into = await aCampus(server, BROKEN_HILL);

  await mergeCampus(server, suggestion.id, into.id);

  expect(await allRows(server, "items")).toMatchObject([{ campusId: into.id, ...BROKEN_HILL }]);
});

test("a suggestion whose nearest campus was merged away falls back on its successor", async () => {
  const { nearest, suggestion } = await aSuggestionInUse();
  const successor = await aCampus(server);
  await mergeCampus(server, nearest.id, successor.id);

  await rejectCampus(server, suggestion.id);

  expect(await allRows(server, "users")).toMatchObject([{ campusId: successor.id }]);
});

test("a campus can't be merged into itself", async () => {
  const { id } = await aCampus(server);

  await expect(mergeCampus(server, id, id)).rejects.toMatchObject({ code: "invalid_input" });
});

test("a campus can't be merged into a pending one", async () => {
  const { nearest, suggestion } = await aSuggestionInUse();

  await expect(mergeCampus(server, nearest.id, suggestion.id)).rejects.toThrow("listed campus");
});

test("an edit can't make a twin of a listed campus", async () => {
  await aCampus(server, { name: "Mount View High" });
  const { id } = await aCampus(server);

  await expect(editCampus(server, id, { name: "Mt View High" })).rejects.toThrow("Merge the two");
});

test("a campus with no short name of its own shows its new name", async () => {
  const { id } = await aCampus(server);

  expect(await editCampus(server, id, { name: "Renamed" })).toMatchObject({ shortName: "Renamed" });
});

import { aCampus } from "../builders/campuses";
import { aLister, anItem } from "../builders/items";
import { allRows } from "../support/rows";
import { runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

async function outfitsAt(id) {
  const { body } = await server.visitor.get("/campuses").query({ id }).expect(200);
  return body.results[0].outfitCount;
}

test("only live items are counted", async () => {
  const lister = await aLister(server);
  for (const status of ["live", "live", "draft", "paused", "removed"]) {
    await anItem(server, lister, { status });
  }

  expect(await outfitsAt(lister.store.campusId)).toBe(2);
});

test("pausing an item shows in the very next count", async () => {
  const item = await anItem(server, await aLister(server));
  await outfitsAt(item.campusId);

  await server.db.updateTable("items").set({ status: "paused" }).execute();

  expect(await outfitsAt(item.campusId)).toBe(0);
});

test("a suspended lister's items aren't counted", async () => {
  const item = await anItem(server, await aLister(server, { suspended: true }));

  expect(await outfitsAt(item.campusId)).toBe(0);
});

test("outfits move with their store", async () => {
  const item = await anItem(server, await aLister(server));
  const next = await aCampus(server);

  await server.db.updateTable("stores").set({ campusId: next.id }).execute();

  expect([await outfitsAt(item.campusId), await outfitsAt(next.id)]).toEqual([0, 1]);
});

test("folding a campus's changes into one row keeps its count", async () => {
  const lister = await aLister(server);
  await anItem(server, lister);
  await anItem(server, lister);

  await runScheduledTask(server, "fold_outfit_changes");

  const changes = await allRows(server, "campusOutfitChanges");
  expect(changes).toEqual([{ campusId: lister.store.campusId, change: 2 }]);
});

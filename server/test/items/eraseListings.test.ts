import { eraseListingsOf } from "../../src/models/items/eraseListingsOf";
import { addFriend } from "../../src/models/stores/addFriend";
import { aBooking } from "../builders/bookings";
import { aLister, anItem } from "../builders/items";
import { aReport } from "../builders/reports";
import { allRows } from "../support/rows";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

test("erasing leaves none of a lister's words, photos or area", async () => {
  const lister = await aLister(server);
  await addFriend(server, lister.id, { label: "Jess", payoutSharePct: 70 });
  await anItem(server, lister, { description: "From my formal", ownArea: true, lat: -33.88 });

  await eraseListingsOf(server, lister.id);

  const tables = ["stores", "friendOwners", "items"];
  const left = await Promise.all(tables.map((table) => allRows(server, table)));
  expect(JSON.stringify(left)).not.toMatch(/Spare Rail|Jess|Velvet|my formal|33\.88/i);
  expect(await allRows(server, "photos")).toEqual([]);
});

test("erasing keeps the photos of a booking, out of public view", async () => {
  const { lister, item } = await aBooking(server, { state: "completed" });

  await eraseListingsOf(server, lister.id);

  expect(await allRows(server, "photos")).toMatchObject([{ id: item.photoIds[0], listed: false }]);
});

test("erasing keeps an item with an open report, out of sight", async () => {
  const lister = await aLister(server);
  const item = await anItem(server, lister);
  await aReport(server, { targetUserId: lister.id, itemId: item.id });

  await eraseListingsOf(server, lister.id);

  expect(await allRows(server, "items")).toMatchObject([{ title: item.title, status: "removed" }]);
  expect(await allRows(server, "photos")).toMatchObject([{ id: item.photoIds[0], listed: false }]);
});

test("erasing leaves other stores alone", async () => {
  const item = await anItem(server, await aLister(server));

  await eraseListingsOf(server, (await aLister(server)).id);

  expect(await allRows(server, "items")).toEqual([item]);
  expect(await allRows(server, "photos")).toHaveLength(1);
});

import { addFriend } from "../../src/models/stores/addFriend";
import { aUserBlock } from "../builders/blocks";
import { aLister, anItem } from "../builders/items";
import { aStudent } from "../builders/students";
import { changeRow } from "../support/rows";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

async function aShopper() {
  const lister = await aLister(server);
  const friend = await addFriend(server, lister.id, { label: "Jess", payoutSharePct: 70 });
  const item = await anItem(server, lister, {
    friendOwnerId: friend.id,
    ownArea: true,
    lat: -33.88,
    lng: 151.19,
  });
  const viewer = await aStudent(server);
  const paths = [
    `/stores/${lister.store.id}`,
    `/stores/${lister.store.id}/items`,
    `/items/${item.id}`,
  ];
  const lookAround = () => Promise.all(paths.map((path) => server.as(viewer).get(path)));
  const statuses = async () => (await lookAround()).map(({ status }) => status);
  return { lister, viewer, lookAround, statuses };
}

test("a store shows who runs it and how many outfits it has", async () => {
  const [store] = await (await aShopper()).lookAround();

  expect(store.body).toMatchObject({
    itemCount: 1,
    lister: { name: "Mia N.", photoMatched: true },
  });
});

test("a borrower sees no surname, friend owner or item point", async () => {
  const answers = await (await aShopper()).lookAround();

  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(answers.map(({ text }) => text).join()).not.toMatch(/Nguyen|Jess|friend|33\.88|151\.19/);
});

test("a store and its items are hidden from someone its owner blocked", async () => {
  const { lister, viewer, statuses } = await aShopper();
  await aUserBlock(server, lister, viewer);

  expect(await statuses()).toEqual([404, 404, 404]);
});

test("a store and its items are hidden from someone who blocked its owner", async () => {
  const { lister, viewer, statuses } = await aShopper();
  await aUserBlock(server, viewer, lister);

  expect(await statuses()).toEqual([404, 404, 404]);
});

test("a suspended lister's store and items are hidden", async () => {
  const { lister, statuses } = await aShopper();
  await changeRow(server, "users", lister, { suspended: true });

  expect(await statuses()).toEqual([404, 404, 404]);
});

test("a store's pages hold each live item once, and no others", async () => {
  const lister = await aLister(server);
  const live = [
    await anItem(server, lister),
    await anItem(server, lister),
    await anItem(server, lister),
  ];
  for (const status of ["draft", "paused", "removed"]) await anItem(server, lister, { status });
  const path = `/stores/${lister.store.id}/items?limit=2`;

  const first = await server.as(lister).get(path);
  const second = await server.as(lister).get(`${path}&cursor=${first.body.nextCursor}`);

  const ids = (items) => items.map(({ id }) => id).sort();
  expect(ids([...first.body.results, ...second.body.results])).toEqual(ids(live));
});

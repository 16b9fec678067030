import { changeRow } from "../support/rows";
import { serverForEachTest } from "../support/testServer";
import { aMarket } from "./market";

const server = serverForEachTest();
let market;
beforeEach(async () => {
  market = await aMarket(server);
});

const idsOf = (items) => items.map((item) => item.id).sort();

describe.each(["nearest", "newest", "price"])("sorted by %s", (sort) => {
  test("45 equal items are each shown once, though another is published between pages", async () => {
    const { photoIds } = await market.list({ status: "draft" });
    const listed = [];
    for (let count = 0; count < 45; count++) listed.push(await market.list({ photoIds }));

    const first = await market.get("/items", { sort });
    const latecomer = await market.list();
    const rest = await market.allPages({ sort, cursor: first.nextCursor });

    const shown = [...first.results, ...rest].filter((item) => item.id !== latecomer.id);
    expect(idsOf(shown)).toEqual(idsOf(listed));
  });

  test("paging goes on after the last item shown is removed", async () => {
    const listed = [await market.listAway(1), await market.listAway(2), await market.listAway(3)];
    const first = await market.get("/items", { sort, limit: 1 });
    await changeRow(server, "items", first.results[0], { status: "removed" });
    const rest = await market.allPages({ sort, cursor: first.nextCursor });
    expect(idsOf([...first.results, ...rest])).toEqual(idsOf(listed));
  });
});

test("items at places equally far away are each shown once", async () => {
  const listed = [];
  for (const lng of [0.01, -0.01, 0.01, -0.01, 0.01, -0.01]) {
    listed.push(await market.list({ ownArea: true, lat: 0, lng }));
  }
  expect(idsOf(await market.allPages({ lat: 0, lng: 0, limit: 1 }))).toEqual(idsOf(listed));
});

test("a cursor from one sort is refused by another", async () => {
  await market.list();
  await market.list();
  const { nextCursor: cursor } = await market.get("/items", { sort: "nearest", limit: 1 });
  const response = await server.as(market.borrower).get("/items").query({ sort: "price", cursor });
  expect(response.status).toBe(400);
});

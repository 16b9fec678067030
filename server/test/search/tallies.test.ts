import { aUserBlock } from "../builders/blocks";
import { changeRow } from "../support/rows";
import { runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";
import { aMarket } from "./market";

const server = serverForEachTest();
let market;
beforeEach(async () => {
  market = await aMarket(server);
});

const NOTHING = { total: 0, eventType: [], size: [], colour: [], label: [] };
const wholeMarket = () => market.get("/items/facets");

test("the whole market's counts follow an edit at once", async () => {
  const item = await market.list({ size: "8", label: "Aje" });
  await changeRow(server, "items", item, { size: "12", label: "Zara", labelKey: "zara" });
  expect(await wholeMarket()).toMatchObject({
    total: 1,
    size: [{ value: "12", count: 1 }],
    label: [{ value: "zara", count: 1 }],
  });
});

test("a paused item leaves the whole market's counts", async () => {
  await changeRow(server, "items", await market.list({ label: "Aje" }), { status: "paused" });
  expect(await wholeMarket()).toEqual(NOTHING);
});

test("a blocked lister's items leave the whole market's counts", async () => {
  await market.list({ label: "Aje" });
  await aUserBlock(server, market.borrower, market.lister);
  expect(await wholeMarket()).toEqual(NOTHING);
});

test("folding the tallies changes no count", async () => {
  await market.list({ size: "8", label: "Aje" });
  await changeRow(server, "items", await market.list({ size: "8", label: "Aje" }), { size: "10" });
  const before = await wholeMarket();
  await runScheduledTask(server, "fold_search_tallies");
  expect(await wholeMarket()).toEqual({ ...before, total: 2 });
});

import { changeRow } from "../support/rows";
import { runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";
import { aMarket } from "./market";

const server = serverForEachTest();
let market;
beforeEach(async () => {
  market = await aMarket(server);
});

const suggested = async (q) =>
  (await market.get("/labels", { q })).results.map((label) => label.name);

test.each([
  ["zimm", "Zimmermann"],
  ["zimerman", "Zimmermann"],
  ["ALEMAIS", "Alémais"],
  ["bec and b", "Bec + Bridge"],
  ["polly", "Princess Polly"],
])("%s suggests %s before anyone has listed it", async (q, name) => {
  expect((await suggested(q))[0]).toBe(name);
});

test("a listed label comes before those nobody has listed", async () => {
  await market.list({ label: "Zig Zag Vintage" });
  expect((await suggested("zi")).slice(0, 2)).toEqual(["Zig Zag Vintage", "Zimmermann"]);
});

test("a well-known label is suggested once, in its own spelling", async () => {
  await market.list({ label: "KOOKAI" });
  expect(await suggested("kooka")).toEqual(["Kookaï"]);
});

test("a label leaves the suggestions with its last live item", async () => {
  await changeRow(server, "items", await market.list({ label: "Rude word" }), {
    status: "removed",
  });
  expect(await suggested("rude")).toEqual([]);
});

test("a label that only a suspended lister has isn't suggested", async () => {
  await market.list({ label: "Rude word" });
  await changeRow(server, "users", market.lister, { suspended: true });
  expect(await suggested("rude")).toEqual([]);
});

test("overnight, labels take their commonest spelling and the commonest comes first", async () => {
  for (const label of ["Attic", "nan made", "Nan Made", "Nan Made"]) await market.list({ label });
  await runScheduledTask(server, "recount_search_vocabulary");
  expect((await suggested("")).slice(0, 2)).toEqual(["Nan Made", "Attic"]);
});

import { changeRow } from "../support/rows";
import { runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";
import { aMarket } from "./market";

const server = serverForEachTest();
let market;
beforeEach(async () => {
  market = await aMarket(server);
  await market.list({
    title: "Wool coat",
    colour: "grey",
    size: "m",
    label: "Cue",
    eventTypes: ["casual"],
  });
});

describe("a red silk dress", () => {
  beforeEach(() =>
    market.list({
      title: "Red silk dress",
      label: "Alémais",
      description: "Has pockets. Worn once at St Mary's College.",
      eventTypes: ["formal", "graduation"],
    }),
  );

  test.each([
    ["case and accents", ["alemais", "ALÉMAIS", "Ale\u0301mais"]],
    ["apostrophes", ["St Mary’s", "st marys", "mary's"]],
    ["word order", ["red dress", "dress silk", " silk,  RED "]],
    ["plurals", ["silk dresses", "pocket"]],
    ["a typo", ["slik dress", "silk drass", "silkk", "fromal", "alemias", "rde dress", "dersses"]],
    ["half-typed words", ["dre", "silk d", "alem", "graduati", "pock", "sil dre"]],
    ["a typo in a half-typed word", ["gradaut", "colel"]],
    [
      "words that say nothing",
      [
        "a dress for the formal",
        "red outfit near me",
        "dress size",
        "I need something for year 12 formal",
      ],
    ],
    ["another name for its event", ["prom dress"]],
  ])("is found whatever the %s", async (_, queries) => {
    for (const q of queries) {
      expect([q, await market.titles({ q })]).toEqual([q, ["Red silk dress"]]);
    }
  });

  test("is not found when one word fits only another item", async () => {
    expect(await market.titles({ q: "silk coat" })).toEqual([]);
  });
});

test("a long label is found with two letters missing", async () => {
  await market.list({ label: "Zimmermann" });
  expect(await market.titles({ q: "zimerman" })).toEqual(["Velvet mini"]);
});

test("a label is found however its words are joined", async () => {
  await market.list({ label: "Bec + Bridge" });
  for (const q of ["bec and bridge", "bec&bridge", "becbridge"]) {
    expect(await market.titles({ q })).toEqual(["Velvet mini"]);
  }
});

test.each(["ball gown", "ballgowns"])("%s finds it as one word or two", async (q) => {
  await market.list({ title: "Ball gown" });
  await market.list({ title: "Ballgown" });
  expect(await market.titles({ q })).toHaveLength(2);
});

test("a listed word is not taken for a typo of another", async () => {
  await market.list({ title: "Mini" });
  await market.list({ title: "Midi" });
  expect(await market.titles({ q: "mini" })).toEqual(["Mini"]);
});

test("swapped letters are a likelier slip than a wrong one", async () => {
  await market.list({ title: "Silk" });
  await market.list({ title: "Slip" });
  expect(await market.titles({ q: "slik" })).toEqual(["Silk"]);
});

test("a colour that nobody lists finds nothing, not a word like it", async () => {
  await market.list({ title: "Bold print" });
  expect(await market.titles({ q: "gold" })).toEqual([]);
});

test("a whole word doesn't match a longer one in a description", async () => {
  await market.list({ title: "Linen suit" });
  await market.list({ title: "Gown", description: "Suitable for tall people." });
  expect(await market.titles({ q: "suit" })).toEqual(["Linen suit"]);
});

test("a start that many words share finds all of them", async () => {
  for (const letter of "bcdfghjklmnpqrtvwxzaeiou") await market.list({ title: `Pla${letter}ko` });
  expect(await market.titles({ q: "pla", limit: 50 })).toHaveLength(24);
});

test("one lister's typo doesn't hide the common word from those who make it too", async () => {
  await market.list({ title: "Slik" });
  const { id, ...silk } = await market.list({ title: "Silk" });
  await server.db.insertInto("items").values(Array(400).fill(silk)).execute();
  await runScheduledTask(server, "recount_search_vocabulary");
  expect((await market.get("/items/facets", { q: "slik" })).total).toBe(402);
});

test("a word that is no longer listed is forgotten overnight", async () => {
  await changeRow(server, "items", await market.list({ title: "Slik" }), { title: "Silk" });
  await runScheduledTask(server, "recount_search_vocabulary");
  expect(await market.titles({ q: "slik" })).toEqual(["Silk"]);
});

test("words in other scripts are found", async () => {
  await market.list({ title: "赤い ドレス" });
  expect(await market.titles({ q: "ドレス" })).toEqual(["赤い ドレス"]);
});

test("operators and wildcards are only text", async () => {
  for (const q of [
    "%",
    "_",
    "\\",
    "'; drop table items; --",
    "!zzz | (x:*",
    "constructor",
    "z".repeat(100),
  ]) {
    expect([q, await market.titles({ q })]).toEqual([q, []]);
  }
});

test("a word that expands to hundreds of letters is found", async () => {
  const title = "㌖".repeat(60);
  await market.list({ title });
  expect(await market.titles({ q: title })).toEqual([title]);
});

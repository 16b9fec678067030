import { serverForEachTest } from "../support/testServer";
import { aMarket } from "./market";

const server = serverForEachTest();
let market;
beforeEach(async () => {
  market = await aMarket(server);
});

test("red size 10 formal dress finds that and none of its near misses", async () => {
  await market.list({ title: "Satin dress" });
  await market.list({ title: "Other colour dress", colour: "blue" });
  await market.list({ title: "Bigger dress", size: "12", description: "Too big for a size 10." });
  await market.list({ title: "Other event dress", eventTypes: ["party"] });
  await market.list({ title: "Satin skirt" });
  expect(await market.titles({ q: "red size 10 formal dress" })).toEqual(["Satin dress"]);
});

test.each([
  ["10", ["sz 10", "size10", "AU 10", "Size: AU10", "velvet 10", "size 8 or 10", "sizes 10/12"]],
  ["s", ["size s", "size small", "small"]],
  ["2xl", ["size xxl", "2XL"]],
  ["suit-38", ["size 38"]],
  ["one-size", ["one size"]],
])("size %s is understood as people write it", async (size, queries) => {
  await market.list({ size });
  await market.list({ title: "Another size", size: "14" });
  for (const q of queries) expect([q, await market.titles({ q })]).toEqual([q, ["Velvet mini"]]);
});

test("a range of sizes takes in those between its ends", async () => {
  for (const size of ["8", "10", "12", "14", "16"]) await market.list({ title: size, size });
  expect((await market.titles({ q: "size 10-14" })).sort()).toEqual(["10", "12", "14"]);
});

test("either side of an or will do", async () => {
  for (const colour of ["red", "green", "blue"]) {
    await market.list({ title: `${colour} dress`, colour });
  }
  expect((await market.titles({ q: "red or green dress" })).sort()).toEqual([
    "green dress",
    "red dress",
  ]);
});

test("a gown to wear with heels is not a pair of heels", async () => {
  await market.list({ title: "Gown", description: "Floor length with heels." });
  await market.list({ title: "Silver heels" });
  expect(await market.titles({ q: "heels" })).toEqual(["Silver heels"]);
});

test.each(["under $20", "under 20 dollars", "$20 or less", "max $20/day"])(
  "%s is a top price",
  async (price) => {
    await market.list({ title: "Cheap dress", pricePerDayMinor: 2000 });
    await market.list({ title: "Dear dress", pricePerDayMinor: 2001 });
    expect(await market.titles({ q: `dress ${price}` })).toEqual(["Cheap dress"]);
  },
);

test("a dress is found when its title calls it a gown, a midi or a slip", async () => {
  for (const title of ["Gown", "Midi", "Satin slip", "Midi skirt", "Slip-on loafers"]) {
    await market.list({ title });
  }
  expect((await market.titles({ q: "dresses" })).sort()).toEqual(["Gown", "Midi", "Satin slip"]);
});

test.each([
  ["suits", { title: "Classic tuxedo" }],
  ["shoes", { title: "Patent pumps", size: "shoe-8" }],
  ["sparkly", { title: "Sequinned mini" }],
  ["maroon", { colour: "burgundy" }],
  ["ivory", { colour: "cream" }],
  ["gray", { colour: "grey" }],
  ["LBD", { title: "Ruched mini", colour: "black" }],
  ["navy blue", { colour: "navy" }],
  ["baby pink", { colour: "pink" }],
  ["men’s navy suit", { title: "Wool suit", colour: "navy" }],
  ["long frock", { title: "Tiered maxi" }],
  ["cheap wedding guest dress", { eventTypes: ["wedding"] }],
  ["job interview", { eventTypes: ["interview"] }],
  ["21st", { eventTypes: ["party"] }],
])("%s finds %j", async (q, listing) => {
  await market.list(listing);
  expect(await market.titles({ q })).toHaveLength(1);
});

test.each(["dre", "drass"])("%s finds all that dress does", async (q) => {
  for (const title of ["Dress", "Gown"]) await market.list({ title });
  expect(await market.titles({ q })).toHaveLength(2);
});

describe("an ivory suit with black lapels", () => {
  beforeEach(() =>
    market.list({ title: "Ivory suit", colour: "cream", description: "Black lapels." }),
  );

  test("is not a black suit", async () => {
    expect(await market.titles({ q: "black suit" })).toEqual([]);
  });

  test("is found by its black lapels", async () => {
    expect(await market.titles({ q: "suit with black lapels" })).toEqual(["Ivory suit"]);
  });
});

import { COUNTED_LABELS } from "@outlend/shared/contracts/search";
import { serverForEachTest } from "../support/testServer";
import { aMarket, blockDates } from "./market";

const server = serverForEachTest();
let market;
beforeEach(async () => {
  market = await aMarket(server);
});

const facets = (query = {}) => market.get("/items/facets", query);
const alternatives = (query) => market.get("/items/alternatives", query);

test("each option is counted given the other filters, not its own", async () => {
  await market.list({ size: "10", colour: "red", label: "Aje", eventTypes: ["formal", "ball"] });
  await market.list({ size: "8", colour: "red" });
  await market.list({ size: "8", colour: "blue" });
  expect(await facets({ size: "10", colour: "red" })).toEqual({
    total: 1,
    eventType: [
      { value: "ball", count: 1 },
      { value: "formal", count: 1 },
    ],
    size: [
      { value: "10", count: 1 },
      { value: "8", count: 1 },
    ],
    colour: [{ value: "red", count: 1 }],
    label: [{ value: "aje", name: "Aje", count: 1 }],
  });
});

test("spellings of a label are counted as one", async () => {
  for (const label of ["Maëve & Co.", "maeve and co", "MAEVE+CO"]) await market.list({ label });
  expect((await facets()).label).toEqual([{ value: "maeveco", name: "Maëve & Co.", count: 3 }]);
});

test("searching the label list narrows only that list", async () => {
  for (const label of ["Zimmermann", "Aje"]) await market.list({ label });
  expect(await facets({ labelQ: "zim" })).toMatchObject({
    total: 2,
    label: [{ name: "Zimmermann" }],
  });
});

test("a chosen label is counted however many are commoner", async () => {
  const { photoIds } = await market.list({ label: "Zulu" });
  for (let n = 0; n <= COUNTED_LABELS; n++) await market.list({ label: `Label ${n}`, photoIds });
  expect((await facets({ label: "Zulu" })).label).toContainEqual({
    value: "zulu",
    name: "Zulu",
    count: 1,
  });
});

describe("an empty search", () => {
  test("is offered the first wider radius that finds something", async () => {
    for (const km of [14, 18, 45]) await market.listAway(km);
    expect((await alternatives({ radiusKm: 5 })).widerRadius).toEqual({ radiusKm: 20, count: 2 });
  });

  test("is told the filter whose removal helps most", async () => {
    await market.list({ size: "8", colour: "blue" });
    await market.list({ size: "12", colour: "blue" });
    await market.list({ size: "10", colour: "red" });
    expect(await alternatives({ size: "10", colour: "blue", radiusKm: 5 })).toEqual({
      widerRadius: null,
      withoutFilter: { filter: "size", count: 2 },
    });
  });

  test("is told when the dates are what is in the way", async () => {
    await blockDates(server, await market.list(), "2035-06-10", "2035-06-12");
    const { withoutFilter } = await alternatives({ q: "velvet", from: "2035-06-11" });
    expect(withoutFilter).toEqual({ filter: "dates", count: 1 });
  });

  test("is offered another colour nearby before the same one far away", async () => {
    await market.list({ colour: "blue" });
    for (const km of [700, 800]) await market.listAway(km);
    const { withoutFilter } = await alternatives({ colour: "red", radiusKm: 50 });
    expect(withoutFilter).toEqual({ filter: "colour", count: 1 });
  });

  test("is offered any distance when nothing else helps", async () => {
    await market.listAway(700);
    const { withoutFilter } = await alternatives({ colour: "red", radiusKm: 10 });
    expect(withoutFilter).toEqual({ filter: "radiusKm", count: 1 });
  });

  test("is offered nothing when no one change would help", async () => {
    await market.list();
    expect(await alternatives({ size: "8", colour: "blue" })).toEqual({
      widerRadius: null,
      withoutFilter: null,
    });
  });
});

import { OPENING_FILTERS } from "@/hooks/search/filters";
import { KEPT_RESULTS, keptKeyOf, withLatest } from "@/hooks/search/keptResults";
import { anItemSummary } from "../server/items";

const keysKeptOf = (keys) =>
  keys.reduce((kept, key) => withLatest(kept, { key, results: [] }), []).map(({ key }) => key);

test("only the latest five searches are kept", () => {
  expect(keysKeptOf([..."abcdefg"])).toEqual([..."gfedc"]);
});

test("a search that is run again is kept once", () => {
  expect(keysKeptOf([..."aba"])).toEqual([..."ab"]);
});

test("the search that the app opens on is never pushed out", () => {
  const opening = keptKeyOf({ filters: OPENING_FILTERS, sort: "nearest" });

  expect(keysKeptOf([opening, ..."abcdefg"])).toContain(opening);
});

test("only the start of a long scroll is kept", () => {
  const results = Array.from({ length: 200 }, () => anItemSummary());

  expect(withLatest([], { key: "a", results })[0].results).toHaveLength(KEPT_RESULTS);
});

test("distances aren't kept", () => {
  const [kept] = withLatest([], { key: "a", results: [anItemSummary({ distanceKm: 2 })] });

  expect(kept.results[0].distanceKm).toBeNull();
});

import { MAX_SEARCH_NAME_LENGTH } from "@outlend/shared/contracts/saved";
import { nameSearch } from "@/format/filters";
import { OPENING_FILTERS } from "@/hooks/search/filters";

const nameOf = (filters) => nameSearch({ ...OPENING_FILTERS, ...filters }, "AUD");

test("a search is named by its text and then its filters", () => {
  expect(nameOf({ q: " silk ", size: ["10"], maxPriceMinor: 2000 })).toBe(
    "“silk” · Size 10 · Up to $20",
  );
});

test("a long name is cut to what the server takes", () => {
  expect(nameOf({ q: "a".repeat(100) })).toHaveLength(MAX_SEARCH_NAME_LENGTH);
});

test("the cut never halves an emoji", () => {
  expect(nameOf({ q: `${"a".repeat(77)}👗👗` })).toMatch(/a…$/);
});

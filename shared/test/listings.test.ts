import fc from "fast-check";
import { addDays, listDays } from "../rules/dates";
import { mergeRanges } from "../rules/listings";

const june = (first, last) => ({
  startDate: addDays("2035-05-31", first),
  endDate: addDays("2035-05-31", last),
});

test("ranges that touch or overlap become one", () => {
  expect(mergeRanges([june(13, 14), june(10, 12), june(11, 11), june(16, 16)])).toEqual([
    june(10, 14),
    june(16, 16),
  ]);
});

test("merging keeps every day once, in order", () => {
  const range = fc.tuple(fc.nat(40), fc.nat(6)).map(([first, more]) => june(first, first + more));
  fc.assert(
    fc.property(fc.array(range), (ranges) => {
      const days = [...new Set(ranges.flatMap(listDays))].sort();
      expect(mergeRanges(ranges).flatMap(listDays)).toEqual(days);
    }),
    { seed: 1 },
  );
});

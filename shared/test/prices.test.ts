import fc from "fast-check";
import { parsePrice, priceAsTyped } from "../rules/prices";

test.each([
  ["7.5", 750],
  ["$7.50", 750],
  ["7,50", 750],
  [" A$ 7 ", 700],
  ["7.50 AUD", 750],
  ["7,50 €", 750],
  ["7.", 700],
  [".5", 50],
  ["19.99", 1999],
  ["1,200", 120_000],
  ["1,200.50", 120_050],
  ["1 200,50", 120_050],
  ["0", 0],
])("%j is read as %d cents", (typed, minor) => {
  expect(parsePrice(typed)).toBe(minor);
});

test.each(["", "$", "ten", "-5", "7.505", "1.200", "0,500", "7.5.0", "7 50", "1e3", "5-10"])(
  "%j isn't guessed at",
  (typed) => {
    expect(parsePrice(typed)).toBeNull();
  },
);

test("a price put in a field reads back the same", () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (minor) => {
      expect(parsePrice(priceAsTyped(minor))).toBe(minor);
    }),
    { seed: 1 },
  );
});

import fc from "fast-check";
import { firstInOrder } from "../../src/models/campuses/search/firstInOrder";

const ascending = (a, b) => a - b;

test("it gives what sorting everything would", () => {
  const numbers = fc.array(fc.nat(50), { maxLength: 200, size: "max" });
  fc.assert(
    fc.property(numbers, fc.integer({ min: 1, max: 20 }), (items, count) => {
      const sorted = [...items].sort(ascending);

      expect(firstInOrder(items, count, ascending)).toEqual(sorted.slice(0, count));
    }),
    { seed: 1 },
  );
});

import fc from "fast-check";
import { percentOf } from "../rules/money";
import { settle } from "../rules/settlement";

const agreed = { rentalMinor: 2250, depositMinor: 4000, friendSharePct: 70 };

test("an award adds no commission", () => {
  expect(settle(agreed, { refundMinor: 0, awardMinor: 4000 }).commissionMinor).toBe(225);
});

test("every settlement shares out exactly the rental and the deposit, in whole cents", () => {
  const cents = fc.nat(1_000_000);
  const percent = fc.nat(100);

  const addsUp = fc.property(
    cents,
    cents,
    percent,
    percent,
    percent,
    (rentalMinor, depositMinor, friendSharePct, refundPct, awardPct) => {
      const outcome = {
        refundMinor: percentOf(rentalMinor, refundPct),
        awardMinor: percentOf(depositMinor, awardPct),
      };
      // The award is inside the two shares.
      const { awardMinor, ...sharedOut } = settle(
        { rentalMinor, depositMinor, friendSharePct },
        outcome,
      );
      const parts = Object.values(sharedOut);

      expect(parts.every((part) => Number.isInteger(part) && part >= 0)).toBe(true);
      expect(parts.reduce((sum, part) => sum + part)).toBe(rentalMinor + depositMinor);
    },
  );

  fc.assert(addsUp, { seed: 2035, numRuns: 1000 });
});

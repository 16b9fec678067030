import fc from "fast-check";
import { commissionOn, quoteRental, splitRental } from "../rules/money";

test("a quote is the days times the rate, plus the deposit", () => {
  const quote = quoteRental({ pricePerDayMinor: 750, depositMinor: 4000 }, 3);

  expect(quote).toMatchObject({ rentalMinor: 2250, totalMinor: 6250 });
});

test.each([
  [1124, 112],
  [1125, 113],
])("commission on %i rounds half-up to %i", (rentalMinor, commissionMinor) => {
  expect(commissionOn(rentalMinor)).toBe(commissionMinor);
});

test("a friend's share rounds half-up and the runner gets the rest", () => {
  expect(splitRental(2250, 70)).toMatchObject({ friendShareMinor: 1418, runnerShareMinor: 607 });
});

test("the shares of any rental add up to it", () => {
  const addsUp = fc.property(fc.nat(10_000_000), fc.nat(100), (rentalMinor, friendPct) => {
    const { commissionMinor, friendShareMinor, runnerShareMinor } = splitRental(
      rentalMinor,
      friendPct,
    );
    expect(commissionMinor + friendShareMinor + runnerShareMinor).toBe(rentalMinor);
  });

  fc.assert(addsUp, { seed: 1 });
});

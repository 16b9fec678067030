import { labelKey } from "../rules/spelling";

test.each([
  ["Alémais", "ALEMAIS"],
  ["Bec + Bridge", "bec and bridge"],
  ["Levi’s", "levis"],
])("%j and %j are one label", (one, other) => {
  expect(labelKey(one)).toBe(labelKey(other));
});

import { ageOn, publicName } from "../rules/people";

test.each([
  ["Mia Nguyen", "Mia N."],
  ["  Jean-Luc  van der berg ", "Jean-Luc B."],
  ["Zoë", "Zoë"],
])("others see %j as %j", (displayName, shown) => {
  expect(publicName(displayName)).toBe(shown);
});

test("an age goes up on the birthday", () => {
  expect([ageOn("2010-03-14", "2028-03-13"), ageOn("2010-03-14", "2028-03-14")]).toEqual([17, 18]);
});

import { z } from "zod";
import { idSchema, latSchema, minorSchema, repeatable } from "../contracts/common";

const messageFor = (schema, input) => schema.safeParse(input).error.issues[0].message;

test.each([
  ["a missing value", z.string(), undefined, "Fill this in."],
  ["a value of the wrong type", z.boolean(), "yes", "That should be true or false."],
  ["a fraction of a cent", minorSchema, 0.5, "That should be a whole number."],
  ["a number that is too small", minorSchema, -1, "That should be at least 0."],
  ["a number that is too big", latSchema, 91, "That should be at most 90."],
  ["a long text", z.string().max(2), "abc", "Keep it to 2 characters."],
  ["a long list", repeatable(z.string()), Array(51).fill("red"), "Choose no more than 50."],
  ["an unknown option", z.enum(["ios", "android"]), "web", "Choose one of these: ios, android."],
  ["any other problem", z.url(), "nowhere", "That doesn't look right. Check it and try again."],
])("%s is explained in plain words", (_, schema, input, message) => {
  expect(messageFor(schema, input)).toBe(message);
});

test("a schema's own words come first", () => {
  expect(messageFor(idSchema, "7")).toBe("That isn't a valid id.");
});

import { readSettings, settingsSchema } from "../../src/settings";
import { TEST_ENVIRONMENT } from "../support/testServer";

const read = (overrides) =>
  readSettings(settingsSchema, {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: "postgres://localhost/outlend",
    ...overrides,
  });

test("there is no default secret", () => {
  expect(() => read({ TOKEN_SECRET: undefined })).toThrow(/TOKEN_SECRET/);
});

test("every setting at fault is named at once", () => {
  expect(() => read({ DATABASE_URL: "mysql://x", PORT: "many" })).toThrow(/DATABASE_URL.*PORT/s);
});

test("an empty setting takes its default", () => {
  expect(read({ CURRENCY: "" }).CURRENCY).toBe("AUD");
});

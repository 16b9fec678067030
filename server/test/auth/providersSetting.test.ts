import { readSettings, settingsSchema } from "../../src/settings";

const read = (OIDC_PROVIDERS) =>
  readSettings(settingsSchema.pick({ OIDC_PROVIDERS: true }), { OIDC_PROVIDERS }).OIDC_PROVIDERS;

test("no issuer is trusted unless the operator sets one", () => {
  expect(read("")).toEqual([]);
});

test("a setting that isn't JSON is named, with an example", () => {
  expect(() => read("google")).toThrow(/OIDC_PROVIDERS: Give a JSON list/);
});

test("an issuer on plain HTTP is refused", () => {
  const provider = { name: "Uni", issuer: "http://login.uni.example", clientId: "outlend" };

  expect(() => read(JSON.stringify([provider]))).toThrow(/https/);
});

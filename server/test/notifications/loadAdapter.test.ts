import path from "node:path";
import { loadAdapter } from "../../src/services/loadAdapter";

const load = (file) =>
  loadAdapter("PUSH_ADAPTER", path.join(__dirname, "adapters", file), ["send"]);

test("the adapter is what the module's default export returns", async () => {
  const adapter = await load("complete.ts");
  expect(await adapter.send()).toBe("sent");
});

test.each([
  ["missing.ts", /^PUSH_ADAPTER: .* couldn't be loaded/],
  ["notAFunction.ts", /^PUSH_ADAPTER: .* must have a function as its default export/],
  ["withoutSend.ts", /^PUSH_ADAPTER: .* gave an adapter without send/],
])("loading %s names the setting and the fault", async (file, message) => {
  await expect(load(file)).rejects.toThrow(message);
});

import withOperatorSettings from "@/app.config";
import { readApiUrl } from "@/services/device/apiUrl";

afterEach(() => {
  process.env.NODE_ENV = "test";
});

function buildRelease(address) {
  Object.assign(process.env, { NODE_ENV: "production", EXPO_PUBLIC_API_URL: address });
  return withOperatorSettings({ config: { name: "Outlend" } });
}

test.each([undefined, "", "api.example.com", "https://", "http://api.example.com"])(
  "a release isn't built with %j as the server's address",
  (address) => {
    expect(() => buildRelease(address)).toThrow("Set EXPO_PUBLIC_API_URL");
  },
);

test("a release is built with an https address", () => {
  expect(buildRelease("https://api.example.com")).toMatchObject({ name: "Outlend" });
});

test("a slash at the end of the address is dropped", () => {
  expect(readApiUrl("https://api.example.com/")).toBe("https://api.example.com");
});

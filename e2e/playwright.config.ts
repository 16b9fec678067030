import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./support/chromium";

export default defineConfig({
  testDir: "journeys",
  globalSetup: require.resolve("@outlend/server/test/support/createTemplate.ts"),
  globalTeardown: require.resolve("@outlend/server/test/support/dropTemplate.ts"),
  forbidOnly: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: chromiumOptions(),
    locale: "en-AU",
    timezoneId: "Australia/Sydney",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});

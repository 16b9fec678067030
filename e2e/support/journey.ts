import { expect, test as base } from "@playwright/test";
import { openPhone, servePreview } from "./preview";
import { startThrowawayServer } from "./throwawayServer";

export { expect };

export const test = base.extend({
  /** The real server on an empty database, as the server's own tests have it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const server = await startThrowawayServer(process.env.TEST_TEMPLATE);
    await provide(server);
    await server.stop();
  },

  /** `await phone(student, link)` opens one more phone. Without a student, it is signed out. */
  phone: async ({ browser, server }, provide) => {
    const preview = await servePreview(server);
    const phones = [];
    const crashes = [];
    await provide(async (student, link = "/", options = {}) => {
      const page = await openPhone(browser, preview, {
        student,
        now: server.clock.now(),
        ...options,
      });
      phones.push(page);
      page.on("pageerror", (error) => crashes.push(error));
      await page.goto(link);
      return page;
    });
    for (const page of phones) await page.context().close();
    await preview.stop();
    expect(crashes).toEqual([]);
  },
});

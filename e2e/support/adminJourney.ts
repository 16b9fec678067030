import { STAFF_COOKIE } from "@outlend/server/src/middlewares/staffGuard";
import { aModerator } from "@outlend/server/test/builders/moderators";
import { expect, test as base } from "./journey";

export { expect };

export const test = base.extend({
  /** `await admin("/reports")` opens the built admin as kim@example.com, a signed-in moderator. */
  admin: async ({ page, server }, provide) => {
    const { token } = await aModerator(server, { email: "kim@example.com" });
    await page.context().addCookies([{ name: STAFF_COOKIE, value: token, url: server.url }]);
    await page.setViewportSize({ width: 1024, height: 720 });
    const crashes = [];
    page.on("pageerror", (error) => crashes.push(error));

    await provide(async (link) => {
      await page.goto(`${server.url}/admin${link}`);
      return page;
    });
    expect(crashes).toEqual([]);
  },
});

export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const field = (page, name) => page.getByLabel(name, { exact: true });
export const follow = (page, name) => page.getByRole("main").getByRole("link", { name }).click();
export const goTo = (page, name) =>
  page.getByRole("navigation").getByRole("link", { name }).click();

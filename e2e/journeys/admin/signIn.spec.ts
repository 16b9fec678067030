import { removeModerator } from "@outlend/server/src/models/moderation/staff/moderators";
import { aModerator, STAFF_PASSWORD } from "@outlend/server/test/builders/moderators";
import { button, expect, field, goTo, test } from "../../support/adminJourney";

test("a deep link survives a mistyped password and the sign-in", async ({ page, server }) => {
  const { email } = await aModerator(server);
  await page.goto(`${server.url}/admin/audit-log`);

  await field(page, "Email").fill(email);
  await field(page, "Password").fill("a typo");
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toHaveText("That email and password don't match.");
  await field(page, "Password").fill(STAFF_PASSWORD);
  await button(page, "Sign in").click();

  await expect(page.getByRole("heading", { name: "Audit log" })).toBeVisible();
});

test("signing out holds after a reload", async ({ admin }) => {
  const page = await admin("");

  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  await page.reload();

  await expect(button(page, "Sign in")).toBeVisible();
});

test("a removed moderator is shown out at their next click", async ({ admin, server }) => {
  const page = await admin("/users");
  await expect(page.getByText("Nobody found")).toBeVisible();

  await removeModerator(server, "kim@example.com");
  await goTo(page, "Reports");

  await expect(button(page, "Sign in")).toBeVisible();
});

test("a page that failed to load can be tried again", async ({ admin }) => {
  const page = await admin("/users");
  await expect(page.getByText("Nobody found")).toBeVisible();

  await page.context().setOffline(true);
  await goTo(page, "Reports");
  await expect(page.getByRole("alert")).toContainText("The server didn't answer.");
  await page.context().setOffline(false);
  await button(page, "Try again").click();

  await expect(page.getByText("All clear")).toBeVisible();
});

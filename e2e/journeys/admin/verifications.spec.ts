import { approveVerification } from "@outlend/server/src/models/moderation/verifications/verificationDecisions";
import { aModerator } from "@outlend/server/test/builders/moderators";
import { aStudent } from "@outlend/server/test/builders/students";
import { aVerification } from "@outlend/server/test/builders/verifications";
import { noticesFor } from "@outlend/server/test/support/staffCalls";
import { button, expect, field, test } from "../../support/adminJourney";

async function aTryBy(server, displayName) {
  server.clock.advance(1000);
  const student = await aStudent(server, { displayName, verification: "none" });
  return aVerification(server, { student });
}

async function expectOnDesk(page, name) {
  await expect(page.getByRole("main").getByText(name)).toBeVisible();
  await expect(page.getByRole("img", { name: "Photo ID" })).toHaveJSProperty("naturalWidth", 60);
}

test("the queue is cleared by keyboard alone", async ({ admin, server }) => {
  const ana = await aTryBy(server, "Ana Silva");
  const ben = await aTryBy(server, "Ben Cole");
  const page = await admin("/verifications");

  await expectOnDesk(page, "Ana Silva");
  await page.keyboard.press("j");
  await expectOnDesk(page, "Ben Cole");
  await page.keyboard.press("a");
  await expectOnDesk(page, "Ana Silva");
  await page.keyboard.press("r");
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.keyboard.press("1");

  await expect(page.getByText("All clear")).toBeVisible();
  expect((await server.as(ben.student).get("/me")).body.verification).toBe("verified");
  expect((await noticesFor(server, ana.student))[0].body).toContain("We couldn't read your ID.");
});

test("typing a reason of one's own sets off no shortcut", async ({ admin, server }) => {
  const { student } = await aTryBy(server, "Ana Silva");
  const page = await admin("/verifications");
  await expectOnDesk(page, "Ana Silva");

  await page.keyboard.press("r");
  await field(page, "Or write your own").pressSequentially("That card ran out in 2031.");
  await button(page, "Reject with this reason").click();

  await expect(page.getByText("All clear")).toBeVisible();
  expect(await noticesFor(server, student)).toMatchObject([{ body: "That card ran out in 2031." }]);
});

test("a case that a colleague took first says so, and the next comes up", async ({
  admin,
  server,
}) => {
  const { id } = await aTryBy(server, "Ana Silva");
  await aTryBy(server, "Ben Cole");
  const page = await admin("/verifications");
  await expectOnDesk(page, "Ana Silva");

  await approveVerification(server, (await aModerator(server)).id, id);
  await page.keyboard.press("a");

  await expect(page.getByRole("status")).toContainText("already decided");
  await expectOnDesk(page, "Ben Cole");
});

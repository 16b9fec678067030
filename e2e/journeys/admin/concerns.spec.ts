import { hideMessage } from "@outlend/server/src/models/messages/hideMessage";
import { aFlaggedMessage, aReportOfItem } from "@outlend/server/test/builders/cases";
import { aLister, anItem } from "@outlend/server/test/builders/items";
import { aReport } from "@outlend/server/test/builders/reports";
import { aStudent } from "@outlend/server/test/builders/students";
import { noticesFor } from "@outlend/server/test/support/staffCalls";
import { button, expect, field, follow, goTo, test } from "../../support/adminJourney";

test("an under-18's report is first in the queue, and its item is hidden", async ({
  admin,
  server,
}) => {
  await aReport(server);
  server.clock.advance(1000);
  const reporter = await aStudent(server, { dob: "2019-01-01" });
  const lister = await aLister(server);
  const item = await anItem(server, lister, { title: "Too-cheap gown" });
  await aReportOfItem(server, item, reporter);
  const page = await admin("/");

  await follow(page, /Reports 2/);
  await expect(page.getByRole("row").nth(1)).toContainText("Under 18");
  await follow(page, "Looks like a scam");
  await expect(page.getByRole("region", { name: "The item" })).toContainText("Too-cheap gown");
  await field(page, "Note").fill("Stolen photos.");
  await page.getByLabel("Hide this item").check();
  await button(page, "Resolve").click();

  await expect(page.getByRole("navigation").getByRole("link", { name: "Reports 1" })).toBeVisible();
  expect((await server.as(reporter).get(`/items/${item.id}`)).status).toBe(404);
  expect((await noticesFor(server, reporter))[0].body).toContain("has hidden the item");
});

test("a flag's thread is read and the flag resolved, and the log shows both", async ({
  admin,
  server,
}) => {
  const { body } = await aFlaggedMessage(server);
  const page = await admin("/flags");

  await follow(page, "Contact details in a chat");
  await button(page, "Open conversation").click();
  await expect(page.getByRole("region", { name: "Messages about" })).toContainText(body);
  await field(page, "Note").fill("First time, between adults.");
  await button(page, "Resolve").click();
  await expect(page.getByText("All clear")).toBeVisible();
  await goTo(page, "Audit log");

  await expect(page.getByRole("row")).toContainText([
    /Resolved a flag.*First time.*kim@example.com/,
    /Read messages for a flag/,
  ]);
});

test("a message that was hidden by mistake is unhidden", async ({ admin, server }) => {
  const { id, body, conversation } = await aFlaggedMessage(server);
  await hideMessage(server, id);
  const page = await admin(`/flags/${id}`);

  await button(page, "Unhide message").click();
  await field(page, "Reason").fill("I misread it.");
  await button(page, "Unhide").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  const chat = await server
    .as(conversation.lister)
    .get(`/conversations/${conversation.id}/messages`);
  expect(chat.body.results).toMatchObject([{ body }]);
});

test("a false alarm is cleared without typing", async ({ admin, server }) => {
  const page = await admin(`/flags/${(await aFlaggedMessage(server)).id}`);

  await button(page, "A false alarm.").click();
  await button(page, "Resolve").click();

  await expect(page.getByText("All clear")).toBeVisible();
});

test("markup in a report is shown as it was typed", async ({ admin, server }) => {
  const details = "<b>Bold</b> &amp; <img src=x>";
  const page = await admin(`/reports/${(await aReport(server, { details })).id}`);

  await expect(page.getByText(details)).toBeVisible();
});

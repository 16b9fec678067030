import { aLister, anItem } from "@outlend/server/test/builders/items";
import { aStudent } from "@outlend/server/test/builders/students";
import { expect, test } from "../../support/journey";
import { fillIn, openTab, press, see } from "../../support/phoneSteps";

async function sendFirstMessage(page, words) {
  await fillIn(page, { Message: words });
  await press(page, "Send");
  await press(page, "Not now");
}

test("a question and its answer each reach the other phone as they are sent", async ({
  server,
  phone,
}) => {
  const lister = await aLister(server, { displayName: "Zoe Park" });
  const item = await anItem(server, lister);
  const zoe = await phone(lister);
  await see(zoe, "Browse");
  const mia = await phone(await aStudent(server), `/item/${item.id}`);

  await press(mia, "Message");
  await sendFirstMessage(mia, "Does it run true to size?");
  await openTab(zoe, "Messages, 1 waiting");
  await press(zoe, /1 unread, Does it run true to size/);
  await sendFirstMessage(zoe, "Yes, a true 10.");

  await expect(zoe.getByLabel("Mia N.: Does it run true to size?")).toBeVisible();
  await expect(mia.getByLabel("Zoe P.: Yes, a true 10.")).toBeVisible();
});

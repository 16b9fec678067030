import { aBooking } from "@outlend/server/test/builders/bookings";
import { anAnsweredConversation } from "@outlend/server/test/builders/messages";
import { runDueJobs } from "@outlend/server/test/support/runJobs";
import { button, expect, field, follow, test } from "../../support/adminJourney";

const region = (page, name) => page.getByRole("region", { name });

test("a dispute's evidence is all on one page", async ({ admin, server }) => {
  const { item, borrower } = await anAnsweredConversation(server);
  await aBooking(server, { state: "disputed", item, borrower });
  const page = await admin("/disputes");

  await follow(page, item.title);

  await expect(region(page, "What they reported")).toContainText("The outfit is damaged");
  await expect(region(page, "The outfit as agreed")).toContainText("Main library entrance");
  await expect(region(page, "Timeline")).toContainText("Issue reported by the lister");
  await expect(region(page, "Messages about")).toContainText("Does it run true to size?");
  await expect(region(page, "Ledger")).toContainText("$22.50");
});

test("a ruling moves the money that its preview showed", async ({ admin, server }) => {
  const { id } = await aBooking(server, { state: "disputed" });
  const page = await admin(`/disputes/${id}`);

  await field(page, "Rental refund").fill("2.5");
  await field(page, "Deposit award").fill("$15");
  await field(page, "Reason").fill("The hem was torn.");
  const preview = region(page, "Who gets what").getByRole("definition");
  await expect(preview).toHaveText(["$2.50", "$25.00", "$33.00", "$2.00"]);
  await button(page, "Rule and complete booking").click();
  await expect(region(page, "The ruling")).toContainText("The hem was torn.");
  await runDueJobs(server);

  expect(await server.payments.totals()).toMatchObject({
    capturedMinor: 2250 + 1500,
    refundedMinor: 250,
    heldMinor: 0,
  });
});

test("Enter after the first amount doesn't send half a ruling", async ({ admin, server }) => {
  const { id } = await aBooking(server, { state: "disputed" });
  const page = await admin(`/disputes/${id}`);

  await field(page, "Reason").fill("The hem was torn.");
  await field(page, "Rental refund").press("Enter");
  await field(page, "Deposit award").fill("15");
  await button(page, "Rule and complete booking").click();

  await expect(region(page, "Ledger")).toContainText("$15.00");
});

test("too large an award is explained, and the reason is kept", async ({ admin, server }) => {
  const { id } = await aBooking(server, { state: "disputed" });
  const page = await admin(`/disputes/${id}`);

  await field(page, "Deposit award").fill("400");
  await field(page, "Reason").fill("The hem was torn.");
  await button(page, "Rule and complete booking").click();

  await expect(field(page, "Deposit award")).toHaveAccessibleDescription(
    "Award the deposit at most.",
  );
  await expect(field(page, "Reason")).toHaveValue("The hem was torn.");
});

import { aBooking } from "@outlend/server/test/builders/bookings";
import { aStudent } from "@outlend/server/test/builders/students";
import { button, expect, field, follow, goTo, test } from "../../support/adminJourney";

async function actWithReason(page, action, confirm) {
  await button(page, action).click();
  await field(page, "Reason").fill("Checked by email.");
  await button(page, confirm).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("a student is found, suspended and restored", async ({ admin, server }) => {
  const student = await aStudent(server, { displayName: "Ben Cole" });
  await aStudent(server, { displayName: "Ana Silva" });
  const page = await admin("/users");

  await page.getByRole("searchbox").fill("cole");
  await expect(page.getByRole("row")).toHaveText([/Student/, /Ben Cole/]);
  await follow(page, "Ben Cole");

  await actWithReason(page, "Suspend account", "Suspend");
  expect((await server.as(student).get("/items")).status).toBe(403);
  await actWithReason(page, "Restore account", "Restore");
  expect((await server.as(student).get("/items")).status).toBe(200);
});

test("an outfit out with a suspended borrower is confirmed back", async ({ admin, server }) => {
  const { id, itemTitle, borrower, lister } = await aBooking(server, { state: "handed_over" });
  const page = await admin(`/users/${borrower.id}`);

  await actWithReason(page, "Suspend account", "Suspend");
  await goTo(page, "Disputes 1");
  await expect(page.getByRole("heading", { name: "Disputes" })).toBeVisible();
  await follow(page, itemTitle);
  await actWithReason(page, "Confirm return", "Yes, it's back");

  expect((await server.as(lister).get(`/bookings/${id}`)).body.state).toBe("returned");
});

test("an account is deleted on its owner's behalf", async ({ admin, server }) => {
  const student = await aStudent(server);
  const page = await admin(`/users/${student.id}`);

  await actWithReason(page, "Delete account", "Delete");

  await expect(page.getByRole("heading", { name: "Deleted account" })).toBeVisible();
  expect((await server.as(student).get("/me")).status).toBe(401);
});

test("a long list loads a page at a time", async ({ admin, server }) => {
  for (let count = 0; count < 21; count++) await aStudent(server);
  const page = await admin("/users");
  const students = page.getByRole("link", { name: "Mia Nguyen" });
  await expect(students).toHaveCount(20);

  await button(page, "Show more").click();

  await expect(students).toHaveCount(21);
});

import { aCampus } from "@outlend/server/test/builders/campuses";
import { aCampusSuggestion } from "@outlend/server/test/builders/cases";
import { aStudent } from "@outlend/server/test/builders/students";
import { button, expect, field, follow, test } from "../../support/adminJourney";

const search = async (server, q) =>
  (await server.visitor.get("/campuses").query({ q })).body.results;
const campusIdOf = async (server, student) => (await server.as(student).get("/me")).body.campusId;

test("an approved suggestion is found at its real point", async ({ admin, server }) => {
  const { name } = await aCampusSuggestion(server);
  const page = await admin("/campuses");

  await follow(page, name);
  await button(page, "Approve campus").click();
  await expect(field(page, "Point")).toHaveAccessibleDescription(/Enter the latitude/);
  await field(page, "Point").fill(" -33.92,  151.25 ");
  await button(page, "Approve campus").click();

  await expect(page.getByText("All clear")).toBeVisible();
  await expect.poll(() => search(server, name)).toMatchObject([{ name, lat: -33.92, lng: 151.25 }]);
});

test("a duplicate is merged, and its student moves across", async ({ admin, server }) => {
  const listed = await aCampus(server, { name: "Harbourview College", locality: "Bronte" });
  const { id } = await aCampusSuggestion(server, { name: "Harborview College" });
  const student = await aStudent(server, { campusId: id });
  const page = await admin(`/campuses/${id}`);

  await button(page, "Merge into Harbourview College").click();
  await button(page, "Merge campuses").click();

  await expect(page.getByText("All clear")).toBeVisible();
  expect(await campusIdOf(server, student)).toBe(listed.id);
});

test("a rejected suggestion's student moves to the nearest campus", async ({ admin, server }) => {
  const { id, nearest } = await aCampusSuggestion(server);
  const student = await aStudent(server, { campusId: id });
  const page = await admin(`/campuses/${id}`);

  await button(page, "Reject suggestion").click();
  await button(page, "Reject").click();

  await expect(page.getByText("All clear")).toBeVisible();
  expect(await campusIdOf(server, student)).toBe(nearest.id);
});

test("a new alias finds its campus", async ({ admin, server }) => {
  const { id, name } = await aCampus(server, { name: "Coogee University" });
  const page = await admin("/campuses");

  await button(page, "Listed").click();
  await follow(page, name);
  await field(page, "Aliases").fill("\n Sandcastle \n\n");
  await button(page, "Save changes").click();

  await expect.poll(() => search(server, "sandcastle")).toMatchObject([{ id }]);
});

import { fillPath } from "@outlend/shared/contracts/endpoint";
import { STAFF_COOKIE } from "../../src/middlewares/staffGuard";
import { privatePhoto } from "../../src/models/photos/photoLinks";
import { routes } from "../../src/routes";
import { aModerator } from "../builders/moderators";
import { aVerification } from "../builders/verifications";
import { asNewModerator } from "../support/staffCalls";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const STAFF_ENDPOINTS = routes
  .map(({ endpoint }) => endpoint)
  .filter(({ path }) => path.startsWith("/admin") && !path.endsWith("/sign-in"));

test("a student's token opens no staff route, in the header or in the cookie", async () => {
  const { id, student } = await aVerification(server);
  const cookie = `${STAFF_COOKIE}=${server.tokenFor(student)}`;

  const statuses = new Set();
  for (const { method, path } of STAFF_ENDPOINTS) {
    const link = fillPath(path, { id, threadId: id, kind: "report" });
    statuses.add((await server.as(student)[method](link).set("Cookie", cookie)).status);
  }

  expect([...statuses]).toEqual([401]);
});

test("no photo link opens an ID photo, even a signed one held by its owner", async () => {
  const { idPhotoId, student } = await aVerification(server);

  await server.as(student).get(privatePhoto(server, idPhotoId).url).expect(404);
});

test("a moderator's token doesn't sign in as a student", async () => {
  const { token, cookie } = await aModerator(server);

  await server.visitor.get("/me").auth(token, { type: "bearer" }).set("Cookie", cookie).expect(401);
});

test("a page on a sibling subdomain can't use a moderator's cookie", async () => {
  const staff = await asNewModerator(server);

  await staff.post("/sign-out").set("Sec-Fetch-Site", "same-site").expect(403);
});

test("an unknown staff call is a 404, not the admin's page", async () => {
  const { body } = await server.visitor.get("/admin/api/nothing");

  expect(body.error.code).toBe("not_found");
});

import { DAY_MS } from "@outlend/shared/rules/dates";
import { awaitingReview } from "../../src/models/campuses/awaitingReview";
import { aCampus } from "../builders/campuses";
import { aStudent, PASSWORD } from "../builders/students";
import { runScheduledTask } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const PERTH = { region: "WA", lat: -31.98, lng: 115.818, timeZone: "Australia/Perth" };
let nearest;
beforeEach(async () => {
  nearest = await aCampus(server, {
    name: "St Mary's College",
    locality: "Mount Lawley",
    ...PERTH,
  });
});

const suggest = (caller, fields = {}) =>
  caller.post("/campuses").send({
    name: "Riverbend College",
    kind: "school",
    locality: "Nedlands",
    nearestCampusId: nearest.id,
    ...fields,
  });

const signUpAt = (campusId) =>
  server.visitor.post("/auth/signup").send({
    email: "mia@example.com",
    password: PASSWORD,
    displayName: "Mia Nguyen",
    dob: "2015-03-14",
    acceptedTerms: true,
    campusId,
  });

const campusIds = () => server.db.selectFrom("campuses").select("id");
const reviewQueue = () => campusIds().where(awaitingReview).execute();

test("a suggestion is pending, with the nearest campus's point and time zone", async () => {
  const { body } = await suggest(server.as(await aStudent(server))).expect(201);

  expect(body).toMatchObject({ name: "Riverbend College", status: "pending", ...PERTH });
});

test("a student's suggestion goes straight to the moderators", async () => {
  const { body } = await suggest(server.as(await aStudent(server)));

  expect(await reviewQueue()).toEqual([{ id: body.id }]);
});

test("search doesn't offer a pending campus", async () => {
  await suggest(server.visitor).expect(201);

  const { body } = await server.visitor.get("/campuses").query({ q: "riverbend" });

  expect(body.results).toEqual([]);
});

test("a visitor's suggestion reaches the moderators only once they sign up with it", async () => {
  const { body } = await suggest(server.visitor);
  expect(await reviewQueue()).toEqual([]);

  await signUpAt(body.id).expect(201);

  expect(await reviewQueue()).toEqual([{ id: body.id }]);
});

test("after a week, only suggestions that someone signed up with remain", async () => {
  await suggest(server.visitor, { name: "Abandoned College" }).expect(201);
  const { body: used } = await suggest(server.visitor);
  await signUpAt(used.id);

  server.clock.advance(8 * DAY_MS);
  await runScheduledTask(server, "clear_abandoned_suggestions");

  expect(await campusIds().where("status", "=", "pending").execute()).toEqual([{ id: used.id }]);
});

test("classmates who suggest the same campus share it", async () => {
  const { body: first } = await suggest(server.visitor).expect(201);
  const { body: second } = await suggest(server.visitor, { name: " river bend COLLEGE" });

  expect(second.id).toBe(first.id);
});

test("suggesting a listed campus gives that campus", async () => {
  const { body } = await suggest(server.visitor, {
    name: "Saint Marys College",
    locality: "Mt Lawley",
  });

  expect(body).toMatchObject({ id: nearest.id, status: "approved" });
});

test("a pending campus can't be the nearest listed one", async () => {
  const { body: pending } = await suggest(server.visitor);

  const { body } = await suggest(server.visitor, { nearestCampusId: pending.id }).expect(400);

  expect(body.error.fields).toEqual({ nearestCampusId: "Choose a campus from the list." });
});

test("a name holding contact details is refused", async () => {
  const { body } = await suggest(server.visitor, { name: "Text me 0412 345 678" }).expect(400);

  expect(body.error.fields).toHaveProperty("name");
});

test("a student's sixth suggestion in a day is refused", async () => {
  const student = server.as(await aStudent(server));
  for (let made = 0; made < 5; made += 1) await suggest(student).expect(201);

  const { status } = await suggest(student);

  expect(status).toBe(429);
});

test("visitors at one address are refused after sixty suggestions in an hour", async () => {
  for (let made = 0; made < 60; made += 1) await suggest(server.visitor).expect(201);

  const { status } = await suggest(server.visitor);

  expect(status).toBe(429);
});

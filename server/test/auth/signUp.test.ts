import { aCampus } from "../builders/campuses";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const signUp = (overrides = {}) =>
  server.visitor.post("/auth/signup").send({
    email: "mia@example.com",
    password: "a long password",
    displayName: "Mia Nguyen",
    dob: "2015-03-14",
    acceptedTerms: true,
    ...overrides,
  });

test("a new account is signed in and unverified", async () => {
  const campus = await aCampus(server);
  const { body } = await signUp({ campusId: campus.id }).expect(201);

  const me = await server.as(body).get("/me").expect(200);

  expect(me.body).toMatchObject({ verification: "none", campus: { name: campus.name } });
});

test("an email that differs only in case and spaces is already taken", async () => {
  await signUp();

  const { body } = await signUp({ email: " Mia@Example.com " }).expect(409);

  expect(body.error.code).toBe("email_taken");
});

test("someone a day short of 13 is refused", async () => {
  const { body } = await signUp({ dob: "2022-06-02" }).expect(400);

  expect(body.error.fields.dob).toMatch(/at least 13/);
});

test("someone can join on their 13th birthday", async () => {
  const { body } = await signUp({ dob: "2022-06-01" }).expect(201);

  expect(body.user.under18).toBe(true);
});

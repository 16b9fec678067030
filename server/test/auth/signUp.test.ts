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

test.each(["Mia 0412 345 678", "mia@example.com", "Mia www.miasclothes.com"])(
  "the contact details in the name %p are refused",
  async (displayName) => {
    const { body } = await signUp({ displayName }).expect(400);

    expect(body.error.fields.displayName).toMatch(/contact details/);
  },
);

test.each(["Zoë O'Brien-Smith", "李明", "J.R. St. John"])(
  "the name %p is kept as written",
  async (displayName) => {
    const { body } = await signUp({ displayName }).expect(201);

    expect(body.user.displayName).toBe(displayName);
  },
);

test("a name that shows as blank is refused", async () => {
  const { body } = await signUp({ displayName: "\u3164" }).expect(400);

  expect(body.error.fields.displayName).toBe("Tell us your name.");
});

test("nobody joins without accepting the terms", async () => {
  const { body } = await signUp({ acceptedTerms: false }).expect(400);

  expect(body.error.fields.acceptedTerms).toMatch(/Accept the terms/);
});

test("a password longer than bcrypt reads is refused, not cut short", async () => {
  const { body } = await signUp({ password: "é".repeat(37) }).expect(400);

  expect(body.error.fields.password).toMatch(/too long/);
});

import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const postJson = (text) => server.visitor.post("/auth/login").type("json").send(text);

test("malformed JSON answers 400", async () => {
  const { status, body } = await postJson('{"email": ');

  expect([status, body.error.code]).toEqual([400, "invalid_input"]);
});

test("a 2 MB JSON body answers 413", async () => {
  const { status, body } = await postJson(JSON.stringify({ email: "a".repeat(2_000_000) }));

  expect([status, body.error.code]).toEqual([413, "too_large"]);
});

test("an unknown path answers 404 in the usual shape", async () => {
  const { status, body } = await server.visitor.get("/nowhere");

  expect([status, body.error.code]).toEqual([404, "not_found"]);
});

test("each field at fault gets its own message", async () => {
  const { body } = await postJson(JSON.stringify({ email: "mia" }));

  expect(Object.keys(body.error.fields)).toEqual(["email", "password"]);
});

test("a page of more than 50 is refused in plain words", async () => {
  const { body } = await server.visitor.get("/campuses?limit=51").expect(400);

  expect(body.error.message).toBe("Ask for 1 to 50 results at a time.");
});

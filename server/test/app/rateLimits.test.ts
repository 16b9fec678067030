import { aStudent } from "../builders/students";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest({ REQUESTS_PER_MINUTE_BY_ACCOUNT: "2" });

async function aStudentAtTheLimit() {
  const student = await aStudent(server);
  await server.as(student).get("/me").expect(200);
  await server.as(student).get("/me").expect(200);
  return student;
}

test("an account past its limit is refused", async () => {
  const student = await aStudentAtTheLimit();

  expect((await server.as(student).get("/me")).status).toBe(429);
});

test("one busy account doesn't hold up another on the same address", async () => {
  await aStudentAtTheLimit();
  const classmate = await aStudent(server);

  expect((await server.as(classmate).get("/me")).status).toBe(200);
});

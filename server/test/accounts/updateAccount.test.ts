import { randomUUID } from "node:crypto";
import { aCampus } from "../builders/campuses";
import { aStudent } from "../builders/students";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const update = (student, changes) => server.as(student).patch("/me").send(changes);

test("a new name leaves the campus as it was", async () => {
  const campus = await aCampus(server);
  const mia = await aStudent(server, { campusId: campus.id });

  const { body } = await update(mia, { displayName: " Mia Tran " }).expect(200);

  expect(body).toMatchObject({ displayName: "Mia Tran", campusId: campus.id });
});

test("a student can move to another campus", async () => {
  const campus = await aCampus(server);

  const { body } = await update(await aStudent(server), { campusId: campus.id }).expect(200);

  expect(body.campus.name).toBe(campus.name);
});

test("a student can clear their campus", async () => {
  const mia = await aStudent(server, { campusId: (await aCampus(server)).id });

  const { body } = await update(mia, { campusId: null }).expect(200);

  expect(body.campus).toBeNull();
});

test("an unknown campus is refused", async () => {
  const { body } = await update(await aStudent(server), { campusId: randomUUID() }).expect(400);

  expect(body.error.fields).toHaveProperty("campusId");
});

test("contact details can't become a name", async () => {
  const { body } = await update(await aStudent(server), { displayName: "Mia 0412 345 678" });

  expect(body.error.fields.displayName).toMatch(/contact details/);
});

test("nothing but the name and campus can be changed", async () => {
  const mia = await aStudent(server, { verification: "none" });

  const { body } = await update(mia, { dob: "1990-01-01", verification: "verified" }).expect(200);

  expect(body).toMatchObject({ dob: mia.dob, verification: "none" });
});

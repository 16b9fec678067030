import { startSignIn } from "../../src/models/auth/signIns";
import { registerDevice } from "../../src/models/notifications/registerDevice";
import { createDevicePushSender } from "../../src/services/push/devicePushSender";
import { pushTopic } from "../../src/services/push/socketPushSender";
import { aStudent } from "../builders/students";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const register = (signIn, token) =>
  server.as(signIn).put("/me/device").send({ platform: "ios", token }).expect(200);

/** Pushes to the student through an adapter, and gives the tokens that it was handed. */
async function tokensPushedTo(student, { topic = "bookings", answer = async () => "sent" } = {}) {
  const send = jest.fn(answer);
  await createDevicePushSender(server.db, { send }).send(student.id, "Title", "Body", { topic });
  return send.mock.calls.map(([device]) => device.token).sort();
}

test("a push goes to each of the student's phones, and nobody else's", async () => {
  const mia = await aStudent(server);
  await register(mia, "phone");
  await register(await startSignIn(server, mia.id), "tablet");
  await register(await aStudent(server), "someone-else");
  expect(await tokensPushedTo(mia)).toEqual(["phone", "tablet"]);
});

test("signing out ends a phone's pushes", async () => {
  const mia = await aStudent(server);
  await register(mia, "phone");
  await server.visitor.post("/auth/logout").send({ refreshToken: mia.refreshToken }).expect(204);
  expect(await tokensPushedTo(mia)).toEqual([]);
});

test("a phone's new token replaces its old one", async () => {
  const mia = await aStudent(server);
  await register(mia, "old");
  await register(mia, "new");
  expect(await tokensPushedTo(mia)).toEqual(["new"]);
});

test("a shared phone gets only the pushes of whoever signed in last", async () => {
  const [mia, zoe] = [await aStudent(server), await aStudent(server)];
  await register(mia, "shared");
  await register(zoe, "shared");
  expect([await tokensPushedTo(mia), await tokensPushedTo(zoe)]).toEqual([[], ["shared"]]);
});

test("a token that the adapter calls unregistered is forgotten", async () => {
  const mia = await aStudent(server);
  await register(mia, "phone");
  await tokensPushedTo(mia, { answer: async () => "unregistered" });
  expect(await tokensPushedTo(mia)).toEqual([]);
});

test("a return reminder is pushed like anything else", async () => {
  const mia = await aStudent(server);
  await register(mia, "phone");
  expect(await tokensPushedTo(mia, { topic: "reminders" })).toEqual(["phone"]);
});

test("without an adapter, a phone is told that it won't get pushes", async () => {
  const { body } = await register(await aStudent(server), "phone");
  expect(body).toEqual({ pushes: false });
});

test("with an adapter, a phone is told that it will get pushes", async () => {
  await aStudent(server);
  const signIn = await server.db.selectFrom("signIns").select("id").executeTakeFirstOrThrow();
  const push = createDevicePushSender(server.db, { send: async () => "sent" });
  const receipt = await registerDevice({ ...server, push }, signIn.id, {
    platform: "ios",
    token: "phone",
  });
  expect(receipt).toEqual({ pushes: true });
});

test("an adapter's failure fails the push, so that it is retried", async () => {
  const mia = await aStudent(server);
  await register(mia, "phone");
  const answer = () => Promise.reject(new Error("Down"));
  await expect(tokensPushedTo(mia, { answer })).rejects.toThrow("Down");
});

test("with an adapter, open apps still hear over the socket", async () => {
  const mia = await aStudent(server);
  const heard = new Promise((resolve) => server.broadcasts.on(pushTopic, resolve));
  await tokensPushedTo(mia);
  expect(await heard).toMatchObject({ userId: mia.id, title: "Title" });
});

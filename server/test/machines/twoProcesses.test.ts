import { HOUR_MS } from "@outlend/shared/rules/dates";
import { BANK_ACCOUNT } from "../builders/earnings";
import { aLister, anItem } from "../builders/items";
import { aNotice } from "../builders/notices";
import { aJpeg } from "../builders/photos";
import { aStudent } from "../builders/students";
import { bookingCalls } from "../support/bookingCalls";
import { neighboursOf } from "../support/neighbours";
import { socketOf } from "../support/sockets";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();
const { aProcess, anotherServer } = neighboursOf(server);

/** A student whose phone only ever talks to one of the processes. */
async function onOwnProcess(student) {
  const api = await aProcess("api");
  const socket = await socketOf(api, student);
  async function hears(type, data) {
    const wanted = expect.objectContaining({ type, data: expect.objectContaining(data) });
    for (;;) {
      const frame = await socket.next();
      if (wanted.asymmetricMatch(frame)) return frame.data;
    }
  }
  return { api, http: api.as(student), socket, hears };
}

test("a rental, with chat, runs from question to payout across two processes", async () => {
  const [lister, borrower] = [await aLister(server), await aStudent(server)];
  const item = await anItem(server, lister);
  const [zoe, mia] = await Promise.all([onOwnProcess(lister), onOwnProcess(borrower)]);
  await zoe.http.put("/me/payout-account").send(BANK_ACCOUNT).expect(200);

  const started = await mia.http.post("/conversations").send({ itemId: item.id }).expect(201);
  const conversationId = started.body.id;
  mia.socket.send("message:send", { conversationId, body: "Is it lined?" });
  await zoe.hears("message:new", { body: "Is it lined?" });

  const photo = await zoe.http.post("/photos").attach("photo", await aJpeg(), "lining.jpg");
  zoe.socket.send("message:send", { conversationId, body: "It is.", photoUrl: photo.body.url });
  const reply = await mia.hears("message:new", { body: "It is." });
  await mia.http.get(reply.photoUrl).expect(200);

  const { id } = (await bookingCalls(mia.api).checkOut(borrower, item).expect(201)).body;
  await zoe.hears("booking:update", { id, state: "requested" });
  const accepted = await zoe.http.post(`/bookings/${id}/accept`).expect(200);
  await mia.hears("booking:update", { id, state: "accepted" });

  const code = accepted.body.handoverCode;
  await mia.http.post(`/bookings/${id}/handover`).send({ code }).expect(200);
  await zoe.hears("booking:update", { id, state: "handed_over" });
  await zoe.http.post(`/bookings/${id}/return`).expect(200);
  await mia.hears("booking:update", { id, state: "returned" });

  await bookingCalls(server).passTime(48 * HOUR_MS);
  await mia.hears("booking:update", { id, state: "completed" });
  expect(await server.payments.totals()).toEqual({
    heldMinor: 0,
    capturedMinor: 2250,
    refundedMinor: 0,
    paidOutMinor: 2025,
  });
});

test("a worker that runs apart opens no port, and its pushes reach an API's sockets", async () => {
  const worker = await aProcess("jobs");
  const student = await aStudent(server);
  const socket = await socketOf(server, student);

  await aNotice(server, student);

  expect(worker.url).toBeUndefined();
  expect(await socket.next()).toMatchObject({ type: "notification:new" });
});

test("wrong passwords are counted across servers", async () => {
  const other = await anotherServer();
  const { email } = await aStudent(server);
  const guess = (api) => api.visitor.post("/auth/login").send({ email, password: "a wrong guess" });

  for (let tries = 0; tries < 10; tries++) await guess(server).expect(401);

  expect((await guess(other)).status).toBe(429);
});

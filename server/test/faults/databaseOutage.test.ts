import { anAnsweredConversation, aMessage } from "../builders/messages";
import { aNotice } from "../builders/notices";
import { aStudent } from "../builders/students";
import { eventually } from "../support/eventually";
import { neighboursOf } from "../support/neighbours";
import { socketOf } from "../support/sockets";
import { serverForEachTest } from "../support/testServer";
import { holdNextMail, withTableLocked } from "./holdUps";

const server = serverForEachTest();
const { aProcess, aRelay, anotherServer } = neighboursOf(server);

const IMPATIENT = { DATABASE_TIMEOUT_MS: "2500" };
const RECONNECT = 1013;

const rename = (api, student) => api.as(student).patch("/me").send({ displayName: "Mia Park" });

describe("when PostgreSQL's connections drop", () => {
  test("calls under way get 503, and the same process then serves again", async () => {
    const relay = await aRelay();
    const api = await aProcess("both", { DATABASE_URL: relay.url });
    const students = await Promise.all(Array.from({ length: 12 }, () => aStudent(server)));
    let answered = 0;

    const refusals = await Promise.all(
      students.map(async (student) => {
        for (;;) {
          const { status } = await rename(api, student);
          if (status !== 200) return status;
          if (++answered === 50) relay.cut();
        }
      }),
    );
    relay.restore();

    expect(new Set(refusals)).toEqual(new Set([503]));
    expect((await rename(api, students[0])).status).toBe(200);
  });

  test("a worker that can't record a finished job carries on with the next", async () => {
    const relay = await aRelay();
    const worker = await aProcess("jobs", { DATABASE_URL: relay.url });
    const student = await aStudent(server);
    const held = holdNextMail(server);
    await aNotice(server, student, { title: "Before", alsoByEmail: true });
    const letThrough = await held;

    relay.cut();
    const metOutage = worker.logged("Background work met an outage");
    letThrough();
    await metOutage;
    relay.restore();
    await aNotice(server, student, { title: "After", alsoByEmail: true });

    await eventually(() => expect(server.mail.sent.map((mail) => mail.subject)).toContain("After"));
  });

  test("the health check answers 503", async () => {
    const relay = await aRelay();
    const api = await anotherServer({ DATABASE_URL: relay.url });

    relay.cut();

    expect((await api.visitor.get("/health")).status).toBe(503);
  });

  test("a message is refused in a way that lets the phone send it again", async () => {
    const relay = await aRelay();
    const api = await anotherServer({ DATABASE_URL: relay.url });
    const { id: conversationId, borrower } = await anAnsweredConversation(server);
    const socket = await socketOf(api, borrower);

    relay.cut();
    const answer = await socket.ask("message:send", { conversationId, body: "Hi", clientId: "1" });

    expect(answer).toMatchObject({ type: "error", data: { code: "unavailable", clientId: "1" } });
  });
});

test.each(["cut", "silence"])(
  "after a %s, phones reconnect and hear live events",
  async (fault) => {
    const relay = await aRelay();
    const api = await anotherServer({ ...IMPATIENT, DATABASE_URL: relay.url });
    const conversation = await anAnsweredConversation(server);
    const before = await socketOf(api, conversation.borrower);

    relay[fault]();
    relay.restore();
    expect(await before.closed).toBe(RECONNECT);
    const after = await socketOf(api, conversation.borrower);
    await aMessage(server, conversation, conversation.lister, { body: "Still there?" });

    expect(await after.next()).toMatchObject({ data: { body: "Still there?" } });
  },
);

describe("when PostgreSQL stops answering", () => {
  test("a call gets 503, and the next doesn't inherit its connection", async () => {
    const relay = await aRelay();
    const api = await anotherServer({ ...IMPATIENT, DATABASE_URL: relay.url });
    const student = await aStudent(server);
    await rename(api, student).expect(200);

    relay.silence();
    const during = await rename(api, student);
    relay.restore();
    const after = await rename(api, student);

    expect([during.status, after.status]).toEqual([503, 200]);
  });

  test("a call that is stuck behind a lock gets 503 and changes nothing", async () => {
    const api = await anotherServer(IMPATIENT);
    const student = await aStudent(server);

    const { status } = await withTableLocked(server, "users", () => rename(api, student));

    expect(status).toBe(503);
    expect((await server.as(student).get("/me")).body.displayName).toBe(student.displayName);
  });
});

import { CLOSE_CODES } from "@outlend/shared/contracts/socket";
import { HOUR_MS, MINUTE_MS } from "@outlend/shared/rules/dates";
import { sql } from "kysely";
import { once } from "node:events";
import { startSignIn } from "../../src/models/auth/signIns";
import {
  HEARTBEAT_MS,
  MAX_FRAME_BYTES,
  MAX_SOCKETS_PER_USER,
} from "../../src/realtime/attachSockets";
import { broadcast } from "../../src/realtime/broadcasts";
import { FRAMES_PER_MINUTE } from "../../src/realtime/Connection";
import { bookingChangedTopic, closeSocketsOf } from "../../src/realtime/userEvents";
import { createSocketPushSender } from "../../src/services/push/socketPushSender";
import { aStudent } from "../builders/students";
import { openSocket, socketOf } from "../support/sockets";
import { serverForEachTest, startServer } from "../support/testServer";

const server = serverForEachTest();

const PONG = { type: "pong", data: null };

async function aConnectedStudent() {
  const student = await aStudent(server);
  return { student, socket: await socketOf(server, student) };
}

describe("who may connect", () => {
  test.each(["", "not-a-token"])("the token %j is turned away", async (token) => {
    await expect(openSocket(server, token)).rejects.toThrow("401");
  });

  test("a suspended student is turned away", async () => {
    const student = await aStudent(server, { suspended: true });

    await expect(socketOf(server, student)).rejects.toThrow("403");
  });

  test("one student can hold only so many sockets", async () => {
    const student = await aStudent(server);
    for (let opened = 0; opened < MAX_SOCKETS_PER_USER; opened++) await socketOf(server, student);

    await expect(socketOf(server, student)).rejects.toThrow("429");
  });
});

describe("when a socket closes", () => {
  test("an idle socket closes as its token expires", async () => {
    const { accessToken } = await aStudent(server);
    server.clock.advance(15 * MINUTE_MS - 1);

    const socket = await openSocket(server, accessToken);

    expect(await socket.closed).toBe(CLOSE_CODES.unauthenticated);
  });

  test("a frame sent on an expired token closes the socket", async () => {
    const { student, socket } = await aConnectedStudent();
    server.clock.advance(HOUR_MS);

    socket.send("message:read", { conversationId: student.id });

    expect(await socket.closed).toBe(CLOSE_CODES.unauthenticated);
  });

  test("a suspension closes it", async () => {
    const { student, socket } = await aConnectedStudent();

    await server.db.updateTable("users").set({ suspended: true }).execute();
    await closeSocketsOf(server, student.id);

    expect(await socket.closed).toBe(CLOSE_CODES.suspended);
  });

  test("signing out closes that phone's socket and no other", async () => {
    const { student, socket } = await aConnectedStudent();
    const otherPhone = await socketOf(server, await startSignIn(server, student.id));

    await server.visitor.post("/auth/logout").send({ refreshToken: student.refreshToken });

    expect(await socket.closed).toBe(CLOSE_CODES.unauthenticated);
    expect(await otherPhone.ask("ping")).toEqual(PONG);
  });

  test("phones are asked to reconnect after the server has missed broadcasts", async () => {
    const { socket } = await aConnectedStudent();

    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`.execute(server.db);

    expect(await socket.closed).toBe(1013);
  });

  test("the heartbeat drops a phone that has stopped answering, and keeps one that hasn't", async () => {
    const intervals = jest.spyOn(global, "setInterval");
    const second = await startServer(server.environment);
    const [beat] = intervals.mock.calls.findLast(([, delay]) => delay === HEARTBEAT_MS);
    intervals.mockRestore();
    const { accessToken } = await aStudent(server);
    const silent = await openSocket(second, accessToken, { autoPong: false });
    const answering = await openSocket(second, accessToken);

    beat();
    await once(answering.raw, "ping");
    await answering.ask("ping");
    beat();

    expect(await silent.closed).toBe(1006);
    expect(await answering.ask("ping")).toEqual(PONG);
    await second.stop();
  });
});

describe("bad frames", () => {
  test.each([
    ["text that isn't JSON", "{hello"],
    ["null", "null"],
    ["bytes", Buffer.from([0xff, 0x00])],
    ["an unknown type", '{"type":"message:delete","data":{}}'],
    ["a message without data", '{"type":"message:send"}'],
  ])("%s gets an error frame, and the socket stays open", async (_kind, frame) => {
    const { socket } = await aConnectedStudent();

    socket.raw.send(frame);

    expect(await socket.next()).toMatchObject({ type: "error", data: { code: "invalid_input" } });
    expect(await socket.ask("ping")).toEqual(PONG);
  });

  test("an oversized frame closes its socket, and the server carries on", async () => {
    const { socket } = await aConnectedStudent();

    socket.raw.send("x".repeat(MAX_FRAME_BYTES + 1));

    expect(await socket.closed).toBe(1009);
    await server.visitor.get("/health").expect(200);
  });

  test("frames past the rate are refused until the minute is up", async () => {
    const { socket } = await aConnectedStudent();
    for (let sent = 0; sent < FRAMES_PER_MINUTE; sent++) socket.send("ping");
    await socket.take(FRAMES_PER_MINUTE);

    expect((await socket.ask("ping")).data.code).toBe("too_many_requests");
    server.clock.advance(MINUTE_MS);
    expect(await socket.ask("ping")).toEqual(PONG);
  });
});

describe("events from other areas", () => {
  test("a booking's change reaches its parties and nobody else", async () => {
    const party = await aConnectedStudent();
    const stranger = await aConnectedStudent();
    const change = { id: "booking", state: "accepted" };

    await broadcast(server.db, bookingChangedTopic, { userIds: [party.student.id], ...change });

    expect(await party.socket.next()).toEqual({ type: "booking:update", data: change });
    expect(await stranger.socket.ask("ping")).toEqual(PONG);
  });

  test("a push arrives as notification:new", async () => {
    const { student, socket } = await aConnectedStudent();

    await createSocketPushSender(server.db).send(student.id, "Due back", "By 8 pm", { link: "/" });

    expect(await socket.next()).toEqual({
      type: "notification:new",
      data: { title: "Due back", body: "By 8 pm", data: { link: "/" } },
    });
  });
});

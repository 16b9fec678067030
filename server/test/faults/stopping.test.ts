import { sql } from "kysely";
import { once } from "node:events";
import { Agent } from "node:http";
import { connect } from "node:net";
import { aNotice } from "../builders/notices";
import { aStudent } from "../builders/students";
import { neighboursOf } from "../support/neighbours";
import { socketOf } from "../support/sockets";
import { serverForEachTest } from "../support/testServer";
import { holdNextMail, untilWaitingForLocks, withTableLocked } from "./holdUps";

const server = serverForEachTest();
const { aProcess } = neighboursOf(server);

test("SIGTERM lets a request in hand finish, as the last on its connection", async () => {
  const api = await aProcess("api");
  const student = await aStudent(server);
  const agent = new Agent({ keepAlive: true });
  let answer;

  await withTableLocked(server, "users", async () => {
    const request = api.as(student).patch("/me").agent(agent).send({ displayName: "Mia Park" });
    answer = request.then((response) => response);
    await untilWaitingForLocks(server, 1);
    await api.tellToStop();
  });

  expect(await answer).toMatchObject({ status: 200, headers: { connection: "close" } });
  expect(await api.exited).toBe(0);
});

test("open sockets and idle connections don't hold up a stop", async () => {
  const api = await aProcess("both");
  const neverSpeaks = connect(Number(new URL(api.url).port), "127.0.0.1").on("error", () => {});
  await once(neverSpeaks, "connect");
  await api.visitor.get("/health").agent(new Agent({ keepAlive: true }));
  const socket = await socketOf(api, await aStudent(server));

  await api.tellToStop();

  expect([await socket.closed, await api.exited]).toEqual([1013, 0]);
});

test("SIGTERM lets a job in hand finish, and records it", async () => {
  const held = holdNextMail(server);
  await aNotice(server, await aStudent(server), { alsoByEmail: true });
  const worker = await aProcess("jobs");
  const letThrough = await held;

  await worker.tellToStop();
  letThrough();

  expect(await worker.exited).toBe(0);
  const waiting = sql`select from graphile_worker.jobs where task_identifier = 'send_mail'`;
  expect((await waiting.execute(server.db)).rows).toEqual([]);
});

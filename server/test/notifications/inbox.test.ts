import { aNotice } from "../builders/notices";
import { aStudent } from "../builders/students";
import { runDueJobs } from "../support/runJobs";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const inboxOf = async (student, query = {}) =>
  (await server.as(student).get("/notifications").query(query).expect(200)).body;
const unreadOf = async (student) =>
  (await server.as(student).get("/notifications/unread").expect(200)).body.count;
const newestOf = async (student) => (await inboxOf(student)).results[0];
const read = (student, entry) => server.as(student).post(`/notifications/${entry.id}/read`);
const mute = (student, mutedTopics) =>
  server.as(student).put("/me/notification-choices").send({ mutedTopics });

describe("the inbox", () => {
  test("pages from the newest notice to the oldest", async () => {
    const mia = await aStudent(server);
    for (const title of ["First", "Second", "Third"]) await aNotice(server, mia, { title });

    const first = await inboxOf(mia, { limit: 2 });
    const second = await inboxOf(mia, { limit: 2, cursor: first.nextCursor });

    const titles = [...first.results, ...second.results].map(({ title }) => title);
    expect(titles).toEqual(["Third", "Second", "First"]);
  });

  test("holds nobody else's notices", async () => {
    await aNotice(server, await aStudent(server));
    expect((await inboxOf(await aStudent(server))).results).toEqual([]);
  });

  test("counts unread notices", async () => {
    const mia = await aStudent(server);
    await aNotice(server, mia);
    await aNotice(server, mia);
    expect(await unreadOf(mia)).toBe(2);
  });
});

describe("reading", () => {
  test("one notice also reads the others about the same screen, and no more", async () => {
    const mia = await aStudent(server);
    for (const link of ["/saved", "/bookings", "/bookings"]) await aNotice(server, mia, { link });
    await read(mia, await newestOf(mia)).expect(204);
    expect((await inboxOf(mia)).results.map((entry) => entry.read)).toEqual([true, true, false]);
  });

  test("someone else's notice answers 404", async () => {
    const mia = await aStudent(server);
    await aNotice(server, mia);
    await read(await aStudent(server), await newestOf(mia)).expect(404);
  });

  test("everything clears only the reader's count", async () => {
    const [mia, zoe] = [await aStudent(server), await aStudent(server)];
    await aNotice(server, mia);
    await aNotice(server, zoe);
    await server.as(mia).post("/notifications/read").expect(204);
    expect([await unreadOf(mia), await unreadOf(zoe)]).toEqual([0, 1]);
  });
});

describe("a muted topic", () => {
  test("is remembered", async () => {
    const mia = await aStudent(server);
    await mute(mia, ["messages"]).expect(200);
    await server
      .as(mia)
      .get("/me/notification-choices")
      .expect(200, { mutedTopics: ["messages"] });
  });

  test("sends no push, while other topics do", async () => {
    const mia = await aStudent(server);
    await mute(mia, ["messages"]);
    await aNotice(server, mia, { topic: "messages" });
    await aNotice(server, mia, { topic: "bookings" });
    await runDueJobs(server);
    expect(server.push.sent.map(({ data }) => data.topic)).toEqual(["bookings"]);
  });

  test("still reaches the inbox", async () => {
    const mia = await aStudent(server);
    await mute(mia, ["messages"]);
    await aNotice(server, mia, { topic: "messages" });
    expect(await unreadOf(mia)).toBe(1);
  });

  test("can't be the account's own news", async () => {
    await mute(await aStudent(server), ["account"]).expect(400);
  });
});

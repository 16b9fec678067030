import { anAnsweredConversation } from "../builders/messages";
import { aPhoto } from "../builders/photos";
import { aStudent } from "../builders/students";
import { eventually } from "../support/eventually";
import { runDueJobs } from "../support/runJobs";
import { openSocket } from "../support/sockets";
import { stageForAllTests } from "./stage";
import { ROUTES } from "./table";

const { server, prepare } = stageForAllTests();

/** Every value within, as text. Short ones are left out, as they could be anywhere by chance. */
function valuesIn(value) {
  if (value && typeof value === "object") return Object.values(value).flatMap(valuesIn);
  return String(value ?? "").length >= 9 ? [String(value)] : [];
}

/** What is logged from now on, at the most talkative level. */
function watchLog() {
  const from = server.logs.length;
  return () => JSON.stringify(server.logs.slice(from));
}

const requestIsLogged = (log) => eventually(() => expect(log()).toContain("responseTime"));
const foundIn = (text, secrets) => valuesIn(secrets).filter((secret) => text.includes(secret));

test.each(ROUTES.filter(({ endpoint }) => endpoint.response))(
  "$name answers with its contract's fields and no others",
  async (route) => {
    const { body } = await (await prepare(route)).send();

    expect(body).toEqual(route.endpoint.response.parse(body));
  },
);

test.each(ROUTES.filter(({ endpoint }) => endpoint.query || endpoint.body))(
  "$name logs neither its input nor any token",
  async (route) => {
    const { owner, moderator, validCall, send } = await prepare(route);
    const log = watchLog();

    const { body, headers } = await send();
    await requestIsLogged(log);

    const sent = [validCall.query, validCall.body, server.tokenFor(owner), moderator?.token];
    const issued = [body?.accessToken, body?.refreshToken, headers["set-cookie"]];
    expect(foundIn(log(), [sent, issued])).toEqual([]);
  },
);

test("a chat logs neither its words nor its socket's token", async () => {
  const { id: conversationId, borrower } = await anAnsweredConversation(server);
  const [token, body] = [server.tokenFor(borrower), "Meet me by the jacaranda"];
  const log = watchLog();

  const answer = await (
    await openSocket(server, token)
  ).ask("message:send", { conversationId, body });
  await runDueJobs(server);

  expect(answer.type).toBe("message:new");
  expect(foundIn(log(), [token, body])).toEqual([]);
});

test("a database error is logged without the row that it quotes", async () => {
  const conversation = await anAnsweredConversation(server);
  const log = watchLog();

  const body = "Meet me by the jacaranda";
  const incomplete = server.db
    .insertInto("messages")
    .values({ conversationId: conversation.id, body });
  const err = await incomplete.execute().catch((error) => error);
  server.logger.error({ err }, "A request failed");

  expect(err.detail).toContain(body);
  expect(foundIn(log(), body)).toEqual([]);
});

test("opening a private photo doesn't log its pass", async () => {
  const { url } = await aPhoto(server, await aStudent(server));
  const log = watchLog();

  await server.visitor.get(url).expect(200);
  await requestIsLogged(log);

  expect(foundIn(log(), url.split("pass=")[1])).toEqual([]);
});

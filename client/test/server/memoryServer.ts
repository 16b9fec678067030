import { ERROR_STATUSES } from "@outlend/shared/contracts/errors";
import express from "express";
import { once } from "node:events";
import { WebSocketServer } from "ws";
import { endApp } from "../support/endApp";
import { openApp } from "../support/openApp";
import { usualAnswers } from "./usualAnswers";

/** An answer that refuses the call. */
export const refuse = (code, message = "Something went wrong on our side. Try again.", fields) => ({
  error: { code, message, fields },
});

/** An answer that never comes, to hold a screen in its loading state. */
export const never = () => new Promise(() => {});

async function startMemoryServer() {
  const answers = new Map();
  const calls = [];
  const mistakes = [];
  const routes = express.Router();

  async function reply(endpoint, request, response) {
    const call = {
      params: endpoint.params?.parse(request.params),
      query: endpoint.query?.parse(request.query),
      body: endpoint.body?.parse(request.body ?? {}),
      headers: request.headers,
    };
    calls.push({ endpoint, call });
    const answer = answers.get(endpoint);
    const result = typeof answer === "function" ? await answer(call) : answer;

    if (result?.error) response.status(ERROR_STATUSES[result.error.code]).json(result);
    else if (endpoint.response) response.json(endpoint.response.parse(result));
    else response.status(204).end();
  }

  /** Sets an endpoint's answer: a value, or a function of the parsed call. */
  function on(endpoint, answer) {
    answers.set(endpoint, answer);
    routes[endpoint.method](endpoint.path, (request, response, next) =>
      endpoint.params?.safeParse(request.params).error
        ? next()
        : reply(endpoint, request, response),
    );
  }
  for (const [endpoint, answer] of usualAnswers()) on(endpoint, answer);

  const http = express()
    .use(express.json(), routes)
    .use((request) => {
      throw new Error(`No answer is set for ${request.method} ${request.path}`);
    })
    .use((error, request, response, _next) => {
      mistakes.push(`${request.path}: ${error.message}`);
      response.status(500).end();
    })
    .listen(0, "127.0.0.1");
  const sockets = new WebSocketServer({ server: http, path: "/ws" });
  await once(http, "listening");
  const apiUrl = `http://127.0.0.1:${http.address().port}`;
  const tokens = { accessToken: "access", refreshToken: "refresh" };

  return {
    apiUrl,
    sockets,
    mistakes,
    on,
    callsTo: (endpoint) =>
      calls.filter((made) => made.endpoint === endpoint).map((made) => made.call),
    /** Starts the app at a link, signed in unless `tokens` is null. */
    open: (link, options = {}) => openApp(link, { apiUrl, tokens, ...options }),
    stop() {
      for (const socket of sockets.clients) socket.terminate();
      http.close().closeAllConnections();
    },
  };
}

/**
 * Gives each test in the file an in-memory server. It holds no business rule: it gives the answers
 * that it is handed, and fails the test when a call or an answer breaks its contract.
 */
export function memoryServerForEachTest() {
  const server = {} as Awaited<ReturnType<typeof startMemoryServer>>;
  beforeEach(async () => {
    Object.assign(server, await startMemoryServer());
  });
  afterEach(async () => {
    await endApp();
    server.stop();
    expect(server.mistakes).toEqual([]);
  });
  return server;
}

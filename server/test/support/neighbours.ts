import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import supertest from "supertest";
import { startRelay } from "./relay";
import { startServer, TEST_ENVIRONMENT } from "./testServer";

async function startProcess(server, environment) {
  const child = fork(path.join(__dirname, "processMain.ts"), {
    execArgv: ["--import", "tsx"],
    env: { ...process.env, ...TEST_ENVIRONMENT, ...server.environment, ...environment },
    stdio: ["ignore", "pipe", "inherit", "ipc"],
  });
  const exited = once(child, "exit").then(([code]) => code);
  const lines = createInterface(child.stdout);

  /** The next log entry with these words. Ask before causing it. */
  const logged = (words) =>
    new Promise((resolve) => {
      lines.on("line", (line) => line.includes(words) && resolve(JSON.parse(line)));
    });

  child.on("message", async (mail) => {
    await server.mail.send(mail);
    child.send("taken", () => {});
  });

  const started = await Promise.race([logged("Outlend has started"), exited.then(() => null)]);
  if (!started) throw new Error("The server process ended as it started");
  const url = started.port && `http://127.0.0.1:${started.port}`;

  return {
    ...server,
    url,
    visitor: supertest(url ?? ""),
    as: (student) => supertest.agent(url).auth(server.tokenFor(student), { type: "bearer" }),
    logged,
    /** Resolves to the exit code. */
    exited,
    /** Sends SIGTERM, and resolves once the process has begun to stop. */
    async tellToStop() {
      const stopping = logged("Outlend is stopping");
      child.kill("SIGTERM");
      await stopping;
    },
    async kill() {
      child.kill("SIGKILL");
      await exited;
    },
  };
}

/** Starts more things on a test server's database, and ends them when the test does. */
export function neighboursOf(server) {
  const endings = [];
  afterEach(async () => {
    while (endings.length > 0) await endings.pop()();
  });

  return {
    /** A real process, with its own clock. Its mail reaches the test server's mailer. */
    async aProcess(role, environment = {}) {
      const started = await startProcess(server, { PROCESS_ROLE: role, ...environment });
      endings.push(started.kill);
      return started;
    },
    /** A second API inside the test's process, which is quicker to start. */
    async anotherServer(environment, services = {}) {
      const started = await startServer({ ...server.environment, ...environment }, services);
      endings.push(started.stop);
      return started;
    },
    async aRelay() {
      const relay = await startRelay(server.settings.DATABASE_URL);
      endings.push(relay.stop);
      return relay;
    },
  };
}

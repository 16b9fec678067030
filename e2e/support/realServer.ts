import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { endApp } from "@/test/support/endApp";
import { openApp } from "@/test/support/openApp";

/** Gives each test in the file the real API on an empty PostgreSQL database. */
export function realServerForEachTest() {
  let child;
  let apiUrl;

  /** Calls a server test builder, or another command of serverProcess.ts. One at a time. */
  async function run(name, ...values) {
    child.send({ name, values });
    const [{ result, error }] = await once(child, "message");
    if (error) throw error;
    return result;
  }

  beforeAll(() => {
    child = fork(path.join(__dirname, "serverProcess.ts"), {
      execArgv: ["--import", "tsx"],
      serialization: "advanced",
    });
    return run("prepare");
  });
  beforeEach(async () => {
    apiUrl = await run("start");
  });
  afterEach(async () => {
    await endApp();
    await run("stop");
  });
  afterAll(async () => {
    await run("cleanUp");
    child.disconnect();
  });

  return {
    run,
    /** Starts the app at a link, signed in as `student`, with its clock set to the server's. */
    open: async (link, student, options = {}) =>
      openApp(link, { apiUrl, tokens: student, now: await run("readClock"), ...options }),
  };
}

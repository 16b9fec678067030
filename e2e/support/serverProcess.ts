import { migrate } from "@outlend/server/src/db/migrate";
import { createLogger } from "@outlend/server/src/services/logger";
import { createDatabase, dropDatabase } from "@outlend/server/test/support/databases";
import * as jobs from "@outlend/server/test/support/runJobs";
import { readdirSync } from "node:fs";
import path from "node:path";
import { startThrowawayServer } from "./throwawayServer";

// The real server, in a process of its own because the phone's Jest presets can't load it.
// realServer.ts sends the name of one of the commands below, and its arguments.

const BUILDERS = path.join(__dirname, "../../server/test/builders");
const template = `outlend_template_${process.pid}_${Date.now()}`;
let server;
let stopped;

const commands = Object.assign(
  {
    async prepare() {
      await migrate(await createDatabase(template), createLogger("error"));
    },
    async start() {
      server = await startThrowawayServer(template);
      stopped = undefined;
      return server.url;
    },
    stop: () => (stopped ??= server.stop()),
    cleanUp: () => dropDatabase(template),
    readClock: ({ clock }) => clock.now(),
    setClock: ({ clock }, moment) => clock.set(moment),
    pushesSent: ({ push }) => push.sent,
    rowsOf: ({ db }, table) => db.selectFrom(table).selectAll().execute(),
  },
  jobs,
  ...readdirSync(BUILDERS).map((file) => require(path.join(BUILDERS, file))),
);

process.on("message", async ({ name, values }) => {
  try {
    process.send({ result: await commands[name](server, ...values) });
  } catch (error) {
    process.send({ error });
  }
});
process.on("disconnect", () => process.exit());

import jwt from "jsonwebtoken";
import { sql } from "kysely";
import supertest from "supertest";
import { listen } from "../../src/listen";
import { signAccessToken } from "../../src/models/auth/accessTokens";
import { closeContext, openContext } from "../../src/openContext";
import { createLogger } from "../../src/services/logger";
import { readSettings, settingsSchema } from "../../src/settings";
import { FakeClock } from "../fakes/fakeClock";
import { fakeServices } from "../fakes/fakeServices";
import { throwawayStorage } from "./throwawayStorage";

export const TEST_ENVIRONMENT = {
  TOKEN_SECRET: "a-secret-that-only-the-tests-ever-use",
  SUPPORT_EMAIL: "help@outlend.example",
  PASSWORD_COST: "4",
  LISTEN_ADDRESS: "127.0.0.1",
  PORT: "0",
  DATABASE_TIMEOUT_MS: "100000",
};

/** The real API on a free port, with fakes for the outside world. Jobs wait for `runDueJobs`. */
export async function startServer(environment, services = {}) {
  const settings = readSettings(settingsSchema, { ...TEST_ENVIRONMENT, ...environment });
  // Past what the setting allows, so that a slow machine is never taken for a silent gateway.
  settings.PAYMENT_TIMEOUT_MS = 60_000;
  const logs = [];
  const logger = createLogger("debug", { write: (line) => logs.push(JSON.parse(line)) });
  const clock = services.clock ?? new FakeClock();
  const context = await openContext(settings, logger, () => ({
    ...fakeServices(settings, clock),
    ...services,
  }));
  const listener = await listen(context);
  const url = `http://127.0.0.1:${listener.port}`;

  /** A new access token for the student's sign-in, so that a test can move the clock freely. */
  function tokenFor({ accessToken }) {
    const { sub, sid } = jwt.decode(accessToken);
    return signAccessToken(context, sub, sid);
  }

  return {
    ...context,
    environment,
    url,
    logs,
    loggedErrors: () =>
      logs
        .filter(({ level }) => level >= logger.levels.values.error)
        .map(({ err, msg }) => err?.stack ?? msg),
    visitor: supertest(url),
    tokenFor,
    as: (student) => supertest.agent(url).auth(tokenFor(student), { type: "bearer" }),
    /** The SQL statements that ran during `action`. */
    async statementsDuring(action) {
      const before = logs.length;
      await action();
      return logs.slice(before).flatMap((entry) => entry.sql ?? []);
    },
    async stop() {
      await listener.stop();
      await closeContext(context);
    },
  };
}

async function emptyTables(db) {
  const { rows } = await sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'fake_gateway') and tablename <> 'migrations'`.execute(db);
  await sql`truncate ${sql.raw(rows.map((row) => row.name).join())}`.execute(db);
  await sql`
    select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs));
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(db);
}

function serverBetween(before, after, environment) {
  const server = {} as Awaited<ReturnType<typeof startServer>>;
  let storage;

  beforeAll(async () => {
    storage = await throwawayStorage(process.env.TEST_TEMPLATE);
  });
  before(async () => {
    Object.assign(server, await startServer({ ...storage.environment, ...environment }));
    await emptyTables(server.db);
  });
  after(() => server.stop());
  afterAll(() => storage.remove());
  return server;
}

/**
 * Gives each test in the file a new server and new fakes, on empty tables. The server is also a
 * context, so models and builders take it as their first argument.
 */
export function serverForEachTest(environment = {}) {
  return serverBetween(beforeEach, afterEach, environment);
}

/** One server for a file of hundreds of tests, none of which minds the others' rows. */
export function serverForAllTests(environment = {}) {
  return serverBetween(beforeAll, afterAll, environment);
}

import { Kysely, PostgresDialect, sql } from "kysely";
import { Pool } from "pg";
import type { GatewayOperation } from "../../src/services/payments/paymentGateway";

/** With the last two, the call does its work and then fails or never answers. */
export type Fault = "refuse" | "fail" | "hang" | "workThenFail" | "workThenHang";

export type Books = Kysely<{
  answers: { key: string; id: string | null };
  holds: {
    id: string;
    amountMinor: number;
    capturedMinor: number;
    refundedMinor: number;
    open: boolean;
    lapsesAt: Date;
  };
  payouts: { id: string; accountId: string; amountMinor: number };
  faults: { operation: GatewayOperation; fault: Fault; callsLeft: number };
}>;

const TAKE_TURN = "select pg_advisory_xact_lock(hashtext('fake_gateway'))";

const CREATE_TABLES = `
  ${TAKE_TURN};
  create schema if not exists fake_gateway;
  set local search_path = fake_gateway;
  create table if not exists answers (key text primary key, id text);
  create table if not exists holds (
    id text primary key, "amountMinor" int, "capturedMinor" int, "refundedMinor" int,
    open boolean, "lapsesAt" timestamptz
  );
  create table if not exists payouts (id text primary key, "accountId" text, "amountMinor" int);
  create table if not exists faults (operation text primary key, fault text, "callsLeft" float)`;

/**
 * The fake gateway's records. Like a real gateway's, they outlive a server process, are shared by
 * all of them, and never roll back with the app: they have their own schema and connections.
 */
export class FakeGatewayBooks {
  private readonly db: Books;
  private created = false;

  constructor(databaseUrl: string) {
    const pool = new Pool({ connectionString: databaseUrl, max: 3, allowExitOnIdle: true });
    // A dropped connection fails the call that was using it, which is all that we need.
    pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));
    this.db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  }

  async open(): Promise<Books> {
    if (!this.created) await sql.raw(CREATE_TABLES).execute(this.db);
    this.created = true;
    return this.db.withSchema("fake_gateway");
  }

  /** Does `work` the first time that it sees a key, and gives that result every time after. */
  async once(key: string, work: (books: Books) => Promise<string | null>): Promise<string | null> {
    return (await this.open()).transaction().execute(async (books) => {
      await sql`select pg_advisory_xact_lock(hashtext(${key}))`.execute(books);
      const first = await books
        .selectFrom("answers")
        .select("id")
        .where("key", "=", key)
        .executeTakeFirst();
      if (first) return first.id;

      const id = await work(books);
      await books.insertInto("answers").values({ key, id }).execute();
      return id;
    });
  }

  close(): Promise<void> {
    return this.db.destroy();
  }
}

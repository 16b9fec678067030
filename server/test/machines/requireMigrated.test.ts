import { sql } from "kysely";
import { requireMigrated } from "../../src/db/requireMigrated";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

/** Checks the database as it would be after a statement, which is then undone. */
async function checkAfter(statement) {
  const tx = await server.db.startTransaction().execute();
  try {
    await statement.execute(tx);
    await requireMigrated(tx);
  } finally {
    await tx.rollback().execute();
  }
}

test("a database that was never migrated is refused, with what to run", async () => {
  await expect(checkAfter(sql`drop table migrations`)).rejects.toThrow(/npm run migrate/);
});

test("a database that lacks a migration is refused, with its name", async () => {
  const forgetOne = sql`delete from migrations where name = '0014_payments'`;

  await expect(checkAfter(forgetOne)).rejects.toThrow(/0014_payments/);
});

test("a database that a later release has migrated is accepted", async () => {
  const addOne = sql`insert into migrations (name, run_on) values ('9999_later', now())`;

  await expect(checkAfter(addOne)).resolves.toBeUndefined();
});

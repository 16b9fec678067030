import { sql } from "kysely";
import { eventually } from "../support/eventually";

/** Keeps a table locked while `during` runs, so that a call which writes to it stops halfway. */
export function withTableLocked({ db }, table, during) {
  return db.transaction().execute(async (tx) => {
    await sql`lock table ${sql.table(table)} in exclusive mode`.execute(tx);
    const someoneWaits = () =>
      eventually(async () => {
        const { rows } = await sql`
          select from pg_locks
          where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`.execute(tx);
        expect(rows).not.toHaveLength(0);
      });
    return during(someoneWaits);
  });
}

/** The next mail stops on its way. Resolves, once it has, to the function that lets it through. */
export function holdNextMail({ mail }) {
  return new Promise((resolve) => {
    jest
      .spyOn(mail, "send")
      .mockImplementationOnce((message) => new Promise(resolve).then(() => mail.send(message)));
  });
}

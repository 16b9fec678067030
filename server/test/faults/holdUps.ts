import { sql } from "kysely";
import { eventually } from "../support/eventually";

/** Keeps a table locked while `during` runs, so that a call which writes to it stops halfway. */
export function withTableLocked({ db }, table, during) {
  return db.transaction().execute(async (tx) => {
    await sql`lock table ${sql.table(table)} in exclusive mode`.execute(tx);
    return during();
  });
}

export function untilWaitingForLocks({ db }, callers) {
  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return eventually(async () => expect((await waiting.execute(db)).rows).toHaveLength(callers));
}

/**
 * Stops `first` as it writes to a table, and runs `second` until it has to wait too. Then lets both
 * go on, and gives "done" or the error's code for each.
 */
export async function collideAt(server, table, first, second) {
  const outcomes = [];
  await withTableLocked(server, table, async () => {
    for (const call of [first, second]) {
      outcomes.push(
        call().then(
          () => "done",
          (error) => error.code,
        ),
      );
      await untilWaitingForLocks(server, outcomes.length);
    }
  });
  return Promise.all(outcomes);
}

/** The next mail stops on its way. Resolves, once it has, to the function that lets it through. */
export function holdNextMail({ mail }) {
  return new Promise((resolve) => {
    jest
      .spyOn(mail, "send")
      .mockImplementationOnce((message) => new Promise(resolve).then(() => mail.send(message)));
  });
}

import { CompiledQuery, sql } from "kysely";
import { listPeople } from "../../src/models/moderation/people/listPeople";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

/** PostgreSQL's plan for the one statement that lists these users. */
async function planFor(query) {
  let statement;
  const db = server.db.withPlugin({
    transformQuery({ node, queryId }) {
      statement = server.db.getExecutor().compileQuery(node, queryId);
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  await listPeople({ ...server, db }, { q: "", group: "all", limit: 20, ...query });

  const explain = CompiledQuery.raw(`explain ${statement.sql}`, [...statement.parameters]);
  return JSON.stringify((await server.db.executeQuery(explain)).rows);
}

test("among 100,000 users, the list, its search and its suspended group use indexes", async () => {
  await sql`
    insert into users (email, display_name, dob, suspended, accepted_terms_at, created_at)
    select n || '@uni.example', 'Jo', '2005-03-14', n % 1000 = 0, to_timestamp(n), to_timestamp(n)
    from generate_series(1, 100000) as n`.execute(server.db);
  await sql`vacuum analyze users`.execute(server.db);

  expect(await planFor({})).toContain("users_by_joining");
  expect(await planFor({ q: "54321" })).toContain("users_by_words");
  expect(await planFor({ group: "suspended" })).toContain("suspended_by_joining");
}, 180_000);

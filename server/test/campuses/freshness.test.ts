import { sql } from "kysely";
import { editCampus } from "../../src/models/campuses/editCampus";
import { aCampus } from "../builders/campuses";
import { eventually } from "../support/eventually";
import { serverForEachTest, startServer } from "../support/testServer";

const server = serverForEachTest();

async function namesOn({ visitor }) {
  const { body } = await visitor.get("/campuses").expect(200);
  return body.results.map((campus) => campus.name);
}

describe("with a second server process", () => {
  let other;
  beforeEach(async () => {
    other = await startServer(server.environment);
  });
  afterEach(() => other.stop());

  test("an edit on one is searchable on the other", async () => {
    const campus = await aCampus(server, { name: "Old Name" });
    await namesOn(other);

    await editCampus(server, campus.id, { name: "New Name" });

    await eventually(async () => expect(await namesOn(other)).toEqual(["New Name"]));
  });
});

test("a change missed while the broadcast connection was down shows once it is back", async () => {
  await namesOn(server);
  await aCampus(server, { name: "Unannounced" });

  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'`.execute(server.db);

  await eventually(async () => expect(await namesOn(server)).toEqual(["Unannounced"]));
});

import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { aCampus } from "../builders/campuses";
import { serverForEachTest } from "../support/testServer";

const server = serverForEachTest();

const SCRIPT = path.join(__dirname, "../../src/scripts/importCampuses.ts");
const IN_LATIN_1 = Buffer.from(
  "name,kind,suburb,lat,lng\nLycée,school,Maroubra,-33.94,151.24",
  "latin1",
);

async function runImport(contents, ...flags) {
  const file = path.join(server.settings.PHOTO_FOLDER, "list.csv");
  await writeFile(file, contents);
  const env = { ...process.env, DATABASE_URL: server.settings.DATABASE_URL };
  return promisify(execFile)(process.execPath, ["--import", "tsx", SCRIPT, file, ...flags], {
    env,
  });
}

test("the command reports near matches and bad rows by line, then the totals", async () => {
  await aCampus(server, { name: "Hill High", kind: "school" });
  const list = `Site,Suburb,State,Lat,Long
    Hill High School,Kingsford,NSW,-33.919,151.231
    Bay High,Botany,NSW,,151.2
    Cove High,Coogee,NSW,-33.92,151.25`;

  const { stdout } = await runImport(list, "--kind", "School", "--column", "name=Site");

  expect(stdout.trim().split("\n")).toEqual([
    'Line 2: took "Hill High School" (Kingsford) to be "Hill High" (Kensington), 0.2 km away.',
    'Line 3: "Bay High" was not imported. It has no latitude.',
    "Added 1, updated 1, unchanged 0.",
    "Bad rows: 1.",
  ]);
});

test("a file that isn't UTF-8 is refused, with the way out", async () => {
  await expect(runImport(IN_LATIN_1)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Save it as CSV UTF-8, or give --encoding."),
  });
});

test("the encoding flag keeps a name's accents", async () => {
  await runImport(IN_LATIN_1, "--encoding", "windows-1252");

  const campuses = await server.db.selectFrom("campuses").select("name").execute();
  expect(campuses).toEqual([{ name: "Lycée" }]);
});

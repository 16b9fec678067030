import { readFile } from "node:fs/promises";
import path from "node:path";
import { withDatabase } from "../db/withDatabase";
import { importCampuses } from "../models/campuses/lists/importCampuses";
import { readCampusList } from "../models/campuses/lists/readCampusList";
import { createLogger } from "../services/logger";
import { databaseSettingsSchema, readSettings } from "../settings";
import { readImportArguments } from "./importArguments";
import { describeImport } from "./importReport";
import { runCommand } from "./runCommand";

async function readText(file: string, encoding: string): Promise<string> {
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? "", file));
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new Error(`The file isn't ${encoding} text. Save it as CSV UTF-8, or give --encoding.`);
  }
}

runCommand(async () => {
  const { file, encoding, ...options } = readImportArguments(process.argv.slice(2));
  const { DATABASE_URL } = readSettings(databaseSettingsSchema, process.env);

  const list = readCampusList(await readText(file, encoding), options);
  const outcome = await withDatabase(DATABASE_URL, createLogger("warn"), (db) =>
    importCampuses(db, list.rows),
  );
  console.log(describeImport(list, outcome));
  if (list.rows.length === 0) throw new Error("The file has no campus to import.");
});

import { sql } from "kysely";
import { readdirSync } from "node:fs";
import path from "node:path";
import { MIGRATIONS_FOLDER } from "../paths";
import type { Database } from "./connection";

const UNDEFINED_TABLE = "42P01";

async function appliedMigrations(db: Database): Promise<string[]> {
  try {
    const { rows } = await sql<{ name: string }>`select name from migrations`.execute(db);
    return rows.map((row) => row.name);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === UNDEFINED_TABLE) return [];
    throw new Error(`Can't use the database at DATABASE_URL: ${message || code}`);
  }
}

/** A database that is ahead of this release passes, so that servers can be upgraded one by one. */
export async function requireMigrated(db: Database): Promise<void> {
  const applied = await appliedMigrations(db);
  const missing = readdirSync(MIGRATIONS_FOLDER)
    .filter((file) => file.endsWith(".sql"))
    .find((file) => !applied.includes(path.parse(file).name));
  if (missing) {
    throw new Error(
      `The database needs migrating, from ${missing}. Run \`npm run migrate\` first.`,
    );
  }
}

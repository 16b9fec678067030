import { Client, escapeIdentifier } from "pg";

export const LOCAL_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/outlend";

/** The address of another database on the server that DATABASE_URL names. */
export function databaseUrlFor(name: string): string {
  const url = new URL(process.env.DATABASE_URL || LOCAL_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function administer(statement: string, values: string[] = []): Promise<number> {
  const client = new Client({
    connectionString: databaseUrlFor("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Can't use PostgreSQL at ${client.host}:${client.port} (${message || code}): start it, or set DATABASE_URL to your server's address.`,
    );
  }
  try {
    return (await client.query(statement, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function databaseExists(name: string): Promise<boolean> {
  return (await administer("select from pg_database where datname = $1", [name])) > 0;
}

export async function createDatabase(name: string, template = "template0"): Promise<string> {
  await administer(
    `create database ${escapeIdentifier(name)} template ${escapeIdentifier(template)} encoding 'UTF8'`,
  );
  return databaseUrlFor(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`drop database if exists ${escapeIdentifier(name)} with (force)`);
}

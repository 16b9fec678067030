import { newSecret } from "@outlend/server/src/models/auth/secrets";
import { readSettings, settingsSchema, type Settings } from "@outlend/server/src/settings";
import { LOCAL_DATABASE_URL } from "@outlend/server/test/support/databases";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

export function databaseNameIn(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** Made on the first run and kept, so that a restart signs nobody out. */
function keptSecret(folder: string): string {
  const file = path.join(folder, "token-secret");
  if (!existsSync(file)) writeFileSync(file, newSecret(), { mode: 0o600 });
  return readFileSync(file, "utf8");
}

export function readDevSettings(environment: NodeJS.ProcessEnv): Settings {
  const DATABASE_URL = environment.DATABASE_URL || LOCAL_DATABASE_URL;
  const folder = path.join(__dirname, "../.data", databaseNameIn(DATABASE_URL));
  mkdirSync(folder, { recursive: true });

  return readSettings(settingsSchema, {
    TOKEN_SECRET: keptSecret(folder),
    SUPPORT_EMAIL: "help@outlend.example",
    PHOTO_FOLDER: path.join(folder, "photos"),
    LOG_LEVEL: "warn",
    PASSWORD_COST: "10",
    // The first seed draws its pictures inside one transaction.
    DATABASE_TIMEOUT_MS: "300000",
    ...environment,
    DATABASE_URL,
  });
}

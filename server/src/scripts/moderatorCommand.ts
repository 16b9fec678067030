import { emailSchema } from "@outlend/shared/contracts/common";
import { withDatabase } from "../db/withDatabase";
import type { OperatorContext } from "../models/moderation/staff/moderators";
import { systemClock } from "../services/clock";
import { createLogger } from "../services/logger";
import { readSettings, settingsSchema } from "../settings";
import { runCommand } from "./runCommand";

const commandSettings = settingsSchema.pick({ DATABASE_URL: true, PASSWORD_COST: true });

/** Runs `npm run moderators:<name> -- EMAIL`. */
export function runModeratorCommand(
  name: string,
  work: (context: OperatorContext, email: string) => Promise<void>,
): void {
  runCommand(async () => {
    const [given, ...extra] = process.argv.slice(2);
    const email = emailSchema.safeParse(given).data;
    if (!email || extra.length > 0) {
      throw new Error(
        `Give one email address and nothing else: npm run moderators:${name} -- EMAIL`,
      );
    }
    const settings = readSettings(commandSettings, process.env);
    await withDatabase(settings.DATABASE_URL, createLogger("warn"), (db) =>
      work({ db, settings, clock: systemClock }, email),
    );
  });
}

export function printPassword(email: string, password: string): void {
  console.log(`${email} can sign in at /admin, and change this password there.`);
  console.log(`Password (shown only once): ${password}`);
}

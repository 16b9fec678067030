import { migrate } from "@outlend/server/src/db/migrate";
import { runCommand } from "@outlend/server/src/scripts/runCommand";
import { createLogger } from "@outlend/server/src/services/logger";
import { createDatabase, dropDatabase } from "@outlend/server/test/support/databases";
import { Cli } from "kysely-codegen";
import path from "node:path";

const LISTS = 'import("@outlend/shared/rules/lists")';

/** Rewrites the server's table types from the migrations, by way of a throwaway database. */
runCommand(async () => {
  const name = `outlend_types_${process.pid}`;
  const url = await createDatabase(name);
  try {
    await migrate(url, createLogger("error"));
    await new Cli().generate({
      url,
      dialect: "postgres",
      outFile: path.join(__dirname, "../server/src/db/tables.generated.ts"),
      camelCase: true,
      dateParser: "string",
      includePattern: "public.!(migrations)",
      typeMapping: { numeric: "number", int8: "number", timestamptz: "Date" },
      overrides: {
        columns: {
          "items.size": `${LISTS}.Size | null`,
          "items.colour": `${LISTS}.Colour | null`,
          "items.event_types": `${LISTS}.EventType[]`,
        },
      },
    });
  } finally {
    await dropDatabase(name);
  }
});

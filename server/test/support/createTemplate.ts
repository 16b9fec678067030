import { execFileSync } from "node:child_process";
import path from "node:path";
import { createDatabase } from "./databases";

/** Migrates one database for the whole run. Each test file works in its own copy. */
export default async function createTemplate() {
  process.env.TEST_TEMPLATE = `outlend_template_${process.pid}_${Date.now()}`;
  const url = await createDatabase(process.env.TEST_TEMPLATE);
  const script = path.join(__dirname, "migrateTemplate.ts");
  execFileSync(process.execPath, ["--import", "tsx", script, url], { stdio: "inherit" });
}

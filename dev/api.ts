import { openContext } from "@outlend/server/src/openContext";
import { runCommand } from "@outlend/server/src/scripts/runCommand";
import { serveUntilStopped } from "@outlend/server/src/serve";
import { createLogger } from "@outlend/server/src/services/logger";
import cors from "cors";
import express from "express";
import { prepareDatabase } from "./prepareDatabase";
import { seedIfEmpty } from "./seed";
import { readDevSettings } from "./settings";
import { standIns } from "./standIns";
import { chooseFaceMatcher } from "./standIns/faces";
import { devIssuer } from "./standIns/issuer";

runCommand(async () => {
  const settings = readDevSettings(process.env);
  const issuer = await devIssuer(settings.PORT);
  settings.OIDC_PROVIDERS.push(issuer.provider);
  const logger = createLogger(settings.LOG_LEVEL);
  await prepareDatabase(settings.DATABASE_URL, logger);
  const context = await openContext(settings, logger, async (db) => ({
    ...(await standIns(settings, db)),
    faces: chooseFaceMatcher(process.env, logger),
  }));
  await seedIfEmpty(context, process.env.SEED_PHOTOS);

  console.log(`API: http://localhost:${settings.PORT}`);
  // The browser preview is served from another port. A phone needs no such permission.
  await serveUntilStopped(context, (app) => issuer.inFrontOf(express().use(cors(), app)));
});

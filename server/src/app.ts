import cookieParser from "cookie-parser";
import express, { type Express } from "express";
import helmet from "helmet";
import type { Context } from "./context";
import { replyWithError, unknownPath } from "./middlewares/errors";
import { limitRequests } from "./middlewares/limitRequests";
import { logRequests } from "./middlewares/logRequests";
import { routes } from "./routes";
import { photoFileRouter } from "./routes/photos";
import { webPageRouter } from "./routes/webPages";

export function createApp(context: Context): Express {
  const app = express();
  app.set("trust proxy", context.settings.TRUSTED_PROXIES);
  app.set("etag", false);

  app.use(logRequests(context.logger), helmet(), limitRequests(context));
  app.use(express.json({ limit: "100kb" }), cookieParser());

  for (const { endpoint, handler } of routes) app[endpoint.method](endpoint.path, handler(context));
  app.use(photoFileRouter(context), webPageRouter(context));

  app.use(unknownPath, replyWithError(context.logger));
  return app;
}

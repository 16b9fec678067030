import { MINUTE_MS } from "@outlend/shared/rules/dates";
import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";
import type { Context } from "../context";
import { readAccessToken } from "../models/auth/accessTokens";
import { Refusal } from "../refusal";
import { bearerToken } from "./guards";

const refuse: RequestHandler = (_request, _response, next) => {
  next(new Refusal("too_many_requests", "That's a lot at once. Wait a minute and try again."));
};

/** Tight by account and loose by address, because a whole campus shares one address. */
export function limitRequests(context: Context): RequestHandler[] {
  const { settings } = context;
  const identify: RequestHandler = (request, response, next) => {
    response.locals.userId = readAccessToken(context, bearerToken(request))?.userId;
    next();
  };
  const byAddress = rateLimit({
    windowMs: MINUTE_MS,
    limit: settings.REQUESTS_PER_MINUTE_BY_ADDRESS,
    handler: refuse,
  });
  const byAccount = rateLimit({
    windowMs: MINUTE_MS,
    limit: settings.REQUESTS_PER_MINUTE_BY_ACCOUNT,
    skip: (_request, response) => !response.locals.userId,
    keyGenerator: (_request, response) => response.locals.userId,
    handler: refuse,
  });
  return [byAddress, identify, byAccount];
}

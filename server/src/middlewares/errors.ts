import { ERROR_STATUSES, type ErrorBody } from "@outlend/shared/contracts/errors";
import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Logger } from "pino";
import { notFound } from "../refusal";
import { toRefusal } from "../toRefusal";

export const unknownPath: RequestHandler = () => {
  throw notFound("address");
};

export function replyWithError(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { code, message, fields } = toRefusal(error, logger);
    const body: ErrorBody = { error: { code, message, fields } };
    response.status(ERROR_STATUSES[code]).json(body);
  };
}

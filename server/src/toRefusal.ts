import type { Logger } from "pino";
import { ZodError } from "zod";
import { isOutage } from "./db/failures";
import { Refusal } from "./refusal";

function fromZod({ issues }: ZodError): Refusal {
  const fields: Record<string, string> = {};
  for (const issue of issues) fields[issue.path.join(".")] ??= issue.message;
  const [only, ...others] = Object.values(fields);
  const message = only && others.length === 0 ? only : "Some details need another look.";
  return new Refusal("invalid_input", message, fields);
}

/** What to tell the caller about any error. One that we didn't expect is logged. */
export function toRefusal(error: Error & { status?: number }, logger: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return fromZod(error);

  // Express and its body parser put a status on what they reject.
  if (error.status === 413) return new Refusal("too_large", "That request is too large.");
  if (error.status && error.status < 500) {
    return new Refusal(
      "invalid_input",
      "We couldn't read that request. Check its address and JSON.",
    );
  }

  logger.error({ err: error }, "A request failed");
  return isOutage(error)
    ? new Refusal("unavailable", "Outlend is having a moment. Try again shortly.")
    : new Refusal("internal", "Something went wrong on our side. Try again.");
}

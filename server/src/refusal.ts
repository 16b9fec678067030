import type { ErrorCode } from "@outlend/shared/contracts/errors";

/** A request that we turn down, with a message fit to show to whoever made it. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal("invalid_input", message, { [field]: message });
}

/** Also the answer for something that exists but isn't the caller's to see. */
export function notFound(what: string): Refusal {
  return new Refusal("not_found", `We couldn't find that ${what}.`);
}

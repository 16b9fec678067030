import { z } from "zod";

/** Every error code, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  card_refused: 402,
  forbidden: 403,
  suspended: 403,
  unverified: 403,
  not_found: 404,
  conflict: 409,
  dates_taken: 409,
  email_taken: 409,
  expired: 409,
  price_changed: 409,
  too_large: 413,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    /** Fit to show as it is. */
    message: z.string(),
    /** A message for each field at fault, by dotted path, such as `card.number`. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

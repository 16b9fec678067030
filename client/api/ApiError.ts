import { errorBodySchema, type ErrorCode } from "@outlend/shared/contracts/errors";
import { isAxiosError, isCancel } from "axios";

/** A failed call, with a message fit to show. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | "offline" | "timeout",
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function toApiError(error: unknown): ApiError {
  if (isAxiosError(error) && !error.response) {
    return isCancel(error)
      ? new ApiError("timeout", "That took too long. Check your connection and try again.")
      : new ApiError("offline", "You're offline. Check your connection and try again.");
  }
  const body = errorBodySchema.safeParse(isAxiosError(error) && error.response?.data);
  if (!body.success) return new ApiError("unavailable", "Something went wrong. Try again shortly.");

  const { code, message, fields } = body.data.error;
  return new ApiError(code, message, fields);
}

import { errorBodySchema, type ErrorCode } from "@outlend/shared/contracts/errors";
import { AxiosError, isAxiosError } from "axios";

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

/** `outOfTime` is for Android, which reports a time-out as it does a lost connection. */
export function toApiError(error: unknown, { outOfTime }: { outOfTime: boolean }): ApiError {
  if (isAxiosError(error) && !error.response) {
    return outOfTime || error.code === AxiosError.ECONNABORTED
      ? new ApiError("timeout", "That took too long. Check your connection and try again.")
      : new ApiError("offline", "You're offline. Check your connection and try again.");
  }
  const body = errorBodySchema.safeParse(isAxiosError(error) && error.response?.data);
  if (!body.success) return new ApiError("unavailable", "Something went wrong. Try again shortly.");

  const { code, message, fields } = body.data.error;
  return new ApiError(code, message, fields);
}

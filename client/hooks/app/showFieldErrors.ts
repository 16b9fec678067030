import type { FieldValues, Path, UseFormSetError } from "react-hook-form";
import type { ApiError } from "@/api/ApiError";

/** Puts the server's messages beside the form's fields of the same names. */
export function showFieldErrors<Values extends FieldValues>(
  error: ApiError,
  setError: UseFormSetError<Values>,
): void {
  for (const [field, message] of Object.entries(error.fields)) {
    setError(field as Path<Values>, { message }, { shouldFocus: true });
  }
}

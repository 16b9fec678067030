import { contactDetailsProblem } from "@outlend/shared/rules/contactDetails";
import type { Context } from "../../context";
import { Refusal } from "../../refusal";

/** Refuses a listing, bio or review that holds contact details, naming each field at fault. */
export function refuseContactDetails(
  { settings }: Context,
  texts: Record<string, string | null | undefined>,
): void {
  const fields: Record<string, string> = {};
  for (const [field, text] of Object.entries(texts)) {
    const problem = text && contactDetailsProblem(text, settings.PHONE_REGION);
    if (problem) fields[field] = problem;
  }
  const [firstProblem] = Object.values(fields);
  if (firstProblem) throw new Refusal("invalid_input", firstProblem, fields);
}

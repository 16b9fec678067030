import { z } from "zod";
import { accountDeletion } from "./accountDeletion";
import type { LegalFacts, LegalPage } from "./legalPage";
import { privacy } from "./privacy";
import { terms } from "./terms";

/** Each is also the last part of the page's link. */
export const legalPageNameSchema = z.enum(["terms", "privacy", "account-deletion"]);
export type LegalPageName = z.infer<typeof legalPageNameSchema>;

const PAGES = { terms, privacy, "account-deletion": accountDeletion };

export function legalPage(name: LegalPageName, facts: LegalFacts): LegalPage {
  return PAGES[name](facts);
}

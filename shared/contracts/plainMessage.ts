import type { z } from "zod";

const WRONG_TYPE: Record<string, string> = {
  string: "That should be text.",
  number: "That should be a number.",
  int: "That should be a whole number.",
  boolean: "That should be true or false.",
  array: "That should be a list.",
};
const ANY_OTHER = "That doesn't look right. Check it and try again.";

/** Words fit to show, for a problem whose schema gives none of its own. */
export function plainMessage(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case "invalid_type":
      if (issue.input === undefined) return "Fill this in.";
      return WRONG_TYPE[issue.expected] ?? ANY_OTHER;
    case "invalid_value":
      return `Choose one of these: ${issue.values.join(", ")}.`;
    case "too_big":
      if (issue.origin === "string") return `Keep it to ${issue.maximum} characters.`;
      if (issue.origin === "array") return `Choose no more than ${issue.maximum}.`;
      return `That should be ${issue.inclusive ? "at most" : "under"} ${issue.maximum}.`;
    case "too_small":
      if (issue.origin === "string") return "That's too short.";
      if (issue.origin === "array") return `Choose at least ${issue.minimum}.`;
      return `That should be ${issue.inclusive ? "at least" : "over"} ${issue.minimum}.`;
    default:
      return ANY_OTHER;
  }
}

import { WHOSE } from "./homes";
import { anyOf, phrases, plainText, skipWords } from "./phrases";

const A_HOME = anyOf(
  `${WHOSE} (?:place|house|home|flat|apartment|unit|dorm|(?:bed|college )?room|car(?! ?park))`,
  "(?:mine|yours|urs|ours)(?! (?:is|was|has|are)\\b)",
);
const GO = anyOf(
  "come|coming|meet|pick|collect|grab|drop|bring|return|swing|pop|try|see (?:you|u)",
);

// Narrower than the meeting-place check, since "mine" and "home" are everyday words in a chat.
const SUGGESTS_A_HOME = phrases(
  `${GO}${skipWords(5)}(?:to|at|from|by|past|in|outside) ${A_HOME}`,
  `${WHOSE} (?:place|house)(?: or | ?\\?| (?:works|is (?:fine|ok|easier|close)))\\w*`,
  "come (?:over|round|around)(?! (?:to the|\\d))",
  "(?:my|your|ur) (?:home )?address|where(?:abouts)? (?:do )?(?:you|u) live|i live at \\d+",
  "(?:ill|i can|i could|can i) (?:come (?:and )?)?(?:pick (?:you|u) up|drive (?:you|u)|give (?:you|u) a (?:lift|ride))",
);

const SHARES_THE_CODE = phrases(
  "(?:send|text|message|msg|tell)(?: me| you| u)? (?:the|your|ur) (?:handover |4 ?-?digit )?code",
  "(?:whats|what is) (?:the|your|ur) (?:handover )?code",
  "(?:^|(?:the|my|your|ur|handover) )code(?: is|s|:)? ?\\d{4}",
);

/** A word of caution for a risky plan. Unlike contact details, these don't flag the message. */
export function chatCaution(text: string): string | null {
  const plain = plainText(text);
  if (SUGGESTS_A_HOME.test(plain)) {
    return "Never meet at a home or in a car. Pick somewhere busy, like a library.";
  }
  if (SHARES_THE_CODE.test(plain)) {
    return "The code says the outfit has changed hands. Share it only in person.";
  }
  return null;
}

import { find } from "linkifyjs";
import { anyOf, phrases, skipWords } from "../phrases";

/** Most words are also domain endings, so "cute.love it" needs more than a dot to be a link. */
const USUAL_ENDING = /\.(?:com|org|edu|gov|nz|uk|io|ly|gg|ee|cc|xyz|biz|[a-z]{2,3}\.au)$/;
/** Shops use these, but they also start sentences: "yes.store it flat". */
const WORDY_ENDING = new RegExp(
  `\\.${anyOf("net|au|co|tv|app|info|shop|store|site|online|link|page|bio|club|dev|blog|boutique|fashion")}$`,
);
/** A shop's name is mostly words run together, and so is longer. */
const SHORT_WORD_AND_ENDING = /^[a-z]{1,6}\.[a-z]+$/;
const BEFORE_A_LINK = /\b(?:at|on|to|from|via|see|try|visit|check(?: out)?|is|its) $/;
const AFTER_A_LINK = /^ (?:has|for|if|and|or)\b/;
/** A path, or a hyphen between two dots, isn't a missed space. */
const DELIBERATE = /\/|\.[a-z]+-[a-z-]+\./;
const MAIL_HOST = anyOf("g ?mail|hot ?mail|outlook|icloud|yahoo|proton(?:mail)?|bigpond");
const EMAIL_IN_WORDS = phrases(
  `\\w{1,40}(?: ?@ ?| at |\\d )${MAIL_HOST}`,
  `(?:my|your|ur) ${MAIL_HOST}(?! (?:is full|storage|calendar))`,
  `(?<!the |weather )${MAIL_HOST}(?: is|:) (?!full)\\w+`,
  `on (?:g ?mail|hot ?mail)|me (?:on|at|via|by)${skipWords(2)}e-?mail`,
  `e-?mail (?:me|(?:it|them|the \\w+) to (?:me|you|u))|(?:ill|can i|i can) e-?mail`,
  "(?:send|flick|shoot|drop) me an e-?mail|(?:what|which|best) e-?mail (?:should|can|to|do)",
  "my e-?mail(?: address)?(?: is|s [\\w.]{1,40} at|:)",
  "(?:whats|what is|send(?: me)?|give me|get|have|drop) (?:your|ur) e-?mail",
);

const LINK_IN_WORDS = phrases("www", "https?", "(?:my|our) (?:own )?(?:web ?)?site");

function undisguised(text: string): string {
  return text
    .replace(/\b(?:(?:polka|swiss)[ -]dot|co-? ?ord|net-a-porter)/g, "x")
    .replace(/ ?[([{<*] ?(?:dot|d0t|\.) ?[)\]}>*] ?|[ _-](?:dot|d0t)[ _-]|。/g, ".")
    .replace(/ ?[([{<*] ?(?:at|@) ?[)\]}>*] ?/g, "@")
    .replace(/(?: ?[.,] ?| ?dot)c ?[o0] ?m\b/g, ".com")
    .replace(/ com au\b/g, ".com.au")
    .replace(/ \. ?(?=(?:net|org|au|co|io|ly|gg|ee)\b)|\. (?=(?:ly|gg|ee|me) ?\/)/g, ".");
}

/** linkify backtracks within a word, so it is given words of a bounded length. */
function addressesIn(text: string, type: "url" | "email"): string[] {
  const words = text.match(/\S{1,120}/g) ?? [];
  return words
    .filter((word) => /[.:]./.test(word))
    .flatMap((word) => find(word, type))
    .map(({ value }) => value);
}

/** As in "yes.store it flat", but not "mia.store" or "try mia.store instead". */
function readsAsTwoSentences(link: string, text: string): boolean {
  const [before = "", after = ""] = text.split(link);
  const goesOn = /^ \w/.test(after);
  const pointedTo = BEFORE_A_LINK.test(before) || AFTER_A_LINK.test(after);
  return SHORT_WORD_AND_ENDING.test(link) && goesOn && !pointedTo;
}

function isMissedSpace(link: string, text: string): boolean {
  if (DELIBERATE.test(link) || USUAL_ENDING.test(link)) return false;
  return !WORDY_ENDING.test(link) || readsAsTwoSentences(link, text);
}

export function hasLink(text: string): boolean {
  const links = addressesIn(undisguised(text), "url");
  return links.some((link) => !isMissedSpace(link, text)) || LINK_IN_WORDS.test(text);
}

export function hasEmail(text: string): boolean {
  const plain = undisguised(text);
  const emails = addressesIn(plain, "email");
  return emails.some((email) => !isMissedSpace(email, text)) || EMAIL_IN_WORDS.test(plain);
}

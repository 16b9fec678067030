import { anyOf, phrases, skipWords } from "../phrases";
import { VENUE } from "../venues";

/** Apps that people name only to move a chat there. */
const CHAT_APP = anyOf(
  "whats ?app?|watsapp?|snap ?chat|telegram|discord|we ?chat|kik|viber|imessage|facetime|kakao(?:talk)?",
);
/** These also come up innocently: "saw it on TikTok", "snap buttons", "no signal". */
const APP = anyOf(
  "[i1]nsta(?:gram)?|ig|(?:the )?gram|sn[a4]p|sc|tik ?tok|face ?book|fb|messenger|signal",
  "twitter|depop|vsco|bereal|pinterest|reddit|socials",
);
const REACH = anyOf(
  "add|added|follow|dm|dms|dmd|pm|message|msg|text|hmu|hit me|find me|find us|search|look me",
  "chat|talk|speak|move|switch|continue|reach|contact|send|reply|active|take this",
);
/** A name with a dot, an underscore or a digit in it. */
const HANDLE = "[a-z]{2,30}(?:[._]{1,2}[a-z\\d]{1,30}|\\d{1,6}[a-z]{0,10})";

const INVITATION = phrases(
  CHAT_APP,
  `${REACH}${skipWords(4)}(?:on|via|to|over|through|thru) (?:my |our )?${APP}(?! (?:it|a|some|up|shut)\\b)`,
  `(?<!\\b(?:on|for|to) )(?:my|our|your|ur|yr) ${APP}s?(?! (?:pics?|photos?|posts?|feed|story)\\b)`,
  `(?:more|other|rest)${skipWords(4)}on (?:my |our )?${APP}`,
  `(?:you|u|ya) (?:have|got|use|on) (?:an? )?${APP}`,
  `got (?:an? )?${APP} ?\\?`,
  `${APP} (?:me|handle|name|user(?:name)?|is easier|is better|instead)`,
  `${APP} ?(?::|=|@|->|→) ?@?[a-z_]{3,30}`,
  `${APP}(?: is| its| -|s)? ${HANDLE}`,
  `(?:${HANDLE}|(?:im|i am|same name|same user) \\w{1,30}) on ${APP}`,
  `(?:add|follow|dm|find) (?:me|us)[,:]?${skipWords(2)}${HANDLE}`,
  "(?:my|your|ur) (?:handle|user ?name|@)",
  "link ?tree|link in (?:my )?bio",
  "[a-z]{2,30}_{1,2}[a-z]{1,30}",
);

const MENTION = /(?<![a-z\d])@[a-z_][\w.]{2,30}/g;
/** "@library" and "@lunch" mean "at". */
const PLACE_OR_TIME = new RegExp(
  `^@${anyOf(VENUE, "the|home|work|class|lunch(?:time)?|recess|noon|midday|formal|central")}\\.*$`,
);

export function hasSocialHandle(text: string): boolean {
  const mentions = text.match(MENTION) ?? [];
  return INVITATION.test(text) || mentions.some((mention) => !PLACE_OR_TIME.test(mention));
}

import { anyOf, phrases, skipWords } from "../phrases";
import { VENUE } from "../venues";

/** Apps that people name only to move a chat there. */
const CHAT_APP = anyOf(
  "wh?ats ?app?|snap ?chat|telegram|discord|we ?chat|kik|viber",
  "imessage|face ?time|kakao(?:talk)?|skype|xiaohongshu|red ?note|weibo",
);
/** These also come up innocently: "saw it on TikTok", "snap buttons", "no signal". */
const APP = anyOf(
  "[i1]n[s5$]t[a4@]{1,4}(?:\\.?gram)?|i\\.?g\\.?|(?:the )?gram|sn[a4@]p{1,3}|sc",
  "tik ?tok|tt|(?:face ?book|fb)(?: marketplace)?|messenger|signal",
  "twitter|vsco|bereal|pinterest|reddit|socials|social media",
  "depop|vinted|poshmark|gumtree|designerex",
);
const REACH = anyOf(
  "add|added|accept|follow|followed|dm|dms|dmd|pm|message|messaged|msg|text|call|hmu|hit me|search",
  "find (?:me|us|you|u)|look me|catch me|chat|talk|speak|move|switch|continue|reach|contact",
  "send|reply|active|take this|hop|jump|easier|quicker|faster",
  "inbox|ping|ask me|look up|check out|enquire|enquiries|inquiries|bookings?|book|get in touch",
);
/** A name with a dot, an underscore or a digit in it. */
const HANDLE = "[a-z]{2,30}(?:\\.[a-z\\d]{1,30}|_\\w{0,30}|\\d{1,6}[a-z]{0,10})";
/** After an app's name, these start a remark: "insta is down", "tiktok viral", "ig so". */
const REMARK = anyOf(
  "the|not|too|just|really|down|full|where|how|what|why|bad|broken|loose|thats?|yeah|maybe|then",
  "pics?|photos?|posts?|feed|story|worthy|viral|famous|trend|ready|perfect|dress|find|bag",
  "buttons?|closures?|fasteners?|studs?|front|back|cuffs?|crotch",
  "sorry|thanks|inspo|\\w{1,20}(?:ing|ed)",
);
const NAME = `(?!${REMARK}\\b)[a-z]{4,30}`;
const CLAUSE_START = "(?<=^|[^a-z\\d] |\\b(?:but|btw|or) )";
const CLAUSE_END =
  "(?=$| ?[^a-z\\d ]| (?:or|so|tho|though|btw|instead|at all|by any|i|ill|its|we|if|for|x+|lol|pls|right|yeah|too)\\b)";

const GIVES_A_NAME = phrases(
  // "insta zoe.k08"
  `${APP}(?: is| its|s)?[^a-z\\d]{1,6}${HANDLE}`,
  // "ig: zoek"
  `${APP} ?(?::|=|@|-?>|→) ?@?[a-z_]{3,30}`,
  // "snap is zoekim"
  `${CLAUSE_START}(?!signal)${APP}(?: is|s)?[^a-z\\d,.!?]{1,6}${NAME}${CLAUSE_END}`,
  // "im zoekim on insta"
  `(?:${HANDLE}|(?:^|(?:im|i am|its|same|under) )(?!every|some|people|girls|seen|found|bought|sold|spotted|also|huge|popular|cheaper)${NAME}) on (?:${APP}|everything)`,
  // "add me zoek22"
  `(?:add|follow|dm|find|search|hmu)(?: me| us)?[,:]?${skipWords(2)}${HANDLE}`,
  // "username is zoek22"
  `(?:im @|at me|user(?:name)?|handle|id|app|acc|account|page)(?: is)?[,:]? ${HANDLE}`,
  // "zoe_kim"
  "[a-z]{2,30}_{1,2}[a-z\\d]{1,30}",
);

const INVITES = phrases(
  CHAT_APP,
  // "dm me on insta"
  `${REACH}${skipWords(5)}(?:on|via|to|onto|over|through|thru) ${APP}(?! (?:it|a|some|up|shut)\\b)`,
  // "whats ur snap", but not "can i post it on my insta"
  `(?<!\\b(?:for|(?:post|put|upload|saw|seen|going|go|came up)\\w{0,4}${skipWords(4)}(?:on|to)) )(?:my|our|your|ur|yr|ya) (?!signal )${APP}s?(?![ -]${REMARK}\\b)`,
  // "do u have snap"
  `(?:you|u|ya|we|lets) (?:just )?(?:have|got|use|on|do) (?:an? |any )?${APP}(?: account| acc)?${CLAUSE_END}`,
  // "im on depop too"
  `(?:im|i am) (?:also )?on ${APP}${CLAUSE_END}`,
  // "got snap?"
  `(?:${CLAUSE_START}|got |got an? )${APP}(?: or ${APP})? ?\\?`,
  // "drop the insta"
  `(?:drop|prefer|try|how about|what about|whats|gimme|swap|exchange) (?:the )?${APP}s?${CLAUSE_END}`,
  // "ill snap u", "snap me"
  `(?:ill|can i|i can) ${APP} (?:you|u|it to)`,
  `${APP} (?:me|dms?|handle|name|id|user(?:name)?|in (?:my )?bio)`,
  // "insta is easier"
  `(?!signal)${APP}(?:s| is| would be| might be| works)?${skipWords(2)}(?:easier|easiest|better|best|faster|quicker|instead)`,
  // "lets go to insta", "my name on fb"
  `(?:lets|we|wanna|just) (?:go|come|head)(?: over)? (?:to|on) ${APP}`,
  `(?:name|user|account|page) on ${APP}`,
  `(?:i have|ive got) an? ${APP}${skipWords(1)}(?:listing|page|account|shop)`,
  // "its on depop for less"
  `on ${APP} (?:for less|(?:for )?cheaper)`,
  // "add me", "whats ur handle", "link in bio"
  `(?:add|follow) me(?: back)?(?=$| on\\b| ?[^a-z\\d ])|amos|hmos`,
  "(?:my|your|ur) (?:handles?|user ?names?|user|@|(?:rental|hire) page)",
  "link ?tree|(?:link(?:s| is)? in|check) (?:my )?bio|link(?:s| is)? in my profile",
);

const LEAVES_THE_APP = phrases(
  // "can we talk somewhere else"
  `(?:chat|talk|convo|conversation|message|msg|contact|reach|take this|move this)${skipWords(2)}(?:somewhere else|elsewhere|(?:off|outside) (?:of )?(?:here|this)|somewhere (?:more )?private|(?:to|in) dms)`,
  // "dont wanna talk on here"
  `(?:dont|cant|not|stop|hate)(?: really)?(?: wanna| want to| like)? (?:talk|chat|say|messag)\\w{0,4}${skipWords(1)}(?:on )?here`,
  // "any other way to contact you", "is there another app"
  `(?:(?:anything|anywhere|somewhere|how|where) else|(?:other|another|better|easier) way)${skipWords(2)}(?:message|msg|contact|reach|chat|talk|text)`,
  "(?:another|a different|some other|any other) (?:apps?|platform(?= to (?:chat|talk)))",
);

/** The ghost is Snapchat's logo. */
const GHOST_AND_NAME = /👻(?: is)?[ :-]{0,3}[a-z][\w.]{3,30}$/;
const MENTION = /(?<![a-z\d])@[a-z_][\w.]{2,30}/g;
/** "@library" and "@lunch" mean "at". */
const PLACE_OR_TIME = new RegExp(
  `^@${anyOf(VENUE, "the|home|work|class|lunch(?:time)?|recess|noon|midday|formal|central")}\\.*$`,
);

export function hasSocialHandle(text: string): boolean {
  const mentions = text.match(MENTION) ?? [];
  return (
    [GIVES_A_NAME, INVITES, LEAVES_THE_APP, GHOST_AND_NAME].some((rule) => rule.test(text)) ||
    mentions.some((mention) => !PLACE_OR_TIME.test(mention))
  );
}

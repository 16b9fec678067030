import { anyOf, phrases, skipWords } from "../phrases";

const OUTLEND = "(?:(?:the |this )?(?:app|site)|outlend)";
const THROUGH = anyOf("through|thru|on|in|via|with");
const PAY = anyOf(
  "pay|paying|paid|payment|transfer|settle|sort (?:out )?(?:the )?(?:money|payment)",
);
const MONEY = anyOf(
  "(?:the )?(?:money(?! back)|\\$+(?![\\d$]))",
  "\\$\\d{1,4}\\b(?! off)",
  "\\d{1,4} ?(?:\\$|bucks|dollars|on the day)",
);
const OUR_CHARGE = "(?<!(?:late|cleaning|damage|cancellation) )(?:fees?|commission|10 ?%)";

const BY_ANOTHER_SERVICE = phrases(
  "p[a4@]y[ .-]?[i1]\\.?d|p[a4@]y ?p[a4@]l|beem(?: ?it)?|osko|venmo|cash ?app|zelle|revolut|alipay",
  "western union|bitcoin|btc|crypto|bsb|iban|eft",
  "(?:bank|direct|wire)[ -](?:transfer|deposit|trans|xfer|deets|details)",
  "(?:acc|acct|account) (?:number|no|num|details|deets)",
  "(?:your|ur) card (?:number|details|deets)",
  `(?:transfer|send|put|pay|chuck)${skipWords(4)}(?:to|into|in) (?:my|your|ur) (?:\\w{1,20} )?(?:bank|acc|acct|account)`,
  "(?:transfer|wire|xfer) (?:me|you|u|ya|is fine|is ok|instead|the (?:money|deposit|bond|rest))",
  "(?:just|ill|by|via|do an?|or|(?:i|you|u) (?:can|could)|(?:can|could) (?:i|you|u)) transfer(?! (?:at|the booking))",
  `(?:pay|send|buy|get me|take|accept)${skipWords(4)}(?:gift ?cards?|vouchers?)`,
);

const IN_CASH = phrases(
  `(?:pay|paying|paid|bring|give|take|accept|prefer|do|just|for|in|with|only|rather|have|got|want|if)${skipWords(3)}(?<!(?:extra|of|on|save|some|spare|no|enough) )ca[s$5]h`,
  "\\d{1,4}(?: ?\\$| bucks| dollars)? cash",
  "cash (?:only|in hand|on|at|when|instead|is|ok|okay|alright|all good|fine|works|preferred|accepted|welcome|price|deal|discount|payments?|upfront|pls|please|or|would|if)",
  "cash ?\\?",
  `(?:give|hand|bring|send|transfer|slip)(?: me| you| u| ya| the)? ${MONEY}`,
);

const AROUND_OUTLEND = phrases(
  `${PAY}${skipWords(4)}(?:direct(?:ly)?|in person|privately|irl|separately|on the side|(?:another|some other|a different) way|on the day|when (?:we meet|i see)|(?:at|on) (?:pick ?up|collection|handover))(?! ${THROUGH} ${OUTLEND})`,
  `(?:outside(?: of)?|skip|bypass|ditch|forget|without|cut out|(?:go|get) around) ${OUTLEND}`,
  `(?:${PAY}|it|this|go|chat|talk|deal|cheaper|less|me|you|u) off(?: of)? ${OUTLEND}`,
  "off[ -](?:app|platform(?! \\d)|the books|the record)",
  `(?:dont|do not|no need to|(?:lets|we|rather) not|instead of|without|rather than)(?: even)?(?: (?:need|have|want) to| wanna| bother)? (?:book|pay|go|do|request|us)(?:e|ing)?(?: it| this)? (?:(?:${THROUGH} )?${OUTLEND}|${THROUGH} here)(?! (?:much|often|yet|until)\\b)`,
  `(?:avoid|skip|dodge|save|saves|get around|bypass|lose|(?:way|so|we|of us)${skipWords(2)}(?:no|dont pay|pays))${skipWords(3)}${OUR_CHARGE}`,
  `(?:app|outlend|they) (?:doesnt|dont|wont) (?:take|get) (?:a |their |its )?(?:cut|${OUR_CHARGE})`,
  `(?:deal|do|sort|work|rent|hire|arrange|keep)${skipWords(3)}(?:privately|between us|ourselves)`,
  "under the table|(?:private|side) deal",
);

export function asksToPayOutside(text: string): boolean {
  return [BY_ANOTHER_SERVICE, IN_CASH, AROUND_OUTLEND].some((rule) => rule.test(text));
}

import { anyOf, phrases, skipWords } from "../phrases";

const OUTLEND = "(?:(?:the |this )?(?:app|site)|outlend)";
const THROUGH = anyOf("through|thru|on|in|via|with");
const PAY = anyOf(
  "pay|paying|paid|payment|transfer|settle|sort (?:out )?(?:the )?(?:money|payment)",
);
const MONEY = anyOf(
  "(?:the )?(?:money(?! back)|notes(?= *$)|\\$+(?![\\d$]))",
  "\\$\\d{1,4}\\b(?! off)",
  "\\d{1,4} ?(?:\\$|bucks|dollars|on the day)",
);
const BANK = anyOf("bank|commbank|cba|westpac|anz|nab|ing");
const OUR_CHARGE = "(?<!(?:late|cleaning|damage|cancellation) )(?:fees?|commission|10 ?%)";

const BY_ANOTHER_SERVICE = phrases(
  "p[a4@]y[ .-]?[i1]\\.?d|p[a4@]y ?p[a4@]l|beem(?: ?it)?|osko|venmo|cash ?app|zelle|revolut|alipay",
  "western union|bitcoin|btc|crypto|bsb|iban|eft|eftpos|(?:card|square) reader|payment link|link to pay",
  "(?:bank|direct|wire)[ -](?:transfer|deposit|debit|trans|xfer|tf|deets|details)",
  `${PAY} (?:by|via|through|thru) bank`,
  "(?:acc|acct|account) (?:number|no|num|details|deets)",
  "(?:your|ur) card (?:number|details|deets)|(?:photo|pic|picture) of (?:your|ur) card",
  `(?<!been |be |gets |app |outlend )(?:transfer|sends?|sent|put|pay|chuck)${skipWords(4)}(?:to|into|in) (?:my|your|ur) (?:\\w{1,20} )?(?:${BANK}|acc|acct|account)`,
  "(?:e?transfer(?:r?ed|r?ing)?|wire|xfer) (?:me|you|u|ya|is fine|is ok|instead|the (?:money|deposit|bond|rest))",
  `(?:pay|send|buy|get me|take|accept)${skipWords(4)}(?:(?:gift|itunes|steam|prepaid) ?cards?|vouchers?|prezzee)`,
);

const IN_CASH = phrases(
  // Unless it only means money: "a bit of cash", "need the cash".
  "(?<!(?:extra|of|on|low|save|saving|make|making|earn|need|need the|some|spare|much|enough|quick|easy|strapped for) )ca[s$5]h(?:ies?)?(?![ -](?:out my|strapped|flow|register|machine|converters))",
  // "bring the money", "ill give u a 20"
  `(?:give|hand|bring|send|transfer|slip)(?: me| you| u| ya)?(?: the)? ${MONEY}`,
  "(?:give|hand|slip) (?:me|you|u|ya) (?:a )?(?:[1-9]0(?<=a \\d0)|fiver|tenner|twenty|fifty)(?! ?(?:%|min|percent))",
);

const AROUND_OUTLEND = phrases(
  // "can i pay on pickup", but not "do i pay on pickup" or "pay directly in the app"
  `(?<!do i (?:need to |have to )?)${PAY}${skipWords(4)}(?:direct(?:ly)?|in person|privately|irl|separately|on the side|(?:another|some other|a different) way|on the day|when (?:we|i|you|u) (?:meet|see|pick|collect|grab|come|drop|get (?:it|there|here))|(?:at|on) (?:pick ?up|collection|handover))(?! ${THROUGH} ${OUTLEND})`,
  // "skip the app", "cheaper off the app"
  `(?:outside(?: of)?|skip|bypass|ditch|forget|without|cut out|(?:go|get) around) ${OUTLEND}(?! code)`,
  `(?:${PAY}|cheaper|do (?:it|this)) (?:outside|off)(?: of)? here`,
  `(?:${PAY}|it|this|go|chat|talk|deal|cheaper|less|me|you|u) off(?: of)? ${OUTLEND}`,
  "off[ -](?:app|platform(?! \\d)|the books|the record)",
  // "no need to book through the app"
  `(?:dont|do not|no need to|(?:lets|we|rather) not|instead of|without|rather than)(?: even)?(?: (?:need|have|want) to| wanna| bother)? (?:book|pay|go|do|put|request|us)(?:e|ing)?(?: it| this)? (?:(?:${THROUGH} )?${OUTLEND}|${THROUGH} here)(?! (?:much|often|yet|until)\\b)`,
  // "we can dodge the fee", but not "to avoid the late fee"
  `(?:avoid|skip|dodge|save|saves|get around|bypass|lose|why pay|no point paying|(?:way|so|we|of us)${skipWords(2)}(?:no|dont pay|pays))${skipWords(3)}${OUR_CHARGE}(?! (?:to cancel|for cancel|if i cancel))`,
  `(?:app|outlend|they) (?:doesnt|dont|wont) (?:take|get) (?:a |their |its )?(?:cut|${OUR_CHARGE})`,
  // "we can sort it privately", "dont bother with checkout"
  `(?:deal|do|sort|work|rent|hire|book|arrange|organi[sz]e|keep)(?! (?:out )?(?:a |the )?(?:time|place|day))${skipWords(3)}(?:privately|between us|ourselves|direct(?:ly)?(?! ${THROUGH} ${OUTLEND}))`,
  "(?:bother with|(?:worry|dw) about|skip|forget|no need for) (?:the |a )?(?:checkout|booking|request)",
  "(?:instead of|rather than|no need to) book(?:ing)?(?: it)?(?= here|$|[,.!])",
  "(?:deal|book) (?:with|through|thru) me|(?:straight|direct|directly) to me|no app(?! payments)",
  // "cancel it and ill do it for 20"
  `(?<!(?:had|have) to )(?:cancel|dont book|dont request|decline)${skipWords(6)}(?:(?<!rebook )for \\$?\\d{2,3}(?! days)\\b|cheaper|for less)`,
  "(?:fix|square) (?:me|you|u) up",
  "under the table|(?:private|side) deal",
);

/** At checkout people pay Outlend, so paying a person is suspect unless the app comes into it. */
const PAYS_A_PERSON = phrases(
  "(?<!(?:they|it|(?:how|when) do i|do i) )pay (?:me|you|u|ya)(?! back| for (?:the )?(?:dry|clean|damage|repair))",
);
const IN_OUTLEND = phrases(`${THROUGH} (?:${OUTLEND}|here)`, `${OUTLEND} pay`, "checkout");

const TRANSFER = phrases("e?transfer(?! (?:at|to|onto|from|it to next))");
/** Stains, journeys and bookings transfer too. */
const OTHER_TRANSFER = phrases(
  "(?:tan|make ?up|colou?r|dye|lipstick|foundation|glitter|print|train|tram|bus|student|date)(?:e?s)?",
  "transfer (?:the|my) booking",
);

export function asksToPayOutside(text: string): boolean {
  return (
    [BY_ANOTHER_SERVICE, IN_CASH, AROUND_OUTLEND].some((rule) => rule.test(text)) ||
    (PAYS_A_PERSON.test(text) && !IN_OUTLEND.test(text)) ||
    (TRANSFER.test(text) && !OTHER_TRANSFER.test(text))
  );
}

import { anyOf, phrases, skipWords } from "../phrases";

const SERVICE = anyOf(
  "pay[ -]?id|pay ?pal|beem(?: ?it)?|osko|venmo|cash ?app|zelle|revolut|alipay|western union",
  "bitcoin|btc|crypto|bsb|iban",
);
const OUTLEND = "(?:(?:the |this )?(?:app|platform|site)|outlend)";
const PAY = anyOf("pay|paying|paid|payment|transfer|settle|sort (?:out )?the (?:money|payment)");
const CHARGE = "(?:fees?|commission|cut|10 ?%)";

const OUTSIDE_PAYMENT = phrases(
  SERVICE,
  "(?:bank|direct|wire) (?:transfer|deposit|trans|xfer|deets|details)",
  "(?:acc|acct|account) (?:number|no|num|details|deets)",
  "(?:your|ur) card (?:number|details|deets)",
  `(?:transfer|send|put|deposit|pay)${skipWords(4)}(?:to|into|in) (?:my|your|ur) (?:bank|acc|acct|account)`,
  "transfer (?:me|you|u|ya)|(?:just|can|could|ill) transfer",
  `(?:pay|send|buy|get me)${skipWords(4)}(?:gift ?cards?|vouchers?)`,

  `(?:pay|paying|bring|give|take|accept|prefer|do|just|for|in|with|only|rather)${skipWords(3)}(?<!(?:extra|of|on|save|some|spare) )(?:cash|ca\\$h)`,
  "\\d{1,4}(?: bucks| dollars)? cash",
  "cash (?:only|in hand|on|at|when|instead|is|ok|okay|fine|works|preferred|price|deal|payments?|upfront|pls|please|or|would|if)",
  "cash ?\\?",

  `${PAY}${skipWords(3)}(?:direct(?:ly)?|in person|privately|irl|separately|on the side|when we meet|(?:at|on) pick ?up)(?! (?:in|on|through|thru|via) ${OUTLEND})`,
  `(?:outside(?: of)?|off|off of|skip|bypass|ditch|forget|without)[ -]${OUTLEND}`,
  `(?:dont|do not|no need to|not|instead of|without|rather than)(?: (?:need|have|want) to| wanna| bother)? (?:book|pay|go|do|request|us)(?:e|ing)?(?: it| this)?(?: (?:through|thru|on|in|via))? (?:${OUTLEND}|(?<=(?:through|thru|on) )here)(?! (?:much|often|yet|until)\\b)`,
  `(?:avoid|skip|dodge|save|saves|get around|bypass|lose)${skipWords(3)}${CHARGE}`,
  "under the table|private deal|(?:deal|do it|do this|sort it) privately",
);

export function asksToPayOutside(text: string): boolean {
  return OUTSIDE_PAYMENT.test(text);
}

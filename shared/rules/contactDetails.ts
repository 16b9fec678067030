import { hasEmail, hasLink } from "./contact/addresses";
import { asksToPayOutside } from "./contact/outsidePayments";
import { hasPhoneNumber } from "./contact/phoneNumbers";
import { hasSocialHandle } from "./contact/socialHandles";
import { anyOf, plainText } from "./phrases";

const KINDS = {
  phone: { isIn: hasPhoneNumber, name: "a phone number" },
  email: { isIn: hasEmail, name: "an email address" },
  link: { isIn: hasLink, name: "a link" },
  social: { isIn: hasSocialHandle, name: "a social media contact" },
  payment: { isIn: asksToPayOutside, name: "a way to pay outside Outlend" },
};
export type ContactKind = keyof typeof KINDS;

const WONT = anyOf("dont|do not|wont|cant|never|rather not|not comfortable|not allowed to");
/** "No cash or PayID" and "I don't have Snapchat" are just what we hope people will say. */
const TURNING_DOWN = new RegExp(
  `\\b${anyOf(
    "no (?:cash|pay ?id|paypal|bank transfers?)",
    `${WONT} (?:take|accept|have|do|use|bring|need|give out|share) (?!the |this |to |it |outlend)(?:my )?[a-z]+`,
    `${WONT} (?:need|have) to (?:pay (?:me|anything)|bring (?:any )?[a-z]+)`,
    `${WONT} (?:pay|go|chat|talk)(?:t?ing)? (?:outside|off)`,
  )}(?: or [a-z]+)?(?=$|[ ,!]|\\.(?: |$))`,
  "g",
);

/** Such as "i n s t a". */
const SPACED_OUT = /\b[a-z](?:[ .*-][a-z]){3,}\b/g;

/** The ways in which a text would take a chat or a payment out of Outlend. */
export function findContactDetails(text: string, phoneRegion: string): ContactKind[] {
  const plain = plainText(text)
    .replace(SPACED_OUT, (letters) => letters.replace(/[^a-z]/g, ""))
    .replace(TURNING_DOWN, "x");
  const kinds = Object.keys(KINDS) as ContactKind[];
  return kinds.filter((kind) => KINDS[kind].isIn(plain, phoneRegion));
}

/** What a chat says under a flagged message, and while one is being typed. */
export function contactWarning(kinds: ContactKind[]): string {
  if (kinds.includes("payment")) {
    return "Paying outside Outlend means no refund and no deposit. Keep payment here.";
  }
  if (kinds[0] === "social" || kinds[0] === "email") {
    return "Other apps and email take you off the record. Keep the chat here.";
  }
  return "Phone numbers and links take you off the record. Keep the chat here.";
}

/** Why a listing, bio or review can't hold this text, in words fit to show, or null if it can. */
export function contactDetailsProblem(text: string, phoneRegion: string): string | null {
  const [kind] = findContactDetails(text, phoneRegion);
  if (!kind) return null;
  return `This seems to include ${KINDS[kind].name}. Take it out: contact details aren't allowed here, so that chat and payment stay in Outlend.`;
}

import { HOURS_TO_ANSWER, HOURS_TO_SPEAK_UP } from "../rules/bookingDeadlines";
import { DUE_TIME, MAX_RENTAL_DAYS } from "../rules/dates";
import { COMMISSION_PCT } from "../rules/money";
import { FREE_CANCELLATION_HOURS } from "../rules/settlement";
import type { LegalFacts, LegalPage } from "./legalPage";

export const terms = ({ minimumAge, supportEmail }: LegalFacts): LegalPage => ({
  title: "Terms of use",
  summary:
    "Be honest about what you list, look after what you borrow, meet in public, and keep chat and payment in Outlend.",
  sections: [
    {
      heading: "What Outlend is",
      paragraphs: [
        "Outlend is a marketplace where school and university students rent clothes to each other. Each rental is an agreement between the lister and the borrower. We don't own, inspect or deliver the clothes.",
      ],
    },
    {
      heading: "Your account",
      paragraphs: [
        `You need to be at least ${minimumAge}. If you're under 18, read these terms with a parent or guardian and get their permission before you pay for anything or meet anyone.`,
        "Use your real name and date of birth, and keep your sign-in to yourself. To list, request or message, you match a selfie to a photo ID. “Photo matched” means only that those two photos look like the same person. It doesn't prove anyone's age or school, or that their ID is real.",
      ],
    },
    {
      heading: "When you lend",
      paragraphs: [
        "Describe and photograph each item accurately, and clean it before every rental. List a friend's clothes only with their permission. Their share is paid to you, and it's up to you to pass it on.",
        `Outlend keeps ${COMMISSION_PCT}% of the rental. The rest goes to your payout account once the booking is complete, usually ${HOURS_TO_SPEAK_UP} hours after you confirm the return. Until you add an account, it waits for you.`,
      ],
    },
    {
      heading: "When you borrow",
      paragraphs: [
        `A rental lasts 1 to ${MAX_RENTAL_DAYS} days, and is due back at ${DUE_TIME} on its last day. Your card is authorised when you send a request, and charged only if the lister accepts within ${HOURS_TO_ANSWER} hours.`,
        "The deposit is held on your card, not charged, and is released when the booking is complete. If the item is damaged, late or not returned, a moderator may award some or all of it to the lister. An item that is seven days late goes to a moderator by itself.",
      ],
    },
    {
      heading: "Cancelling",
      paragraphs: ["What a borrower gets back depends on who cancels, and when."],
      points: [
        "Before the lister accepts: nothing is charged.",
        `More than ${FREE_CANCELLATION_HOURS} hours before the first day: a full refund.`,
        "Later than that, or the outfit is never collected: half the rental is refunded.",
        "The lister cancels, the outfit is still out with someone else, or either account is suspended before the handover: a full refund.",
      ],
    },
    {
      heading: "Keeping everyone safe",
      paragraphs: ["We can hide content or suspend an account that breaks these rules."],
      points: [
        "Meet in a busy public place, never at a home.",
        "Keep messages and payments in Outlend, and leave contact details out of names, listings and reviews.",
        "No harassment, threats, hate or sexual content. We have no tolerance for any of it.",
        "No stolen or counterfeit items, and no pretending to be someone else.",
      ],
    },
    {
      heading: "When something goes wrong",
      paragraphs: [
        `Report it from the booking, at the latest within ${HOURS_TO_SPEAK_UP} hours of the return. A moderator reads the booking, its photos and your messages, then decides on any refund and the deposit and tells you both why. The same happens if either of you blocks the other during a rental.`,
        "Nothing here takes away your rights under consumer law.",
      ],
    },
    {
      heading: "Contact",
      paragraphs: [`For a question, a complaint or an appeal, write to ${supportEmail}.`],
    },
  ],
});

import type { LegalFacts, LegalPage, LegalSection } from "./legalPage";

/** Also shown on the screen that deletes an account. */
export const DELETION_EFFECTS: LegalSection[] = [
  {
    heading: "What we erase",
    paragraphs: ["Your open requests are cancelled, and these are gone for good:"],
    points: [
      "Your name, email, date of birth, campus and sign-in",
      "Your selfie and ID photos",
      "Your store, listings and payout account",
      "Your saved outfits, saved searches and notifications",
    ],
  },
  {
    heading: "What stays",
    paragraphs: ["Other students rely on these, so they stay under “Deleted account”:"],
    points: [
      "Messages, for two years or while a case is open",
      "Past bookings, payments, reviews and reports",
      "Photos that are part of a chat or a booking",
      "The words of any listing that was reported, and its photos if the case is open or a moderator hid it",
    ],
  },
];

export const accountDeletion = ({ supportEmail }: LegalFacts): LegalPage => ({
  title: "Deleting your account",
  summary: "You can delete your Outlend account yourself. It happens at once and can't be undone.",
  sections: [
    {
      heading: "How to delete it",
      paragraphs: [
        "In the app, open Profile and choose Delete account.",
        `If you can't use the app, or your account is suspended, write to ${supportEmail} from your account's email and a moderator will do it for you.`,
      ],
    },
    {
      heading: "When it has to wait",
      paragraphs: [
        "An account can't be deleted while one of its bookings is accepted, out on loan, overdue or in dispute. Finish or cancel that booking first.",
      ],
    },
    {
      heading: "Earnings you haven't been paid",
      paragraphs: [
        "They stay yours. We pay them to your payout account, and email you a code in case you have none or your bank refuses them. To use it, choose Claim earnings on the app's Sign in screen.",
        "If you lose the code, ask for another there. For that, we keep a one-way hash of your email until you've been paid.",
      ],
    },
    ...DELETION_EFFECTS,
  ],
});

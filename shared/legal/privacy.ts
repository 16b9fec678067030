import { ID_PHOTOS_KEPT_DAYS } from "../rules/verification";
import type { LegalFacts, LegalPage } from "./legalPage";

export const privacy = ({ supportEmail }: LegalFacts): LegalPage => ({
  title: "Privacy policy",
  summary:
    "We keep what it takes to run rentals and keep students safe. We don't sell it, and Outlend has no ads or advertising trackers.",
  sections: [
    {
      heading: "What we keep",
      paragraphs: ["All of it comes from you, or from what you do in the app."],
      points: [
        "Your email, name, date of birth and campus, and a one-way hash of your password or the id that your sign-in provider gives us. If that is Apple, also a token that lets us end the link when you delete your account.",
        "Your store, listings, photos and friend owners, and your saved outfits and searches.",
        "Your bookings, payments, payout account and reviews.",
        "Your messages, notifications, reports and the people you block.",
        "Your phone's notification token while you're signed in, and for a short time a hash of your network address, to limit sign-in attempts.",
      ],
    },
    {
      heading: "What other students see",
      paragraphs: [
        "Your first name and last initial, your rating and reviews, whether your photo is matched, and your store with its campus and listings. They never see your email, age or date of birth.",
      ],
    },
    {
      heading: "What moderators see",
      paragraphs: [
        "To handle reports and disputes, our moderators can see your full name, email, age, campus, bookings and reports. We record each decision they make, and each time they open a conversation or an ID photo.",
      ],
    },
    {
      heading: "Your selfie and ID",
      paragraphs: [
        `Our own server compares the face in your selfie with the one on your ID, and a moderator looks when it isn't sure. Only moderators can see these photos, and we delete them ${ID_PHOTOS_KEPT_DAYS} days after the decision. We keep the result and its score.`,
      ],
    },
    {
      heading: "Your location",
      paragraphs: [
        "If you allow it, your phone's position is used to measure distances to outfits and campuses. It's never stored or logged.",
        "A listing is placed at its campus or, if you choose, in your area to about a kilometre. Others see only a rounded distance. We remove location and camera details from every photo.",
      ],
    },
    {
      heading: "Your messages",
      paragraphs: [
        "Messages can't be edited or deleted, so that there's a record if something goes wrong. We keep them for two years, or longer while a case about them is open.",
        "They're checked automatically for phone numbers, links and other contact details. Moderators can read a conversation that is flagged, reported or part of a dispute.",
      ],
    },
    {
      heading: "Your card and bank account",
      paragraphs: [
        "Their numbers pass through our server to the payment provider, and are never stored or logged. We keep only the provider's token, a card's brand and the last four digits.",
      ],
    },
    {
      heading: "Who else handles it",
      paragraphs: [
        "The providers that host Outlend, take payments and deliver our email and notifications get what they need for that job. We also hand over information when the law requires it.",
        "The campus map is your phone's own, from Apple or Google, who see which area you look at.",
        "If the app crashes, it may send a technical report to Sentry. A report never holds your messages, photos, position, card or sign-in.",
      ],
    },
    {
      heading: "Your choices",
      paragraphs: [
        "In Profile you can change your name, campus and notifications, or delete your account.",
        "If a listing of yours was reported, we keep its words as evidence, even after you delete your account. Its photos stay too if the case is open or a moderator hid it.",
        `You, or your parent or guardian, can write to ${supportEmail} to see or correct what we hold, or to make a complaint.`,
      ],
    },
  ],
});

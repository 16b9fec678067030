import type { NewReview } from "@outlend/shared/contracts/reviews";

export const REVIEWS_OF_LISTERS: NewReview[] = [
  { stars: 5, text: "Exactly like the photos, and freshly cleaned. Pick-up took two minutes." },
  { stars: 5, text: "So many compliments. Quick replies, and flexible about the return." },
  { stars: 4, text: "Lovely piece. It runs a little small, so ask for measurements." },
  { stars: 5, text: "Saved me buying something I'd have worn once. Will borrow again." },
  { stars: 5, text: "" },
];

export const REVIEWS_OF_BORROWERS: NewReview[] = [
  { stars: 5, text: "On time both ways, and it came back spotless." },
  { stars: 5, text: "Friendly and easy to organise. Welcome any time." },
  { stars: 5, text: "" },
  { stars: 4, text: "A bit late to the pick-up, but took great care of it." },
];

import { inTurn } from "./inTurn";
import type { StepName, Story } from "./playBooking";

const OUT: StepName[] = ["accept", "handOver"];
const COMPLETED: StepName[] = [...OUT, "return", "borrowerReviews", "listerReviews", "complete"];

const REGULARS = ["grace", "oliver", "hana", "isla", "amara", "daniel", "mia"];

/** Two to four finished rentals of a store's oldest outfits, which give it a rating. */
export function pastStories(lister: string, storeNumber: number): Story[] {
  const borrowers = REGULARS.filter((login) => login !== lister);
  return Array.from({ length: inTurn([3, 4, 2], storeNumber) }, (_, rental) => ({
    borrower: inTurn(borrowers, storeNumber + rental),
    lister,
    outfit: -1 - rental,
    startsOnDay: -10 - 5 * rental - (storeNumber % 5),
    steps: COMPLETED,
  }));
}

/** Between them and the past ones, Mia has a booking in every state. */
export const CURRENT_STORIES: Story[] = [
  { borrower: "mia", lister: "amara", outfit: 1, startsOnDay: -6, steps: ["decline"] },
  { borrower: "mia", lister: "isla", outfit: 1, startsOnDay: 16, steps: ["accept", "cancel"] },
  {
    borrower: "mia",
    lister: "hana",
    outfit: 1,
    startsOnDay: -3,
    steps: [...OUT, "return", "listerReviews"],
  },
  { borrower: "mia", lister: "chloe", outfit: 0, startsOnDay: -1, steps: OUT },
  { borrower: "mia", lister: "priya", outfit: 0, startsOnDay: 0, steps: ["accept"] },
  { borrower: "mia", lister: "priya", outfit: 2, startsOnDay: 12, steps: [] },
  { borrower: "grace", lister: "priya", outfit: 1, startsOnDay: 6, steps: ["accept"] },
  {
    borrower: "oliver",
    lister: "mia",
    outfit: 3,
    startsOnDay: -4,
    steps: [...OUT, "return", "dispute"],
  },
  { borrower: "hana", lister: "mia", outfit: 2, startsOnDay: -4, steps: [...OUT, "runLate"] },
  { borrower: "isla", lister: "mia", outfit: 1, startsOnDay: 3, steps: ["accept"] },
  { borrower: "grace", lister: "mia", outfit: 0, startsOnDay: 8, steps: [] },
];

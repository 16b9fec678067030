import type { FaceComparison, FaceMatcher } from "../../src/services/faces/faceMatcher";

/** Gives a fixed answer, whatever the photos show. */
export class FakeFaceMatcher implements FaceMatcher {
  answer: FaceComparison;

  constructor(score = 0.95) {
    this.answer = { outcome: "scored", score };
  }

  async compare(): Promise<FaceComparison> {
    return this.answer;
  }
}

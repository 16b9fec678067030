import { readFileSync } from "node:fs";
import path from "node:path";
import { findContactDetails } from "../../rules/contactDetails";
import { meetingPlaceProblem } from "../../rules/meetingPlaces";

function shareOf(file, isCaught) {
  const samples = readFileSync(path.join(__dirname, "samples", file), "utf8")
    .trim()
    .split("\n");
  return samples.filter(isCaught).length / samples.length;
}

const isFlagged = (text) => findContactDetails(text, "AU").length > 0;

test("at least 95% of messages with contact details are flagged", () => {
  expect(shareOf("contact-details.txt", isFlagged)).toBeGreaterThanOrEqual(0.95);
});

test("under 3% of everyday messages are flagged", () => {
  expect(shareOf("everyday.txt", isFlagged)).toBeLessThan(0.03);
});

test("at least 95% of homes are refused as meeting places", () => {
  expect(shareOf("homes.txt", meetingPlaceProblem)).toBeGreaterThanOrEqual(0.95);
});

test("under 5% of public places are refused", () => {
  expect(shareOf("public-places.txt", meetingPlaceProblem)).toBeLessThan(0.05);
});

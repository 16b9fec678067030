import { meetingPlaceSchema } from "../../contracts/safety";
import { checklistFor } from "../../rules/checklist";
import { meetingPlaceProblem, suggestMeetingPlaces } from "../../rules/meetingPlaces";

const aCampus = (overrides = {}) => ({
  shortName: "UNSW Kensington",
  kind: "university",
  locality: "Kensington",
  ...overrides,
});

test.each([
  "my place",
  "at mine",
  "Zoe’s place",
  "Mum's",
  "Unit 4",
  "my studio",
  "in my car",
  "Room 214 Basser College",
])("%j reads as a home, and public places are offered", (place) => {
  expect(meetingPlaceProblem(place)).toMatch(/someone's home.*library/);
});

test.each([
  "12 Smith St",
  "4/16 Church St, Ryde",
  "12a station road",
  "14 Oak Ave near the station",
  "Outside 14 Willis St",
  "Sounds good, 14 Willis St",
  "Near Coles, 14 Willis St",
  "Zoe's, 14 Willis St",
])("%j is an address with no venue", (place) => {
  expect(meetingPlaceProblem(place)).toMatch(/address could be someone's home/);
});

test.each([
  "Martin Place",
  "Customs House library",
  "Homebush station",
  "my school's front office",
  "Starbucks, 525 George St",
  "Brunetti, 380 Lygon St",
  "Black Star Pastry at 277 Australia St",
  "Room 204, Law Building",
  "Gate 9 High St",
  "McDonald's",
])("%j is a public place", (place) => {
  expect(meetingPlaceProblem(place)).toBeNull();
});

test("a suggestion names its campus in full", () => {
  expect(suggestMeetingPlaces(aCampus())).toContainEqual({
    label: "Campus library",
    place: "Campus library, UNSW Kensington",
  });
});

test("a school's suggestions start at its front office", () => {
  expect(suggestMeetingPlaces(aCampus({ kind: "school" }))[0].label).toBe("School front office");
});

test.each(["Home Hill State High School", "A".repeat(120)])(
  "every suggestion for %j is itself accepted",
  (shortName) => {
    const places = suggestMeetingPlaces(aCampus({ shortName })).map(({ place }) => place);
    expect(places.filter((place) => !meetingPlaceSchema.safeParse(place).success)).toEqual([]);
  },
);

test("only an under-18's checklist asks about a parent or guardian", () => {
  const asks = (under18) => checklistFor(under18).some(({ key }) => key === "guardian_knows");
  expect([asks(true), asks(false)]).toEqual([true, false]);
});

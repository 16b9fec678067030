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
  "UniLodge lobby",
  "I live next to Coles",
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
  "After school, 14 Willis St",
  "14 Willis St, South Bank",
  "fourteen Willis Street",
  "Willis St, number 14",
  "Station St 14",
  "College St, number 14",
  "Coles, 10 Anzac Pde, then 14 Willis St",
])("%j is an address with no venue", (place) => {
  expect(meetingPlaceProblem(place)).toMatch(/address could be someone's home/);
});

test.each(["Sarah", "Zoe's", "Chloe Nguyen", "The Smiths", "Zara", "Sarah Coles", "Emily Banks"])(
  "the name %j doesn't make an address a venue",
  (name) => {
    expect(meetingPlaceProblem(`${name}, 14 Willis St`)).toMatch(/address could be someone's home/);
  },
);

test("a refused address is shown an example that would be accepted", () => {
  const [, example] = meetingPlaceProblem("Brunetti, 380 Lygon St").match(/“(.+)”/);

  expect(meetingPlaceProblem(example)).toBeNull();
});

test.each([
  "Martin Place",
  "Customs House library",
  "Homebush station",
  "my school's front office",
  "Starbucks, 525 George St",
  "Brunetti café, 380 Lygon St",
  "the bakery at 277 Australia St",
  "73 Belmore Rd (the library)",
  "7-Eleven George St",
  "3.30 George St light rail",
  "10 June at the library",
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

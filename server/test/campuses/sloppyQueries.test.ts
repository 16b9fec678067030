import { readBundledCampuses } from "../../src/models/campuses/loadBundledCampuses";
import { buildCampusIndex } from "../../src/models/campuses/search/campusIndex";
import { rankCampuses } from "../../src/models/campuses/search/rankCampuses";

let index;
beforeAll(async () => {
  const { rows } = await readBundledCampuses();
  index = await buildCampusIndex(
    rows.map((row) => ({ ...row, id: String(row.line), shortName: row.shortName || row.name })),
  );
});

const find = (q) =>
  rankCampuses(index, new Map(), { q }, 5).map(
    ({ campus }) => `${campus.name}, ${campus.locality}`,
  );

test.each([
  ["a stored acronym", "unsw", "University of New South Wales - Kensington"],
  ["an acronym with stops", "U.T.S.", "University of Technology Sydney"],
  ["initials that nobody stored", "nsghs", "North Sydney Girls High School"],
  ["the initials of a branch", "qut kg", "Kelvin Grove"],
  ["shs", "kedron shs", "Kedron State High School"],
  ["uni", "melb uni", "University of Melbourne - Parkville"],
  ["mt", "mt gravatt high", "Mount Gravatt State High School"],
  ["nth", "nth syd boys", "North Sydney Boys High School"],
  ["saint for St", "saint kevins", "St Kevin's College"],
  ["st for Street", "fort st", "Fort Street High School"],
  ["two typos", "univeristy of melborne", "University of Melbourne"],
  ["swapped letters", "konx", "Knox Grammar School"],
  ["a half-typed word", "swinb", "Swinburne University"],
  ["a typo in a half-typed word", "cherybr", "Cherrybrook Technology High School"],
  ["a typo across a split word", "gosf erd high", "Gosford High School"],
  ["any word order", "high school mosman", "Mosman High School"],
  ["two words joined", "latrobe bendigo", "La Trobe University - Bendigo"],
  ["every word joined", "sydneygirlshigh", "Sydney Girls High School, Surry Hills"],
  ["a typo in joined words", "sydneygrammer", "Sydney Grammar School"],
  ["a word split", "north cote high", "Northcote High School"],
  ["an ampersand", "penleigh & essendon", "Penleigh and Essendon Grammar School"],
  ["accents", "Lorèto Kirribillí", "Loreto Kirribilli"],
  ["capitals and spaces", "  BRISBANE   BOYS COLLEGE ", "Brisbane Boys' College"],
  ["a clipped name", "freo", "Fremantle"],
  ["a clipped saint", "st kevs", "St Kevin's College"],
  ["main campus", "uwa main campus", "University of Western Australia - Crawley"],
  ["sthn", "sthn cross uni", "Southern Cross University"],
  ["a stored nickname", "churchie", "Anglican Church Grammar School"],
  ["the wrong word for a school", "mckinnon high", "McKinnon Secondary College"],
  ["a suburb", "trinity summer hill", "Trinity Grammar School, Summer Hill"],
  ["the suburb next door", "loreto kirribilli milsons point wharf", "Loreto Kirribilli"],
  ["an acronym with the suburb next door", "usyd redfern", "University of Sydney - Camperdown"],
  ["a city", "scotch perth", "Scotch College, Swanbourne"],
  ["a state's code", "st catherines vic", "St Catherine's School, Toorak"],
  ["a state's name", "wesley western australia", "Wesley College, South Perth"],
  ["a state's code within a name", "uni of qld", "University of Queensland - St Lucia"],
  ["a postcode", "2481", "Byron Bay High School"],
])("search understands %s: %j", (_habit, query, meant) => {
  expect(find(query)[0]).toContain(meant);
});

test("a name with no word skipped comes before its neighbour", () => {
  expect(find("brisbane grammar").slice(0, 2)).toEqual([
    "Brisbane Grammar School, Spring Hill",
    "Brisbane Girls Grammar School, Spring Hill",
  ]);
});

test("a university's main campus comes before its branches", () => {
  expect(find("deakin university")[0]).toContain("Burwood");
});

test("an unknown name isn't matched on 'high school' alone", () => {
  expect(find("hogwarts high school")).toEqual([]);
});

test("an unlisted suburb isn't split up to match a piece of another name", () => {
  expect(find("coogee")).toEqual([]);
});

test("a postcode one digit out isn't read as a typo", () => {
  expect(find("2489")).toEqual([]);
});

test("punctuation alone finds nothing", () => {
  expect(find("%_*")).toEqual([]);
});

test("every campus comes first for its own name and suburb", () => {
  const names = index.campuses.map(({ name, locality }) => `${name}, ${locality}`);

  expect(names.map((name) => find(name)[0])).toEqual(names);
});

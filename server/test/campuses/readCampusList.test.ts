import { readCampusList } from "../../src/models/campuses/lists/readCampusList";

const HEADER = "name,kind,locality,region,postcode,lat,lng";
const ROW = "Harbour High,school,The Gardens,NT,0820,-12.44,130.84";
const CLEAN = `${HEADER}\n${ROW}\n`;
const HARBOUR_HIGH = {
  name: "Harbour High",
  kind: "school",
  locality: "The Gardens",
  region: "NT",
  postcode: "0820",
  lat: -12.44,
  lng: 130.84,
  timeZone: "Australia/Darwin",
};

test.each([
  ["a byte order mark and Windows line ends", `\uFEFF${CLEAN.replaceAll("\n", "\r\n")}`],
  ["semicolons and decimal commas", CLEAN.replaceAll(",", ";").replaceAll(".", ",")],
  ["tabs", CLEAN.replaceAll(",", "\t")],
  ["spaces around cells", CLEAN.replaceAll(",", " , ")],
  ["a title above the header", `Schools of the north,,\n\n${CLEAN}`],
  ["empty rows", `${HEADER}\n,,,,,,\n\n${ROW}\n,,,,,,\n`],
  ["a repeated header", `${CLEAN}${HEADER}`],
  ["a suburb in capitals", CLEAN.replace("The Gardens", "THE GARDENS")],
  ["a state spelt out", CLEAN.replace("NT", "Northern Territory")],
  ["a postcode turned into a number", CLEAN.replace("0820", "820.0")],
  ["a negative in brackets", CLEAN.replace("-12.44", "(12.44)")],
  ["official headings", `School Name,Type,Suburb,State,Postcode,Latitude,Longitude\n${ROW}`],
])("a file with %s reads like a clean one", (_quirk, text) => {
  expect(readCampusList(text)).toMatchObject({ rows: [HARBOUR_HIGH], badRows: [] });
});

test.each([
  ["no latitude", "Hill High,school,Moil,NT,0810,,130.8", "no latitude"],
  ["swapped coordinates", "Hill High,school,Moil,NT,0810,130.8,-12.4", '"130.8" isn\'t a number'],
  ["a lost minus sign", "Hill High,school,Moil,NT,0810,12.4,130.8", "needs a minus sign"],
  ["no name", ",school,Moil,NT,0810,-12.4,130.9", "name"],
  ["an unknown kind", "Hill High,zoo,Moil,NT,0810,-12.4,130.9", "--kind"],
  ["an unquoted comma", "Hill High, East,school,Moil,NT,0810,-12.4,130.9", "more cells"],
  ["an earlier row's name at another point", ROW.replace("-12.44", "-12.6"), "Line 2"],
])("a row with %s is reported by its line, and the rest are read", (_fault, row, problem) => {
  expect(readCampusList(`${CLEAN}\n${row}`)).toMatchObject({
    rows: [HARBOUR_HIGH],
    badRows: [{ line: 4, problem: expect.stringContaining(problem) }],
  });
});

test("a school just over a state border gets its own state's time zone", () => {
  const { rows } = readCampusList(`${HEADER}
    North Side,school,Coolangatta,QLD,4225,-28.169,153.535
    South Side,school,Tweed Heads,NSW,2485,-28.174,153.539`);

  expect(rows.map((row) => row.timeZone)).toEqual(["Australia/Brisbane", "Australia/Sydney"]);
});

test("another country's state code is put in capitals", () => {
  const { rows } = readCampusList(`${HEADER}\nHill College,university,Normal,al,35762,34.8,-86.6`);

  expect(rows).toMatchObject([{ region: "AL" }]);
});

test("a file that doesn't tell the kind asks for the flag", () => {
  expect(() => readCampusList("INSTNM,CITY,LONGITUD,LATITUDE")).toThrow("--kind university");
});

test("the kind flag stands in for the column", () => {
  const text = "INSTNM,CITY,IALIAS,LONGITUD,LATITUDE\nPine State,Normal,PSU |Pines,-86.5,34.7";

  expect(readCampusList(text, { kind: "university" }).rows).toMatchObject([
    { kind: "university", aliases: ["PSU", "Pines"], timeZone: "America/Chicago" },
  ]);
});

test("an unknown heading asks for the column flag", () => {
  expect(() => readCampusList(CLEAN.replace("name", "Site"))).toThrow("--column name=HEADING");
});

test("the column flag names a heading of the operator's own", () => {
  const list = readCampusList(CLEAN.replace("name", "Site"), { headings: { name: "site" } });

  expect(list.rows).toMatchObject([HARBOUR_HIGH]);
});

test("skipping primary schools keeps combined ones", () => {
  const rows = ["Primary", "Contributing", "Combined", "Primary/Secondary"].map(
    (type) => `${type} School,${type},Moil,NT,0810,-12.4,130.9`,
  );

  const list = readCampusList([HEADER, ...rows].join("\n"), { skipPrimary: true });

  expect(list.rows.map((row) => row.name)).toEqual(["Combined School", "Primary/Secondary School"]);
});

test("a closed school is left out", () => {
  const list = readCampusList(`${HEADER},Status\n${ROW},Closed`);

  expect(list).toMatchObject({ rows: [], skipped: { closed: 1 } });
});

test("a repeated row is read once", () => {
  expect(readCampusList(CLEAN + ROW)).toMatchObject({
    rows: [HARBOUR_HIGH],
    skipped: { repeated: 1 },
  });
});

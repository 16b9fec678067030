import fc from "fast-check";

const UNKNOWN_ID = "7f3c1b9e-4d2a-4c8b-9a61-0e5d8f2b7c44";

/** What PostgreSQL can't store. Each is tried in every field whose contract lets it through. */
export const WORST_VALUES = [
  "a\0b",
  "half \ud83d a pair",
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  Number.MIN_VALUE,
  "0000-01-01",
  "0000-01-01T00:00:00Z",
  "2035-06-01T00:00:00+23:59",
  "2035-02-30",
];

const WRONG_TYPES = [undefined, null, true, false, [], {}, [[]], [null], { toString: 1 }];
const NUMBERS = [
  0,
  -1,
  1,
  0.5,
  50,
  90,
  -90,
  180,
  -180,
  1e5,
  1e9,
  2 ** 31 - 1,
  1e308,
  "NaN",
  "1e999",
];
const DATES = ["1900-01-01", "2035-06-01", "2036-02-29", "2199-12-31", "9999-12-31T23:59:59Z"];
const IDS = [UNKNOWN_ID, [UNKNOWN_ID, UNKNOWN_ID], "00000000-0000-0000-0000-000000000000", "1"];
const WORDS = ["newest", "price", "lister", "school", "draft", "flag", "dispute", "all", "+10:00"];
const TEXTS = [
  "",
  " ",
  "%_\\",
  'it\'s "quoted"; --',
  "a & b | !c <-> (d):*",
  "{a,b} [c] $1 ?",
  "__proto__",
  "constructor",
  "line\r\nbreak\u2028\u202e",
  "İẞ ﷺ ½ ＼＇ 日本語",
  "under $99999999999999999999 size 1e9",
  "a ".repeat(49),
  ...[19, 29, 49, 499].map((count) => `a${"👗".repeat(count)}`),
  ...[40, 100, 1000].map((count) => "ﷺ".repeat(count)),
  "x".repeat(3000),
];

export const oddValue = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.constantFrom(...WRONG_TYPES, ...NUMBERS, ...DATES, ...IDS, ...WORDS, ...TEXTS),
  },
  fc.string({ unit: "binary" }),
  fc.jsonValue({ maxDepth: 2 }),
);

const id = fc.constant(UNKNOWN_ID);
const number = fc.constantFrom(0, 1, -1, 2 ** 31 - 1, 2 ** 53 - 1, -(2 ** 53 - 1));
const timeAndId = fc.tuple(fc.constantFrom(0, "2035-06-01T00:00:00Z", "0000-01-01", 8e15), id);

/** Cursors in the shapes that the lists use, with odd positions in them. */
export const oddCursor = fc
  .oneof(
    number,
    timeAndId,
    fc.tuple(number, id),
    fc.tuple(fc.oneof(number, id), number, id),
    fc.tuple(number, timeAndId),
    fc.record({ adultsOnly: fc.boolean(), row: timeAndId }),
    fc.jsonValue({ maxDepth: 2 }),
  )
  .map((position) => Buffer.from(JSON.stringify(position)).toString("base64url"));

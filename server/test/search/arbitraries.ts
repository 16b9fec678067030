import { addDays } from "@outlend/shared/rules/dates";
import { snapToGrid } from "@outlend/shared/rules/distance";
import fc from "fast-check";
import { ORIGIN } from "./market";

const WORDS = ["silk", "linen", "velvet", "gown", "skirt", "blazer"];
const LABELS = ["Alémais", "ALEMAIS", "Kookai", "Zara", "Shona Joy"];
const EVENTS = ["formal", "party", "ball", "races"];
const SIZES = ["8", "10", "12", "m", "shoe-10"];
const COLOURS = ["red", "blue", "black", "green"];

const oneOf = (values) => fc.constantFrom(...values);
const someOf = (values) => fc.shuffledSubarray(values, { minLength: 1, maxLength: 2 });
const offset = fc
  .integer({ min: -200_000, max: 200_000 })
  .map((millionths) => millionths / 1e6 + 1e-7);
const point = fc
  .tuple(offset, offset)
  .map(([north, east]) => ({ lat: ORIGIN.lat + north, lng: ORIGIN.lng + east }));
const days = fc.tuple(fc.nat(10), fc.nat(3)).map(([first, more]) => ({
  startDate: addDays("2035-06-02", first),
  endDate: addDays("2035-06-02", first + more),
}));
const sometimes = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 2 }, arbitrary);

export const anyListing = fc.record({
  id: fc.uuid({ version: 4 }),
  title: someOf(WORDS).map((words) => words.join(" ")),
  description: oneOf(["", ...WORDS]),
  label: oneOf(["", ...LABELS]),
  eventTypes: fc.shuffledSubarray(EVENTS),
  size: oneOf(SIZES),
  colour: oneOf(COLOURS),
  pricePerDayMinor: oneOf([500, 750, 1200, 3000]),
  status: oneOf([...Array(10).fill("live"), "paused"]),
  publishedAt: fc.nat(200).map((ms) => new Date(Date.UTC(2035, 4, 1) + ms)),
  area: fc.option(point.map(snapToGrid), { freq: 3 }),
  block: sometimes(days),
});

export function anyQuery(campusIds) {
  return fc
    .record({
      q: sometimes(someOf([...WORDS, "red", "formal", "alemais"]).map((words) => words.join(" "))),
      eventType: sometimes(someOf(EVENTS)),
      size: sometimes(someOf(SIZES)),
      colour: sometimes(someOf(COLOURS)),
      label: sometimes(someOf(LABELS)),
      campusId: sometimes(someOf(campusIds)),
      radiusKm: sometimes(fc.integer({ min: 1, max: 30 })),
      maxPriceMinor: sometimes(oneOf([500, 1000, 1200])),
      sort: oneOf(["nearest", "newest", "price"]),
      limit: fc.integer({ min: 20, max: 50 }),
      phone: sometimes(point),
      free: sometimes(days),
    })
    .map(({ phone, free, ...query }) => ({
      ...query,
      ...phone,
      from: free?.startDate,
      to: free?.endDate,
    }));
}

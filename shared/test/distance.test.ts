import { describeDistance, kilometresBetween, snapToGrid } from "../rules/distance";

test("Sydney is about 713 km from Melbourne", () => {
  const km = kilometresBetween({ lat: -33.8688, lng: 151.2093 }, { lat: -37.8136, lng: 144.9631 });

  expect(Math.round(km)).toBe(713);
});

test.each([
  [0.2, "Under 0.5 km"],
  [0.3, "0.5 km"],
  [2.8, "3 km"],
])("%d km reads %j", (km, words) => {
  expect(describeDistance(km)).toBe(words);
});

test("two homes in one neighbourhood snap to the same point", () => {
  expect(snapToGrid({ lat: -33.9171, lng: 151.2313 })).toEqual(
    snapToGrid({ lat: -33.9212, lng: 151.2288 }),
  );
});

import fc from "fast-check";
import { oddCursor, oddValue, WORST_VALUES } from "./oddValues";

export const SEED = Number(process.env.INPUT_SEED ?? 1);
const TRIES_PER_FIELD = Number(process.env.INPUT_TRIES ?? 2);
/** Contracts refuse most of what is drawn, so many are drawn for each that is sent. */
const DRAWS_PER_TRY = 20;

/** The path of every value within, lists and objects included. */
export function pathsIn(value, path) {
  if (!value || typeof value !== "object") return [path];
  return [path, ...Object.keys(value).flatMap((key) => pathsIn(value[key], `${path}.${key}`))];
}

/** A copy of the input with each `{ path, value }` put in. */
export function mutate(input, changes) {
  const put = (target, [key, ...rest], value) =>
    key === undefined
      ? value
      : Object.assign(Array.isArray(target) ? [...target] : { ...target }, {
          [key]: put(target?.[key], rest, value),
        });
  return changes.reduce((changed, { path, value }) => put(changed, path.split("."), value), input);
}

/**
 * Lists of changes to a valid input: each field by itself, and then some in pairs. Most are ones
 * that the contract lets through, since only those reach the models.
 */
export function mutationsOf(valid, paths, passesContract) {
  const passes = (change) => passesContract(mutate(valid, [change]));

  const singles = paths.flatMap((path, index) => {
    const drawn = fc.sample(path.endsWith("cursor") ? oddCursor : oddValue, {
      seed: SEED * 10_000 + paths.length * 100 + index,
      numRuns: TRIES_PER_FIELD * DRAWS_PER_TRY,
      unbiased: true,
    });
    const changes = [...new Set(drawn)].map((value) => ({ path, value }));
    return [
      ...WORST_VALUES.map((value) => ({ path, value })).filter(passes),
      ...changes.filter(passes).slice(0, TRIES_PER_FIELD),
      ...changes.filter((change) => !passes(change)).slice(0, 1),
    ];
  });

  const passing = singles.filter(passes);
  const size = Math.min(2, passing.length);
  const pair = fc.shuffledSubarray(passing, { minLength: size, maxLength: size });
  const pairs = fc.sample(pair, { seed: SEED, numRuns: Math.floor(passing.length / 4) });
  return [...singles.map((change) => [change]), ...pairs];
}

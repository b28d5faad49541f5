import fc from 'fast-check';

const SEED = 1972;

/** Checks a fast-check property with a fixed seed, so that a failure is reproducible. */
export function assertProperty(property, runCount = 200) {
  return fc.assert(property, { seed: SEED, numRuns: runCount });
}

/** Replaces one in five values of `arbitrary` with any JSON value. */
export function mixWithJson(arbitrary) {
  return fc.oneof({ arbitrary, weight: 4 }, fc.jsonValue({ maxDepth: 2 }));
}

import fc from 'fast-check';

const SEED = 1972;

/** Checks a fast-check property with a fixed seed, so that a failure is reproducible. */
export function assertProperty(property, runCount = 200) {
  return fc.assert(property, { seed: SEED, numRuns: runCount });
}

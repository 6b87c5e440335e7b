import fc from 'fast-check';

const SEED = 20270108;

/** `fc.assert` with a fixed seed, so that a failure repeats. */
export function assertProperty(property, { numRuns = 200 } = {}) {
  return fc.assert(property, { seed: SEED, numRuns });
}

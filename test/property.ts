/** A fixed seed makes every property test repeatable. */
export const PROPERTY_OPTIONS = { seed: 752, numRuns: 200 };

const DEFAULT_SEED = 20_260_101;

/** `PROPERTY_RUN_COUNT` and `PROPERTY_SEED` replace the defaults, which keep CI quick and repeatable. */
export function getRunParameters(defaultRunCount: number) {
  return {
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? defaultRunCount),
    seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED),
  };
}

/** Replaces Jest's timeout, which a large `PROPERTY_RUN_COUNT` exceeds. */
export const PROPERTY_TIMEOUT_MS = 3_600_000;

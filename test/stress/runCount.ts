/** The number of generated cases in each stress test. */
export const STRESS_RUN_COUNT = Number(process.env.STRESS_RUN_COUNT ?? 200);
export const STRESS_TIMEOUT_MS = Math.max(60_000, STRESS_RUN_COUNT * 300);

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 20_000;

/** Doubles with each failure. Half of it is random, so a whole club does not retry in step. */
export function backoffDelay(failures: number): number {
  const ceiling = Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS);
  return ceiling * (0.5 + Math.random() / 2);
}

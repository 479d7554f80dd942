import { MINUTE_MS } from '@nightlife/contract/limits';

/** How much of its colour a reading of this time keeps: a room can empty in an hour. */
export function readingStrength(time: string, now: number): number {
  const minutes = (now - Date.parse(time)) / MINUTE_MS;
  if (minutes < 45) return 1;
  return minutes < 90 ? 0.6 : 0.35;
}

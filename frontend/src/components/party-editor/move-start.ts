import { DAY_MS, HOUR_MS } from '@nightlife/contract/limits';
import type { PartyValues } from './party-form';

type Times = Pick<PartyValues, 'startDate' | 'startTime' | 'endDate' | 'endTime'>;

const USUAL_LENGTH_MS = 6 * HOUR_MS;
const LONG_NIGHT_MS = 12 * HOUR_MS;

/** Wall clocks are held as if they were UTC. A field that is half typed gives NaN. */
const read = (date: string, time: string): number => Date.parse(`${date}T${time}:00Z`);
const dateOf = (reading: number): string => new Date(reading).toISOString().slice(0, 10);

/** The end keeps its hour while that makes a night of it, and otherwise the party keeps its length. */
function lengthAfterMove(before: Times, start: number): number {
  const length = read(before.endDate, before.endTime) - read(before.startDate, before.startTime);
  const untilEndHour = (read(dateOf(start), before.endTime) - start + DAY_MS) % DAY_MS;
  if (length >= DAY_MS) return length;
  if (untilEndHour > 0 && untilEndHour <= Math.max(length || 0, LONG_NIGHT_MS)) return untilEndHour;
  return length > 0 ? length : USUAL_LENGTH_MS;
}

/** Sets the start's date or time, and takes the end along. */
export function moveStart(before: Times, change: Partial<Times>): Times {
  const moved = { ...before, ...change };
  const start = read(moved.startDate, moved.startTime);
  if (Number.isNaN(start)) return moved;
  const end = new Date(start + lengthAfterMove(before, start));
  const endTime = end.toISOString().slice(11, 16);
  return { ...moved, endDate: dateOf(+end), endTime };
}

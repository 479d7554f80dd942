import type { PartyRange } from '../enums';
import { DAY_MS, HOUR_MS } from '../limits';
import { formatFor } from './time-zones';

/** A calendar date, as `2027-01-08`. */
export type CalendarDate = string;
/** What a clock on the wall shows, as `2027-01-08T23:00`. It names no instant without a zone. */
export type WallClock = string;
export type Instant = Date | string | number;

const NIGHT_ENDS_AT_HOUR = 6;
const NIGHTS_AHEAD: Record<PartyRange, number> = { today: 0, week: 6 };

/** The wall clock's reading, held as if it were UTC so that arithmetic on it ignores the zone. */
function readingMs(instant: Instant, timeZone: string): number {
  const fields = formatFor(timeZone).format(new Date(instant)).match(/\d+/g) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute] = fields.map(Number);
  // Some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

function dateOfReading(reading: number): CalendarDate {
  return new Date(reading).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dateOfReading(Date.parse(date) + days * DAY_MS);
}

export function toWallClock(instant: Instant, timeZone: string): WallClock {
  return new Date(readingMs(instant, timeZone)).toISOString().slice(0, 16);
}

/** A time that the clocks repeat means its first pass; one that they skip moves past the gap. */
export function fromWallClock(wallClock: WallClock, timeZone: string): Date {
  const reading = Date.parse(`${wallClock}:00Z`);
  const withOffsetOf = (probe: number): number => reading - (readingMs(probe, timeZone) - probe);
  const beforeChange = withOffsetOf(reading - DAY_MS);
  const afterChange = withOffsetOf(reading + DAY_MS);
  const exact = [beforeChange, afterChange].find((time) => readingMs(time, timeZone) === reading);
  return new Date(exact ?? beforeChange);
}

export function calendarDateAt(instant: Instant, timeZone: string): CalendarDate {
  return dateOfReading(readingMs(instant, timeZone));
}

/** A night bears the date of its evening and ends at 06:00, so Saturday 02:00 is Friday night. */
export function nightOf(instant: Instant, timeZone: string): CalendarDate {
  return dateOfReading(readingMs(instant, timeZone) - NIGHT_ENDS_AT_HOUR * HOUR_MS);
}

/** When a night takes over from the one before. */
export function nightStart(night: CalendarDate, timeZone: string): Date {
  return fromWallClock(`${night}T0${NIGHT_ENDS_AT_HOUR}:00`, timeZone);
}

/**
 * When a party enters a range. Today reaches to the night of the venue's calendar date and This
 * Week six nights further, so each grows at the venue's midnight. A party leaves both at its end.
 */
export function listedFrom(startsAt: Instant, range: PartyRange, timeZone: string): Date {
  const firstDay = addDays(nightOf(startsAt, timeZone), -NIGHTS_AHEAD[range]);
  return fromWallClock(`${firstDay}T00:00`, timeZone);
}

export function isOnNow(party: { startsAt: Instant; endsAt: Instant }, now: Instant): boolean {
  return new Date(party.startsAt) <= new Date(now) && new Date(now) < new Date(party.endsAt);
}

import { DAY_MS } from '@nightlife/contract/limits';
import {
  calendarDateAt,
  toWallClock,
  type CalendarDate,
  type Instant,
} from '@nightlife/contract/rules/nights';
import type { PartyCard } from '@nightlife/contract/schemas/party';
import { t } from 'i18next';

type Timed = Pick<PartyCard, 'startsAt' | 'endsAt'> & { venue: { timeZone: string } };

const WEEK_DAYS = 7;
/** Further off than this, a month's name could mean either of two years. */
const HALF_YEAR_DAYS = 183;

/** As `23:00`. */
export function clockAt(instant: Instant, timeZone: string): string {
  return toWallClock(instant, timeZone).slice(-5);
}

/** Weekday, day, month and year. The Feed draws party cards, and loads no date library for them. */
function partsOf(date: CalendarDate, length: 'short' | 'long'): (string | number | undefined)[] {
  const day = new Date(date);
  return [
    t(`parties.calendar.${length}.weekdays`).split(' ')[day.getUTCDay()],
    day.getUTCDate(),
    t(`parties.calendar.${length}.months`).split(' ')[day.getUTCMonth()],
    day.getUTCFullYear(),
  ];
}

/** As `Fri 8 Jan`, or `Friday 8 January`. */
export function formatDate(date: CalendarDate, length: 'short' | 'long' = 'short'): string {
  return partsOf(date, length).slice(0, 3).join(' ');
}

/** `Fri 8` within this week, `Fri 12 Feb` beyond it, and with its year when that is in doubt. */
export function formatDateFrom(today: CalendarDate, date: CalendarDate): string {
  const daysAhead = (Date.parse(date) - Date.parse(today)) / DAY_MS;
  const isThisWeek = daysAhead >= -1 && daysAhead < WEEK_DAYS;
  const partCount = isThisWeek ? 2 : Math.abs(daysAhead) < HALF_YEAR_DAYS ? 3 : 4;
  return partsOf(date, 'short').slice(0, partCount).join(' ');
}

/** As `Fri 8 Jan · 23:00`. */
export function formatDayAndTime(instant: Instant, timeZone: string): string {
  return `${formatDate(calendarDateAt(instant, timeZone))} · ${clockAt(instant, timeZone)}`;
}

/** As `Fri 8 Jan · 23:00 – 04:00`, on the venue's clock. A longer party names its last day too. */
export function formatPartyTimes({ startsAt, endsAt, venue: { timeZone } }: Timed): string {
  const isLong = Date.parse(endsAt) - Date.parse(startsAt) >= DAY_MS;
  return `${formatDayAndTime(startsAt, timeZone)} – ${(isLong ? formatDayAndTime : clockAt)(endsAt, timeZone)}`;
}

/** The status as a guest sees it. The server says "ended" only once the chat has closed too. */
export function statusAt({ status, endsAt }: PartyCard, now: number): PartyCard['status'] {
  return status === 'published' && Date.parse(endsAt) <= now ? 'ended' : status;
}

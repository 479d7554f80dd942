import { DAY_MS } from '@nightlife/contract/limits';
import {
  calendarDateAt,
  toWallClock,
  type CalendarDate,
  type Instant,
} from '@nightlife/contract/rules/nights';
import type { PartyCard } from '@nightlife/contract/schemas/party';
import { format } from 'date-fns/format';

type Timed = Pick<PartyCard, 'startsAt' | 'endsAt'> & { venue: { timeZone: string } };

/** As `23:00`. */
export function clockAt(instant: Instant, timeZone: string): string {
  return toWallClock(instant, timeZone).slice(-5);
}

export function formatDate(date: CalendarDate, pattern = 'EEE d MMM'): string {
  return format(new Date(`${date}T12:00`), pattern);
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

import { DAY_MS, MINUTE_MS } from '@nightlife/contract/limits';
import { fromWallClock, toWallClock } from '@nightlife/contract/rules/nights';
import type { Opening } from '@nightlife/contract/schemas/venue';
import { LRUCache } from 'lru-cache';
import type OpeningHours from 'opening_hours';
import { countryCodeAt } from '../geo/nearest-city';
import type { ListedVenue } from './venue-columns';

const LOOK_AHEAD_MS = 8 * DAY_MS;
/** OpenStreetMap's own limit on a value. */
const MAX_LENGTH = 255;
/** The library would reckon these in the server's time zone. */
const BY_THE_SUN = /sunrise|sunset|dawn|dusk/i;
const HOLIDAYS = /\b[PS]H\b/;

type Hours = Pick<ListedVenue, 'openingHours' | 'timeZone' | 'lat' | 'lng'>;

const parsed = new LRUCache<string, OpeningHours>({ max: 500 });

/** The library holds every country's holidays, so it is loaded on first use. It fetches nothing. */
async function parse(text: string, { lat, lng }: Hours): Promise<OpeningHours> {
  const { default: Parser } = await import('opening_hours');
  const country = HOLIDAYS.test(text) ? countryCodeAt({ lat, lng }).toLowerCase() : '';
  const key = `${country} ${text}`;
  const place = { lat, lon: lng, address: { country_code: country, state: '' } };
  if (!parsed.has(key)) parsed.set(key, new Parser(text, place));
  return parsed.get(key)!;
}

/** Null where the hours are missing, cannot be read, or leave it open, as "23:00+" does at 03:00. */
export async function openingOf(venue: Hours, now: Date): Promise<Opening | null> {
  const { openingHours: text, timeZone } = venue;
  if (!text || text.length > MAX_LENGTH || BY_THE_SUN.test(text)) return null;
  // The library reads dates on the server's clock, so it gets one that shows the venue's time there.
  const local = new Date(toWallClock(now, timeZone));
  const toInstant = (date: Date): Date => {
    const shown = new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
    return fromWallClock(shown.toISOString().slice(0, 16), timeZone);
  };
  try {
    const hours = await parse(text, venue);
    if (hours.getUnknown(local)) return null;
    const change = hours.getNextChange(local, new Date(local.getTime() + LOOK_AHEAD_MS));
    return {
      isOpen: hours.getState(local),
      until: change ? toInstant(change).toISOString() : null,
    };
  } catch {
    // It throws for text that is not in its syntax, and for holidays that it does not know.
    return null;
  }
}

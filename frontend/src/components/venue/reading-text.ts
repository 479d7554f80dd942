import { DAY_MS } from '@nightlife/contract/limits';
import { toWallClock } from '@nightlife/contract/rules/nights';
import type { Reading, Trend } from '@nightlife/contract/rules/reading';
import type { Opening } from '@nightlife/contract/schemas/venue';
import { t } from 'i18next';
import type { IconName } from '../ui/Icon';

export const TREND_ICONS: Record<Trend, IconName> = {
  filling: 'trending-up',
  steady: 'arrow-forward',
  emptying: 'trending-down',
};

const CATEGORIES = ['bar', 'nightclub', 'pub', 'music_venue'] as const;

export function musicOf({ music, genres: [genre] }: Reading): string | null {
  return genre ? t(`venue.genre.${genre}`) : music;
}

/** As `6 say so` or `6 of 7 say so`. In a room that has filled, the earlier posts are no dissent. */
export function sayersOf({ peopleCount: count, agreeCount: agreeing }: Reading): string {
  if (agreeing === count) return t('venue.sayers', { count });
  return t(agreeing > count / 2 ? 'venue.someSayers' : 'venue.mixedSayers', { agreeing, count });
}

/** An imported category that the app has no word for is shown as the file gave it. */
export function categoryOf({ category }: { category?: string | null }): string | null {
  const known = CATEGORIES.find((name) => name === category);
  if (known) return t(`venue.category.${known}`);
  return category
    ? category.replaceAll('_', ' ').replace(/^./u, (first) => first.toUpperCase())
    : null;
}

/** As `23:00`, on the venue's clock. */
export function venueClock(time: string, timeZone: string): string {
  return toWallClock(time, timeZone).slice(-5);
}

/** As `Open until 04:00`. Null where the hours are unknown, or the saved answer has run out. */
export function openingOf(
  opening: Opening | null | undefined,
  timeZone: string,
  now: number,
): string | null {
  if (!opening) return null;
  const { isOpen, until } = opening;
  const state = isOpen ? 'open' : 'closed';
  if (!until || Date.parse(until) - now >= DAY_MS) return t(`venue.opening.${state}`);
  if (Date.parse(until) <= now) return null;
  return t(`venue.opening.${state}Until`, { time: venueClock(until, timeZone) });
}

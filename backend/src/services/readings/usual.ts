import { OCCUPANCIES } from '@nightlife/contract/enums';
import { MINUTE_MS } from '@nightlife/contract/limits';
import { genresOf, type Genre } from '@nightlife/contract/rules/music';
import {
  addDays,
  nightOf,
  nightStart,
  toWallClock,
  type CalendarDate,
} from '@nightlife/contract/rules/nights';
import type { UsualNight, Venue } from '@nightlife/contract/schemas/venue';
import { and, eq, lt } from 'drizzle-orm';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { namingOf, voiceOf } from '../feed/post-facts';
import { defineExactCache } from '../plumbing/exact-cache';
import { groupBy } from '../plumbing/group-by';
import { latestTaggedFirst, postVisibleTo, taggedAfter } from '../posts/post-rows';
import { postsChanged } from '../posts/post-signals';
import { STRANGER } from './readings';

const NIGHTS_BACK = 8 * 7;
const MAX_POSTS = 5000;
const MIN_PEOPLE = 3;
const MIN_NIGHTS = 2;

/** What one person said in one hour of one night. */
interface Visit {
  voice: string;
  naming: string;
  night: CalendarDate;
  hour: number;
  level: number;
  genres: Genre[];
}

const weekdayOf = (night: CalendarDate): number => new Date(night).getUTCDay();

function highest<Item>(items: Iterable<Item>, scoreOf: (item: Item) => number): Item | undefined {
  return [...items].sort((a, b) => scoreOf(b) - scoreOf(a))[0];
}

function usualOf(weekday: number, visits: Visit[]): UsualNight[] {
  // Named and unnamed voices may be the same people, and the result must not tell whether they are.
  const hasEnoughPeople = [...groupBy(visits, ({ naming }) => naming).values()].some(
    (alike) => new Set(alike.map(({ voice }) => voice)).size >= MIN_PEOPLE,
  );
  const nights = new Set(visits.map(({ night }) => night));
  if (!hasEnoughPeople || nights.size < MIN_NIGHTS) return [];

  // One more voice for "empty" in each hour keeps a lone post from making the peak.
  const [hour, atPeak] = highest(
    groupBy(visits, (visit) => visit.hour),
    ([, inHour]) => inHour.reduce((sum, { level }) => sum + level, 0) / (inHour.length + 1),
  )!;
  const levels = atPeak.map(({ level }) => level).sort((a, b) => a - b);
  const mentions = groupBy(
    visits.flatMap(({ genres }) => genres),
    (genre) => genre,
  );
  return [
    {
      weekday,
      hour,
      occupancy: OCCUPANCIES[levels[(levels.length - 1) >> 1]!]!,
      genre: highest(mentions, ([, times]) => times.length)?.[0] ?? null,
    },
  ];
}

async function readVisits(context: Context, venue: Venue, tonight: CalendarDate): Promise<Visit[]> {
  const { userId: authorId, named, unnamedLater, taggedAt, occupancy, music } = posts;
  const rows = await context.db
    .select({ authorId, named, unnamedLater, taggedAt, occupancy, music })
    .from(posts)
    .where(
      and(
        eq(posts.venueId, venue.id),
        taggedAfter(nightStart(addDays(tonight, -NIGHTS_BACK), venue.timeZone)),
        lt(taggedAt, nightStart(tonight, venue.timeZone)),
        postVisibleTo(STRANGER.userId),
      ),
    )
    .orderBy(latestTaggedFirst)
    .limit(MAX_POSTS);
  const visits = rows.map((row) => ({
    voice: voiceOf(row),
    naming: namingOf(row),
    night: nightOf(row.taggedAt, venue.timeZone),
    hour: Number(toWallClock(row.taggedAt, venue.timeZone).slice(11, 13)),
    level: OCCUPANCIES.indexOf(row.occupancy),
    genres: genresOf(row.music),
  }));
  const alike = groupBy(visits, (visit) => `${visit.voice} ${visit.night} ${visit.hour}`);
  return Array.from(alike.values(), ([latest]) => latest!);
}

/** By venue: what was last worked out, and for which night. */
const workedOut = defineExactCache<string, { tonight?: CalendarDate; usual: UsualNight[] }>({
  maxEntries: 20_000,
  load: async (_context, ids) => ids.map(() => ({ usual: [] })),
  keepExact(context, cache) {
    postsChanged.listen(context, ({ change, places }) => {
      const justNowMs = context.clock.now().getTime() - MINUTE_MS;
      for (const { venueId, taggedAtMs } of places) {
        if (change !== 'shown' || taggedAtMs < justNowMs) cache.drop(venueId);
      }
    });
  },
});

/** Goes by earlier nights alone. Tonight's weekday comes first. */
export async function usualNights(context: Context, venue: Venue): Promise<UsualNight[]> {
  const tonight = nightOf(context.clock.now(), venue.timeZone);
  const known = await workedOut.get(context, venue.id);
  if (known.tonight === tonight) return known.usual;

  const visits = await readVisits(context, venue, tonight);
  const daysAhead = ({ weekday }: UsualNight): number => (weekday - weekdayOf(tonight) + 7) % 7;
  const usual = [...groupBy(visits, ({ night }) => weekdayOf(night))]
    .flatMap(([weekday, thatNight]) => usualOf(weekday, thatNight))
    .sort((a, b) => daysAhead(a) - daysAhead(b));
  Object.assign(known, { tonight, usual });
  return usual;
}

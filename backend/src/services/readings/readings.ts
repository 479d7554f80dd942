import { OCCUPANCIES } from '@nightlife/contract/enums';
import { MIN_POSTS_FOR_RATIO, OCCUPANCY_SLOT_MS } from '@nightlife/contract/limits';
import type { VenueDetail, VenueSummary } from '@nightlife/contract/schemas/venue';
import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { posts } from '../../db/schema/posts';
import { groupBy } from '../plumbing/group-by';
import { isShownSince } from '../posts/post-rows';

const { venueId, occupancy, vibe, genderRatioWomenPct, photoKey, taggedAt } = posts;
export const readingColumns = { venueId, occupancy, vibe, genderRatioWomenPct, photoKey, taggedAt };

/** What one post says about its venue. */
export type Reading = Pick<typeof posts.$inferSelect, keyof typeof readingColumns>;

export const latestTaggedFirst = sql`${desc(posts.taggedAt)}, ${desc(posts.createdAt)}, ${desc(posts.id)}`;

type ReadingsQuery = (
  context: Context,
  values: { viewerId: string; since: Date } & Record<string, unknown>,
) => Promise<Reading[]>;

/** Latest first, and only from posts that the viewer may see. */
export function defineReadings(where: SQL): ReadingsQuery {
  const statement = prepared((db) =>
    db
      .select(readingColumns)
      .from(posts)
      .where(and(where, isShownSince))
      .orderBy(latestTaggedFirst),
  );
  return (context, values) => statement(context.db).execute(values);
}

function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function summarise(readings: Reading[]): VenueSummary {
  const [latest] = readings;
  const ratios = readings.flatMap((reading) => reading.genderRatioWomenPct ?? []);
  return {
    occupancy: latest?.occupancy ?? null,
    vibe: latest?.vibe ?? null,
    genderRatioWomenPct: ratios.length >= MIN_POSTS_FOR_RATIO ? Math.round(mean(ratios)) : null,
    postCount: readings.length,
    latestAt: latest?.taggedAt.toISOString() ?? null,
  };
}

export function occupancyHistory(readings: Reading[]): VenueDetail['occupancyHistory'] {
  const slots = groupBy(readings, (reading) =>
    Math.floor(reading.taggedAt.getTime() / OCCUPANCY_SLOT_MS),
  );
  return Array.from(slots, ([slot, inSlot]) => ({
    at: new Date(slot * OCCUPANCY_SLOT_MS).toISOString(),
    level: mean(inSlot.map((reading) => OCCUPANCIES.indexOf(reading.occupancy))),
  })).reverse();
}

import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import { isLocal, type Point } from '@nightlife/contract/rules/distance';
import { and, gt, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { defineExactCache, mayUseCaches } from '../plumbing/exact-cache';
import { isPublished } from '../posts/post-rows';
import { postsChanged, type PostPlace } from '../posts/post-signals';

type Spot = Pick<PostPlace, 'venueId' | 'lat' | 'lng'>;
type Spots = Map<string, Spot>;

/** A venue that has moved keeps both its spots, so the order of signals does not matter. */
function addSpot(spots: Spots | undefined, { venueId, lat, lng }: Spot): void {
  spots?.set(`${venueId} ${lat} ${lng}`, { venueId, lat, lng });
}

/** By cell: every venue with a post in the last day, and perhaps some without. */
const activeVenues = defineExactCache<number, Spots>({
  maxEntries: 2000,
  async load(context, cells) {
    const { cell, venueId, lat, lng } = posts;
    const isRecent = gt(posts.createdAt, fromNow(context.clock, -FEED_WINDOW_MS));
    const rows = await context.db
      .selectDistinct({ cell, venueId, lat, lng })
      .from(posts)
      .where(and(sql`${cell} = any(${sql.param(cells)})`, isPublished, isRecent));
    const byCell = new Map(cells.map((key): [number, Spots] => [key, new Map()]));
    for (const row of rows) addSpot(byCell.get(row.cell), row);
    return [...byCell.values()];
  },
  keepExact(context, cache) {
    postsChanged.listen(context, ({ places }) => {
      for (const place of places) cache.update(place.cell, (spots) => addSpot(spots, place));
    });
  },
});

/** Null past the square root of the cell's venues, where reading the whole cell costs as much. */
function fewInReach(centre: Point, spots: Spots): string[] | null {
  const venueIds: string[] = [];
  for (const spot of spots.values()) {
    if (isLocal(centre, spot) && venueIds.push(spot.venueId) ** 2 > spots.size) return null;
  }
  return venueIds;
}

interface LocalSources {
  cells: number[];
  venueIds: string[];
}

/**
 * The index ranges to read for a Local page. Reading a cell steps over all its posts that are out of
 * reach, so where few of its venues are in reach, those are read one by one instead.
 */
export async function localSources(
  context: Context,
  centre: Point,
  cells: number[],
): Promise<LocalSources> {
  if (!mayUseCaches(context)) return { cells, venueIds: [] };
  const sources: LocalSources = { cells: [], venueIds: [] };
  for (const [index, spots] of (await activeVenues.getMany(context, cells)).entries()) {
    const venueIds = fewInReach(centre, spots);
    if (venueIds) sources.venueIds.push(...venueIds);
    else sources.cells.push(cells[index]!);
  }
  return sources;
}

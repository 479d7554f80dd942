import { LIVE_WINDOW_MS, MINUTE_MS } from '@nightlife/contract/limits';
import type { Point } from '@nightlife/contract/rules/distance';
import { heatOf, type Reading } from '@nightlife/contract/rules/reading';
import type { LiveArea } from '../feed/live-area';
import type { PostFacts } from '../feed/post-facts';
import { tagBits } from '../feed/tag-bits';
import type { ViewerState } from '../visibility/viewer-state';
import { readingFor, shownSince, STRANGER } from './readings';

/** A venue that has a reading, as one viewer sees it. */
export interface LiveVenue extends Point {
  id: string;
  /** Those behind the reading, newest first. */
  posts: PostFacts[];
  reading: Reading;
  tags: number;
  heat: number;
  /** When the oldest of the posts stops counting. */
  expiresAtMs: number;
}

/** Heat is measured at the end of the minute, so that a ranking holds for that long. */
const minuteEnd = (nowMs: number): number => (Math.floor(nowMs / MINUTE_MS) + 1) * MINUTE_MS;

/** Takes one venue's posts, newest first. */
export function liveVenue(
  viewer: ViewerState,
  all: readonly PostFacts[] = [],
  nowMs: number,
): LiveVenue | null {
  const posts = shownSince(viewer, all, nowMs - LIVE_WINDOW_MS);
  const [latest] = posts;
  if (!latest) return null;
  const reading = readingFor(viewer, posts, nowMs);
  return {
    id: latest.venueId,
    lat: latest.lat,
    lng: latest.lng,
    posts,
    reading,
    tags: tagBits(reading),
    heat: heatOf(reading, minuteEnd(nowMs)),
    expiresAtMs: posts.at(-1)!.taggedAtMs + LIVE_WINDOW_MS,
  };
}

/** An area's venues as a stranger sees them, hottest first. */
export class Ranking {
  // A search reads these plain numbers, and touches a venue only when they match.
  readonly tags: number[] = [];
  readonly lats: number[] = [];
  readonly lngs: number[] = [];
  readonly expiresAtMs: number;

  constructor(
    readonly venues: LiveVenue[],
    readonly measuredAtMs: number,
  ) {
    this.expiresAtMs = measuredAtMs;
    for (const venue of venues.sort((a, b) => b.heat - a.heat)) {
      this.tags.push(venue.tags);
      this.lats.push(venue.lat);
      this.lngs.push(venue.lng);
      this.expiresAtMs = Math.min(this.expiresAtMs, venue.expiresAtMs);
    }
  }
}

const rankings = new WeakMap<LiveArea, Ranking>();

/** Works out again only the venues that a post has joined or left. */
export function rankingOf(area: LiveArea, nowMs: number): Ranking {
  const last = rankings.get(area) ?? new Ranking([], 0);
  const { unranked, byVenue } = area;
  if (unranked.size === 0 && nowMs < last.expiresAtMs) return last;

  const measuredAtMs = minuteEnd(nowMs);
  const venues: LiveVenue[] = [];
  for (const venue of last.venues) {
    if (venue.expiresAtMs <= nowMs) unranked.add(venue.id);
    if (unranked.has(venue.id)) continue;
    if (measuredAtMs !== last.measuredAtMs) venue.heat = heatOf(venue.reading, measuredAtMs);
    venues.push(venue);
  }
  for (const id of unranked) {
    const venue = liveVenue(STRANGER, byVenue.get(id), nowMs);
    if (venue) venues.push(venue);
  }
  unranked.clear();
  const ranking = new Ranking(venues, measuredAtMs);
  rankings.set(area, ranking);
  return ranking;
}

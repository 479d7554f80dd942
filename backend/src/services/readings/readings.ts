import { OCCUPANCIES } from '@nightlife/contract/enums';
import { MIN_POSTS_FOR_RATIO, OCCUPANCY_SLOT_MS } from '@nightlife/contract/limits';
import { readingOf, type Reading } from '@nightlife/contract/rules/reading';
import type { VenueNow, VenueSummary } from '@nightlife/contract/schemas/venue';
import type { PostFacts } from '../feed/post-facts';
import { groupBy } from '../plumbing/group-by';
import { NIL_ID } from '../plumbing/ids';
import { maySeeAuthor, maySeePost } from '../visibility/posts';
import type { ViewerState } from '../visibility/viewer-state';

/* Each of these takes one venue's posts, newest first. */

/** Has no tie to anyone, and so sees a venue as most viewers do. */
export const STRANGER: ViewerState = {
  userId: NIL_ID,
  blocked: new Set(),
  reported: new Set(),
  friends: new Set(),
  radarVenues: new Set(),
};

export function shownSince(
  viewer: ViewerState,
  posts: readonly PostFacts[],
  sinceMs: number,
): PostFacts[] {
  return posts.filter((post) => post.taggedAtMs > sinceMs && maySeePost(viewer, post));
}

/** Of posts that the viewer may see. Whoever knows an unnamed post's author counts them once. */
export function readingFor(viewer: ViewerState, shown: PostFacts[], nowMs: number): Reading {
  const statements = shown.map((post) =>
    !post.named && maySeeAuthor(viewer, post) ? { ...post, voice: post.authorId } : post,
  );
  return readingOf(statements, nowMs);
}

function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function summarise(posts: PostFacts[]): VenueSummary {
  const [latest] = posts;
  const ratios = posts.flatMap((post) => post.genderRatioWomenPct ?? []);
  return {
    occupancy: latest?.occupancy ?? null,
    vibe: latest?.vibe ?? null,
    genderRatioWomenPct: ratios.length >= MIN_POSTS_FOR_RATIO ? Math.round(mean(ratios)) : null,
    postCount: posts.length,
    latestAt: latest ? new Date(latest.taggedAtMs).toISOString() : null,
  };
}

export function occupancyHistory(posts: PostFacts[]): VenueNow['occupancyHistory'] {
  const slots = groupBy(posts, (post) => Math.floor(post.taggedAtMs / OCCUPANCY_SLOT_MS));
  return Array.from(slots, ([slot, inSlot]) => ({
    at: new Date(slot * OCCUPANCY_SLOT_MS).toISOString(),
    level: mean(inSlot.map((post) => OCCUPANCIES.indexOf(post.occupancy))),
  })).reverse();
}

import { HOUR_MS, POSTS_PER_HOUR, VERIFIED_RADIUS_M } from '@nightlife/contract/limits';
import { presenceAt } from '@nightlife/contract/rules/distance';
import type { Post, PostInput } from '@nightlife/contract/schemas/post';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { invalid } from '../../errors';
import { cellOf } from '../geo/grid';
import { newId } from '../ids';
import { emitToUsers } from '../live/events';
import { attachPhoto } from '../media/photos';
import type { Actor } from '../people/actor';
import { lockPerson } from '../people/find-person';
import { alertIfTurnedPacked } from '../radar/packed-alert';
import { enforceRollingLimit, type RollingLimit } from '../rolling-limit';
import { transact } from '../transact';
import { holdVenue } from '../venues/find-venue';
import { selectPosts } from './find-posts';
import { announcePosts, postPlaceColumns } from './post-signals';

const HOURLY_POSTS: RollingLimit = {
  owner: posts.userId,
  time: posts.createdAt,
  limit: POSTS_PER_HOUR,
  windowMs: HOUR_MS,
  message: `You can post ${POSTS_PER_HOUR} times an hour. Try again later.`,
};

function clampToNow(taggedAt: string | undefined, now: Date): Date {
  return taggedAt ? new Date(Math.max(0, Math.min(Date.parse(taggedAt), now.getTime()))) : now;
}

async function publish(tx: Context, viewer: Actor, input: PostInput): Promise<void> {
  const venue = await holdVenue(tx, input.venueId);
  const presence = presenceAt(venue, input.position);
  if (presence === 'too_far') {
    throw invalid(
      `You need to be within ${VERIFIED_RADIUS_M} m of ${venue.name} to post there.`,
      'too_far',
    );
  }
  await enforceRollingLimit(tx, HOURLY_POSTS, viewer.id);

  const id = newId();
  const now = tx.clock.now();
  const { blurhash } = await attachPhoto(tx, viewer.id, input.photoKey, 'post', id);
  const places = await tx.db
    .insert(posts)
    .values({
      id,
      clientId: input.clientId,
      userId: viewer.id,
      venueId: venue.id,
      lat: venue.lat,
      lng: venue.lng,
      cell: cellOf(venue),
      photoKey: input.photoKey,
      blurhash,
      caption: input.caption || null,
      occupancy: input.occupancy,
      vibe: input.vibe,
      music: input.music || null,
      genderRatioWomenPct: input.genderRatioWomenPct,
      locationVerified: presence === 'verified',
      fromLibrary: input.fromLibrary ?? false,
      status: 'published',
      taggedAt: clampToNow(input.taggedAt, now),
      createdAt: now,
    })
    .returning(postPlaceColumns);
  announcePosts(tx, 'shown', places);
  if (input.occupancy === 'packed') await alertIfTurnedPacked(tx, venue, places[0]!);
}

export async function createPost(context: Context, viewer: Actor, input: PostInput): Promise<Post> {
  const isThisPost = and(eq(posts.userId, viewer.id), eq(posts.clientId, input.clientId));
  await transact(context, async (tx) => {
    // One person's posts take turns, which is what holds the hourly limit and the client id.
    await lockPerson(tx, viewer.id);
    const [first] = await tx.db
      .select({ postId: posts.id, status: posts.status })
      .from(posts)
      .where(isThisPost);
    if (!first) return publish(tx, viewer, input);
    // A retry gets the first result, so its sender has to hear again that the post is gone.
    if (first.status !== 'published')
      emitToUsers(tx, [viewer.id], 'post.removed', { postId: first.postId });
  });
  const [post] = await selectPosts(context, viewer, isThisPost);
  return post!;
}

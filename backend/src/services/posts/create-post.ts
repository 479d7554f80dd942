import { HOUR_MS, POSTS_PER_HOUR, VERIFIED_RADIUS_M } from '@nightlife/contract/limits';
import { presenceAt } from '@nightlife/contract/rules/distance';
import type { Post, PostInput } from '@nightlife/contract/schemas/post';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { conflict, forbidden, invalid } from '../../errors';
import { cellOf } from '../geo/grid';
import { newId } from '../plumbing/ids';
import { emitToUsers } from '../live/events';
import { attachPhoto } from '../media/photos';
import type { Actor } from '../visibility/actor';
import { lockPerson } from '../people/find-person';
import { runHooks } from '../plumbing/hooks';
import { defineRollingLimit } from '../plumbing/rolling-limit';
import { transact } from '../plumbing/transact';
import { isWithdrawn } from '../plumbing/withdrawals';
import { holdVenue } from '../venues/find-venue';
import { postGone, selectPosts } from './find-posts';
import { toPost } from './post-rows';
import { announcePosts, postPlaceColumns } from './post-signals';

const enforceHourlyLimit = defineRollingLimit({
  owner: posts.userId,
  time: posts.createdAt,
  limit: POSTS_PER_HOUR,
  windowMs: HOUR_MS,
  message: `You can post ${POSTS_PER_HOUR} times an hour.`,
});

const userId = sql.placeholder('userId');
const clientId = sql.placeholder('clientId');
const isThisPost = and(eq(posts.userId, userId), eq(posts.clientId, clientId));
const earlierAttempt = prepared((db) =>
  db.select({ postId: posts.id, status: posts.status }).from(posts).where(isThisPost),
);
const result = prepared((db) => selectPosts(db, userId, isThisPost));

const standing = prepared((db) =>
  db.select({ hiddenAt: users.hiddenAt }).from(users).where(eq(users.id, userId)),
);

async function requireMayPublish(tx: Context, viewer: Actor, input: PostInput): Promise<void> {
  if (await isWithdrawn(tx, viewer.id, input.clientId)) {
    throw conflict('You discarded this post.', 'withdrawn');
  }
  const [author] = await standing(tx.db).execute({ userId: viewer.id });
  if (author?.hiddenAt) {
    throw forbidden(
      'Your profile is hidden until a moderator has looked at reports about it, so you cannot post for now.',
      'under_review',
    );
  }
}

function clampToNow(taggedAt: string | undefined, now: Date): Date {
  return taggedAt ? new Date(Math.max(0, Math.min(Date.parse(taggedAt), now.getTime()))) : now;
}

async function publish(tx: Context, viewer: Actor, input: PostInput): Promise<void> {
  await requireMayPublish(tx, viewer, input);
  const venue = await holdVenue(tx, input.venueId);
  const presence = presenceAt(venue, input.position);
  if (presence === 'too_far') {
    throw invalid(
      `You need to be within ${VERIFIED_RADIUS_M} m of ${venue.name} to post there.`,
      'too_far',
    );
  }
  await enforceHourlyLimit(tx, viewer.id);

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
      queue: input.queue,
      named: input.named,
      genderRatioWomenPct: input.genderRatioWomenPct,
      locationVerified: presence === 'verified',
      fromLibrary: input.fromLibrary ?? false,
      status: 'published',
      taggedAt: clampToNow(input.taggedAt, now),
      createdAt: now,
    })
    .returning(postPlaceColumns);
  announcePosts(tx, 'shown', places);
  await runHooks(tx, 'post.published', {
    postId: id,
    authorId: viewer.id,
    venueId: venue.id,
    occupancy: input.occupancy,
  });
}

export async function createPost(context: Context, viewer: Actor, input: PostInput): Promise<Post> {
  const thisPost = { userId: viewer.id, clientId: input.clientId };
  await transact(context, async (tx) => {
    // One person's posts take turns, which is what holds the hourly limit and the client id.
    await lockPerson(tx, viewer.id);
    const [first] = await earlierAttempt(tx.db).execute(thisPost);
    if (!first) return publish(tx, viewer, input);
    if (first.status !== 'published') {
      // A retry gets the first result, so its sender has to hear again that the post is gone.
      emitToUsers(tx, [viewer.id], 'post.removed', { postId: first.postId });
    }
  });
  const [row] = await result(context.db).execute(thisPost);
  if (!row) throw postGone();
  return toPost(row);
}

import type { LiveEvents } from '@nightlife/contract/events';
import { inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { ApiError } from '../../errors';
import type { Listeners, News, NewsAbout } from '../people/news';
import { groupBy } from '../plumbing/group-by';
import { viewerStates } from '../visibility/viewer-state';
import { getProfile, listPostsBy, strangersWindow } from './profiles';

/** What it means for Radars, Activity and profiles that these posts appeared, changed or went. */
export async function newsOfPosts(
  context: Context,
  changes: Omit<NewsAbout<'post'>, 'about'>[],
): Promise<News[]> {
  if (changes.length === 0) return [];
  const { since, until } = strangersWindow(context);
  const rows = await context.db
    .select({
      postId: posts.id,
      userId: posts.userId,
      status: posts.status,
      taggedAt: posts.taggedAt,
      named: posts.named,
    })
    .from(posts)
    .where(
      inArray(
        posts.id,
        changes.map((change) => change.postId),
      ),
    );
  const lostName = new Set(changes.filter((change) => change.lostName).map(({ postId }) => postId));
  return rows.flatMap(({ postId, userId, status, taggedAt, named }): News[] => [
    { about: 'person', userId },
    { about: 'likes', postId, authorId: userId },
    {
      about: 'profile',
      userId,
      // Strangers must not learn even the moment at which an unnamed post came or went.
      isPublic: (named || lostName.has(postId)) && taggedAt > since && taggedAt <= until,
      removedPostId: status === 'published' ? undefined : postId,
    },
  ]);
}

async function viewOf(
  context: Context,
  viewerId: string,
  userId: string,
  removedPostIds: string[],
): Promise<LiveEvents['profile.changed']['view']> {
  try {
    const firstPage = await listPostsBy(context, { id: viewerId }, userId);
    return {
      profile: await getProfile(context, { id: viewerId }, userId),
      firstPage,
      removedPostIds,
    };
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}

export async function sendProfiles(
  context: Context,
  listeners: Listeners,
  changes: NewsAbout<'profile'>[],
): Promise<void> {
  for (const [userId, ofPerson] of groupBy(changes, (change) => change.userId)) {
    const isPublic = ofPerson.some((change) => change.isPublic);
    const removed = ofPerson.flatMap((change) => change.removedPostId ?? []);
    for (const viewerId of listeners.watchingProfile(userId)) {
      const { friends, blocked } = await viewerStates.get(context, viewerId);
      const seesAll = viewerId === userId || friends.has(userId);
      if (blocked.has(userId) || !(seesAll || isPublic)) continue;
      const view = await viewOf(context, viewerId, userId, seesAll ? removed : []);
      listeners.send([viewerId], 'profile.changed', { userId, view });
    }
  }
}

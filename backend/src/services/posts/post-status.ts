import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { likes, posts } from '../../db/schema/posts';
import { venues } from '../../db/schema/venues';
import { forbidden } from '../../errors';
import { releasePhotos } from '../media/photos';
import type { Actor } from '../people/actor';
import { transact } from '../transact';
import { getPost } from './find-posts';
import { atVenue, isPublished } from './post-rows';
import { announcePosts, postPlaceColumns } from './post-signals';

function setStatus(
  context: Context,
  which: SQL | undefined,
  status: 'published' | 'hidden',
): Promise<void> {
  return transact(context, async (tx) => {
    const places = await tx.db
      .update(posts)
      .set({ status })
      .where(which)
      .returning(postPlaceColumns);
    announcePosts(tx, status === 'published' ? 'shown' : 'removed', places);
  });
}

export function hidePost(context: Context, id: string): Promise<void> {
  return setStatus(context, and(eq(posts.id, id), isPublished), 'hidden');
}

export function hidePostsAt(context: Context, venueId: string): Promise<void> {
  return setStatus(context, and(eq(posts.venueId, venueId), isPublished), 'hidden');
}

/** A post whose venue was removed stays hidden. */
export function restorePost(context: Context, id: string): Promise<void> {
  const venueStands = sql`(select ${venues.removedAt} is null from ${venues} where ${atVenue})`;
  return setStatus(
    context,
    and(eq(posts.id, id), eq(posts.status, 'hidden'), venueStands),
    'published',
  );
}

/** The emptied row stays, to count towards the hourly limit and to answer a late retry. */
export function deletePost(context: Context, viewer: Actor, id: string): Promise<void> {
  return transact(context, async (tx) => {
    const isOwn = and(eq(posts.id, id), eq(posts.userId, viewer.id));
    const [deleted] = await tx.db
      .update(posts)
      .set({ status: 'deleted', caption: null, music: null, blurhash: '', likeCount: 0 })
      .where(and(isOwn, ne(posts.status, 'deleted')))
      .returning({ ...postPlaceColumns, photoKey: posts.photoKey });
    if (!deleted) {
      if ((await tx.db.$count(posts, isOwn)) > 0) return;
      await getPost(tx, viewer, id);
      throw forbidden('You can only delete your own posts.');
    }
    const { photoKey, ...place } = deleted;
    await tx.db.delete(likes).where(eq(likes.postId, id));
    await releasePhotos(tx, [photoKey]);
    announcePosts(tx, 'removed', [place]);
  });
}

import type { Post } from '@nightlife/contract/schemas/post';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { likes, posts } from '../../db/schema/posts';
import { venues } from '../../db/schema/venues';
import { forbidden } from '../../errors';
import { runHooks } from '../plumbing/hooks';
import { releasePhotos } from '../media/photos';
import type { Actor } from '../visibility/actor';
import { transact } from '../plumbing/transact';
import { isListed } from '../venues/find-venue';
import { getPost } from './find-posts';
import { atVenue, isPublished } from './post-rows';
import { announcePosts, postPlaceColumns } from './post-signals';

function hide(context: Context, which: SQL): Promise<void> {
  return transact(context, async (tx) => {
    const places = await tx.db
      .update(posts)
      .set({ status: 'hidden' })
      .where(and(which, isPublished))
      .returning(postPlaceColumns);
    announcePosts(tx, 'removed', places);
    await runHooks(tx, 'posts.changed', { postIds: places.map((place) => place.id) });
  });
}

export function hidePost(context: Context, id: string): Promise<void> {
  return hide(context, eq(posts.id, id));
}

export function hidePostsAt(context: Context, venueId: string): Promise<void> {
  return hide(context, eq(posts.venueId, venueId));
}

/** Its venue may have moved in the meantime. If the venue was removed, the post stays hidden. */
export function restorePost(context: Context, id: string): Promise<void> {
  return transact(context, async (tx) => {
    const places = await tx.db
      .update(posts)
      .set({ status: 'published', lat: venues.lat, lng: venues.lng, cell: venues.cell })
      .from(venues)
      .where(and(eq(posts.id, id), eq(posts.status, 'hidden'), atVenue, isListed))
      .returning(postPlaceColumns);
    announcePosts(tx, 'shown', places);
    await runHooks(tx, 'posts.changed', { postIds: [id] });
  });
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
    await runHooks(tx, 'posts.changed', { postIds: [id] });
  });
}

export function unnamePost(context: Context, viewer: Actor, id: string): Promise<Post> {
  return transact(context, async (tx) => {
    const places = await tx.db
      .update(posts)
      .set({ named: false, unnamedLater: true })
      .where(and(eq(posts.id, id), eq(posts.userId, viewer.id), posts.named, isPublished))
      .returning(postPlaceColumns);
    const post = await getPost(tx, viewer, id);
    if (post.author?.id !== viewer.id) throw forbidden('You can only change your own posts.');
    if (places.length > 0) {
      announcePosts(tx, 'edited', places);
      await runHooks(tx, 'posts.changed', { postIds: [id], lostName: true });
    }
    return post;
  });
}

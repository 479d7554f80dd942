import type { Post } from '@nightlife/contract/schemas/post';
import type { Context } from '../context';
import { heldPosts, isInFeeds, type HeldPost } from '../services/feed/held-posts';
import { hasWantedTags, tagBits } from '../services/feed/tag-bits';
import { isOnRadar } from '../services/feed/view';
import { userRoom } from '../services/live/events';
import { screenRoom } from '../services/live/watchers';
import { groupBy } from '../services/plumbing/group-by';
import { likerIds } from '../services/posts/likers';
import { withoutAuthor } from '../services/posts/post-rows';
import { postsChanged, type PostPlace, type PostsChange } from '../services/posts/post-signals';
import { maySeeAuthor, maySeePost } from '../services/visibility/posts';
import type { ViewerState } from '../services/visibility/viewer-state';
import { loadViewers, toWatchers } from './watcher-groups';
import { countedPostsOf } from './counted-posts';
import type { LiveServer } from './socket';
import type { InTurn } from './turns';
import type { VenueChange } from './venue-events';
import { feedsReaching, openRadars, watchersIn, type Watcher } from './watching';

/**
 * Who may learn that anything happened to a post. When its author changed, any event about an
 * unnamed post would tie the two together, so strangers hear of it only if it is gone.
 */
function whoMayHear(
  { change, isAboutAuthor }: PostsChange,
  place: PostPlace,
  current: HeldPost | undefined,
): (viewer: ViewerState) => boolean {
  const { id, authorId, named } = place;
  const asItWas = { id, authorId, named, authorInGoodStanding: true, authorIsBanned: false };
  const isGone = change === 'removed' && (!current || current.facts.authorIsBanned);
  const rule = isAboutAuthor && !isGone ? maySeeAuthor : maySeePost;
  return (viewer) => rule(viewer, asItWas);
}

/** This server's sockets that may be showing a post, before the viewer's own rules are applied. */
function watchersOf(context: Context, io: LiveServer, place: PostPlace): Watcher[] {
  const counting = countedPostsOf(context).socketsNaming(place.id);
  const watchers = watchersIn(io, userRoom(place.authorId)).concat(
    watchersIn(io, screenRoom('post', place.id)),
    counting.map((socket) => ({ socket })),
  );
  if (!isInFeeds(context, place)) return watchers;
  const atVenue = watchersIn(io, screenRoom('venue', place.venueId));
  return watchers.concat(atVenue, feedsReaching(io, place), openRadars(io));
}

interface PostChange {
  change: PostsChange['change'];
  place: PostPlace;
  /** The post as it is now, if it is published. */
  current: HeldPost | undefined;
  mayHear(viewer: ViewerState): boolean;
}

async function sendPostChange(
  context: Context,
  io: LiveServer,
  { change, place, current, mayHear }: PostChange,
): Promise<void> {
  const isNew = change === 'shown' && isInFeeds(context, place);
  // A post that comes back after a review brings its likes with it.
  const likers = isNew && current?.post.likeCount ? await likerIds(context, place.id) : undefined;
  const watchers = watchersOf(context, io, place);
  const viewerOf = await loadViewers(context, watchers);
  const tags = current && tagBits(current.facts);

  const withName: Watcher[] = [];
  const withoutName: Watcher[] = [];
  const shutOut: Watcher[] = [];
  for (const watcher of watchers) {
    const { view } = watcher;
    const viewer = viewerOf(watcher);
    if (!mayHear(viewer) || (view?.radar && !isOnRadar(viewer, place))) continue;
    if (view && tags && !hasWantedTags(current.facts, tags, view.tags)) continue;
    if (!current || !maySeePost(viewer, current.facts)) shutOut.push(watcher);
    else (maySeeAuthor(viewer, current.facts) ? withName : withoutName).push(watcher);
  }

  if (change === 'removed') toWatchers(io, shutOut)?.emit('post.removed', { postId: place.id });
  if (!current) return;
  const send = (told: Watcher[], post: Post): void => {
    if (!isNew) {
      const { likeCount: _count, likedByMe: _liked, ...content } = post;
      toWatchers(io, told)?.emit('post.changed', content);
      return;
    }
    const byLike = groupBy(told, ({ socket }) => likers?.has(socket.data.viewer.id) ?? false);
    for (const [likedByMe, alike] of byLike) {
      toWatchers(io, alike)?.emit('post.new', { ...post, likedByMe });
    }
  };
  send(withName, current.post);
  send(withoutName, withoutAuthor(current.post));
}

/** Turns signals about posts into events for this server's sockets. */
export function startPostEvents(
  context: Context,
  io: LiveServer,
  inTurn: InTurn,
  noteVenueChange: (change: VenueChange) => void,
): void {
  postsChanged.listen(context, (signal) =>
    inTurn(async () => {
      const held = await heldPosts(context, [...new Set(signal.places.map(({ id }) => id))]);
      const byId = new Map(held.map((each) => [each.post.id, each]));
      for (const place of signal.places) {
        const current = byId.get(place.id);
        const mayHear = whoMayHear(signal, place, current);
        await sendPostChange(context, io, { change: signal.change, place, current, mayHear });
        if (isInFeeds(context, place)) noteVenueChange({ venueId: place.venueId, place, mayHear });
      }
    }),
  );
}

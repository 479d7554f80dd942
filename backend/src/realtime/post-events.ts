import { setTimeout as pause } from 'node:timers/promises';
import { FEED_WINDOW_MS } from '@nightlife/contract/limits';
import type { Context } from '../context';
import { readChangedPosts, readHeldPosts, type HeldPost } from '../services/feed/held-posts';
import { viewHolds } from '../services/feed/view';
import { groupBy } from '../services/group-by';
import { CACHES_STALE, deliverSignals, EVENTS_LOST } from '../services/live/signals';
import { standingChanged } from '../services/people/person-changes';
import { likersOf } from '../services/posts/likes';
import {
  likeChanged,
  postsChanged,
  type PostPlace,
  type PostsChange,
} from '../services/posts/post-signals';
import { maySee } from '../services/visibility/policy';
import { viewerStates, type ViewerState } from '../services/visibility/viewer-state';
import type { LiveServer, LiveSocket } from './socket';
import { watchersNear } from './watching';

/** However many likes a post gets, its count goes out at most this often. */
const LIKE_INTERVAL_MS = 250;

function mayHaveSeen(viewer: ViewerState, place: PostPlace): boolean {
  return maySee(viewer, { id: place.id, authorId: place.authorId, authorInGoodStanding: true });
}

/** Turns signals into events for this server's sockets, one at a time and in order. */
export class PostEvents {
  private queue: Promise<void> = Promise.resolve();
  private readonly likedPostIds = new Set<string>();
  private isSendingLikes = false;
  private isStopped = false;

  constructor(
    private readonly context: Context,
    private readonly io: LiveServer,
  ) {
    postsChanged.listen(context, (signal) => this.inTurn(() => this.sendChange(signal)));
    standingChanged.listen(context, (payload) =>
      this.inTurn(async () => void io.emit('person.changed', payload)),
    );
    likeChanged.listen(context, ({ postId }) => {
      this.likedPostIds.add(postId);
      if (!this.isSendingLikes) void this.sendLikes();
    });
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.queue;
  }

  private inTurn(send: () => Promise<void>): void {
    if (this.isStopped || this.io.sockets.sockets.size === 0) return;
    this.queue = this.queue.then(send).catch((err) => {
      this.context.log.warn({ err }, 'could not send an event; telling clients to catch up');
      deliverSignals(this.context, [CACHES_STALE, EVENTS_LOST]);
    });
  }

  /**
   * The first like goes out at once. The pause starts when a batch is out, so a busy server sends
   * counts less often rather than falling behind with everything else.
   */
  private async sendLikes(): Promise<void> {
    this.isSendingLikes = true;
    while (this.likedPostIds.size > 0) {
      const ids = [...this.likedPostIds];
      this.likedPostIds.clear();
      this.inTurn(() => this.sendLikeCounts(ids));
      await this.queue;
      await pause(LIKE_INTERVAL_MS, undefined, { ref: false });
    }
    this.isSendingLikes = false;
  }

  private isInFeeds(post: PostPlace): boolean {
    return post.taggedAtMs > this.context.clock.now().getTime() - FEED_WINDOW_MS;
  }

  private async audience(
    post: PostPlace,
    isTold: (viewer: ViewerState) => boolean,
  ): Promise<LiveSocket[]> {
    const isInFeeds = this.isInFeeds(post);
    const watchers = watchersNear(this.io, post).filter(({ view }) => isInFeeds || !view);
    const viewerIds = watchers.map(({ socket }) => socket.data.viewer.id);
    const viewers = await viewerStates.getMany(this.context, viewerIds);
    return watchers
      .filter(({ view }, index) => {
        const viewer = viewers[index]!;
        return isTold(viewer) && (!view || viewHolds(view, viewer, post));
      })
      .map(({ socket }) => socket);
  }

  private viewersOf(post: HeldPost): Promise<LiveSocket[]> {
    return this.audience(post, (viewer) => maySee(viewer, post));
  }

  /** One broadcast encodes the event once. To Socket.IO, an empty list would mean everyone. */
  private to(sockets: LiveSocket[]): ReturnType<LiveServer['to']> | undefined {
    return sockets.length > 0 ? this.io.to(sockets.map((socket) => socket.id)) : undefined;
  }

  private async sendChange(signal: PostsChange): Promise<void> {
    const current = await readChangedPosts(this.context, signal);
    if (signal.change === 'shown') {
      for (const post of current) if (this.isInFeeds(post)) await this.sendPost(post);
    } else if (signal.change === 'removed') {
      const byId = new Map(current.map((post) => [post.id, post]));
      for (const place of signal.places) await this.sendRemoval(place, byId.get(place.id));
    } else {
      await this.sendEdit(signal.places);
    }
  }

  private async sendPost(held: HeldPost): Promise<void> {
    // A post that comes back after a review brings its likes with it.
    const likers = held.post.likeCount > 0 ? await likersOf(this.context, held.id) : undefined;
    const sockets = await this.viewersOf(held);
    for (const likedByMe of [false, true]) {
      const group = sockets.filter(
        ({ data }) => Boolean(likers?.has(data.viewer.id)) === likedByMe,
      );
      this.to(group)?.emit('post.new', { ...held.post, likedByMe });
    }
  }

  private async sendRemoval(place: PostPlace, remaining: HeldPost | undefined): Promise<void> {
    const sockets = await this.audience(
      place,
      (viewer) => mayHaveSeen(viewer, place) && !(remaining && maySee(viewer, remaining)),
    );
    this.to(sockets)?.emit('post.removed', { postId: place.id });
  }

  /** Edits are rare, so devices fetch the author's posts again. */
  private async sendEdit(edited: PostPlace[]): Promise<void> {
    for (const [userId, places] of groupBy(edited, (place) => place.authorId)) {
      const audiences = await Promise.all(
        places.map((place) => this.audience(place, (viewer) => mayHaveSeen(viewer, place))),
      );
      this.to(audiences.flat())?.emit('person.changed', { userId });
    }
  }

  private async sendLikeCounts(postIds: string[]): Promise<void> {
    for (const held of await readHeldPosts(this.context, postIds)) {
      const payload = { postId: held.id, likeCount: held.post.likeCount };
      this.to(await this.viewersOf(held))?.emit('like.changed', payload);
    }
  }
}

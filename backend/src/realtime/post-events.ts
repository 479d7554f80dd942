import type { Context } from '../context';
import { readChangedPosts, type HeldPost } from '../services/feed/held-posts';
import { groupBy } from '../services/plumbing/group-by';
import { CACHES_STALE, deliverSignals, EVENTS_LOST } from '../services/plumbing/signals';
import { standingChanged } from '../services/people/person-changes';
import { likersOf } from '../services/posts/likes';
import { postsChanged, type PostPlace, type PostsChange } from '../services/posts/post-signals';
import { maySee } from '../services/visibility/policy';
import type { ViewerState } from '../services/visibility/viewer-state';
import { audienceAmong, isInFeeds, loadViewers, toSockets } from './audience';
import { LikeEvents } from './like-events';
import type { LiveServer, LiveSocket } from './socket';
import { watchersNear } from './watching';

function mayHaveSeen(viewer: ViewerState, place: PostPlace): boolean {
  return maySee(viewer, { id: place.id, authorId: place.authorId, authorInGoodStanding: true });
}

/** Turns signals into events for this server's sockets, one at a time and in order. */
export class PostEvents {
  private queue: Promise<void> = Promise.resolve();
  private isStopped = false;

  constructor(
    private readonly context: Context,
    private readonly io: LiveServer,
  ) {
    postsChanged.listen(context, (signal) => this.inTurn(() => this.sendChange(signal)));
    standingChanged.listen(context, (payload) =>
      this.inTurn(async () => void io.emit('person.changed', payload)),
    );
    new LikeEvents(context, io, (send) => this.inTurn(send)).start();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.queue;
  }

  private inTurn(send: () => Promise<void>): Promise<void> {
    if (this.isStopped || this.io.sockets.sockets.size === 0) return this.queue;
    this.queue = this.queue.then(send).catch((err) => {
      this.context.log.warn({ err }, 'could not send an event; telling clients to catch up');
      deliverSignals(this.context, [CACHES_STALE, EVENTS_LOST]);
    });
    return this.queue;
  }

  private async audience(
    post: PostPlace,
    isTold: (viewer: ViewerState) => boolean,
  ): Promise<LiveSocket[]> {
    const watchers = watchersNear(this.io, post);
    const viewers = await loadViewers(this.context, watchers);
    return audienceAmong(this.context, watchers, viewers, post, isTold);
  }

  private async sendChange(signal: PostsChange): Promise<void> {
    const current = await readChangedPosts(this.context, signal);
    if (signal.change === 'shown') {
      for (const post of current) if (isInFeeds(this.context, post)) await this.sendPost(post);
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
    const sockets = await this.audience(held, (viewer) => maySee(viewer, held));
    for (const likedByMe of [false, true]) {
      const group = sockets.filter(
        ({ data }) => Boolean(likers?.has(data.viewer.id)) === likedByMe,
      );
      toSockets(this.io, group)?.emit('post.new', { ...held.post, likedByMe });
    }
  }

  private async sendRemoval(place: PostPlace, remaining: HeldPost | undefined): Promise<void> {
    const sockets = await this.audience(
      place,
      (viewer) => mayHaveSeen(viewer, place) && !(remaining && maySee(viewer, remaining)),
    );
    toSockets(this.io, sockets)?.emit('post.removed', { postId: place.id });
  }

  /** Edits are rare, so devices fetch the author's posts again. */
  private async sendEdit(edited: PostPlace[]): Promise<void> {
    for (const [userId, places] of groupBy(edited, (place) => place.authorId)) {
      const audiences = await Promise.all(
        places.map((place) => this.audience(place, (viewer) => mayHaveSeen(viewer, place))),
      );
      toSockets(this.io, audiences.flat())?.emit('person.changed', { userId });
    }
  }
}

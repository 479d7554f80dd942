import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../context';
import { countedPosts, type CountedPost } from '../services/feed/like-counts';
import { likeChanged } from '../services/posts/post-signals';
import { maySee, type Sight } from '../services/visibility/policy';
import { audienceAmong, loadViewers, toSockets } from './audience';
import { namedPostsOf } from './named-posts';
import type { LiveServer, LiveSocket } from './socket';
import { watchersNear, type Watcher } from './watching';

/** However many likes a post gets, its count goes out at most this often. */
const LIKE_INTERVAL_MS = 250;

/** Why a post's count is in the next batch. */
interface Due {
  isChanged: boolean;
  /** They have just named the post, and may be showing an old count. */
  newcomers: Set<LiveSocket>;
}

/**
 * Sends like counts in batches. A newcomer's first count goes in the same batches as the changes,
 * so it can never overtake a later one.
 */
export class LikeEvents {
  private due = new Map<string, Due>();
  private isSending = false;

  constructor(
    private readonly context: Context,
    private readonly io: LiveServer,
    /** Runs a batch in its turn among the other events about posts. */
    private readonly inTurn: (send: () => Promise<void>) => Promise<void>,
  ) {}

  start(): void {
    likeChanged.listen(this.context, ({ postId }) => this.note(postId, { isChanged: true }));
    namedPostsOf(this.context).onNamed((socket, postId) => this.note(postId, { newcomer: socket }));
  }

  private note(postId: string, reason: { isChanged?: true; newcomer?: LiveSocket }): void {
    const due = this.due.get(postId) ?? { isChanged: false, newcomers: new Set() };
    if (reason.isChanged) due.isChanged = true;
    if (reason.newcomer) due.newcomers.add(reason.newcomer);
    this.due.set(postId, due);
    if (!this.isSending) void this.sendBatches();
  }

  /**
   * The first batch goes out at once. The pause starts when a batch is out, so a busy server sends
   * counts less often rather than falling behind with everything else.
   */
  private async sendBatches(): Promise<void> {
    this.isSending = true;
    // The other posts of the same watch, or of the same commit, join the first batch.
    await Promise.resolve();
    while (this.due.size > 0) {
      const batch = this.due;
      this.due = new Map();
      await this.inTurn(() => this.sendBatch(batch));
      await pause(LIKE_INTERVAL_MS, undefined, { ref: false });
    }
    this.isSending = false;
  }

  private async sendBatch(batch: Map<string, Due>): Promise<void> {
    const { context, io } = this;
    const posts = await countedPosts(context, [...batch.keys()]);
    const watchers = posts.map((post) => this.watchersOf(post, batch.get(post.id)!));
    const viewers = await loadViewers(context, watchers.flat());
    for (const [index, post] of posts.entries()) {
      const isTold = (viewer: Sight): boolean => maySee(viewer, post);
      const sockets = audienceAmong(context, watchers[index]!, viewers, post, isTold);
      toSockets(io, sockets)?.emit('like.changed', { postId: post.id, likeCount: post.likeCount });
    }
  }

  private watchersOf(post: CountedPost, { isChanged, newcomers }: Due): Watcher[] {
    const named = namedPostsOf(this.context);
    if (isChanged) {
      const naming = named.socketsNaming(post.id).map((socket) => ({ socket }));
      return [...naming, ...watchersNear(this.io, post, ['all'])];
    }
    // Nobody can hold an old count of a post that has only ever had one.
    if (post.likeVersion === 0) return [];
    return [...newcomers]
      .filter((socket) => named.isNaming(socket, post.id))
      .map((socket) => ({ socket }));
  }
}

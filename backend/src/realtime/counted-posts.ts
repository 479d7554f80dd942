import { perServer } from '../context';
import type { LiveSocket } from './socket';

type NamingListener = (socket: LiveSocket, postId: string) => void;

/**
 * Whose like counts each socket has asked for. The lists change as people scroll, and Socket.IO's
 * rooms cost several times as much to keep.
 */
class CountedPosts {
  private readonly listOf = new Map<LiveSocket, string[]>();
  private readonly socketsOf = new Map<string, Set<LiveSocket>>();
  private readonly listeners: NamingListener[] = [];

  /** Runs when a socket names a post that was not on its list. */
  onNamed(listener: NamingListener): void {
    this.listeners.push(listener);
  }

  socketsNaming(postId: string): LiveSocket[] {
    return [...(this.socketsOf.get(postId) ?? [])];
  }

  isNaming(socket: LiveSocket, postId: string): boolean {
    return this.socketsOf.get(postId)?.has(socket) ?? false;
  }

  setList(socket: LiveSocket, postIds: string[]): void {
    if (!this.listOf.has(socket)) socket.once('disconnect', () => this.forget(socket));
    const before = this.listOf.get(socket) ?? [];
    this.listOf.set(socket, postIds);
    for (const postId of before) if (!postIds.includes(postId)) this.remove(socket, postId);
    for (const postId of postIds) if (!before.includes(postId)) this.add(socket, postId);
  }

  private forget(socket: LiveSocket): void {
    this.setList(socket, []);
    this.listOf.delete(socket);
  }

  private add(socket: LiveSocket, postId: string): void {
    this.socketsOf.set(postId, (this.socketsOf.get(postId) ?? new Set<LiveSocket>()).add(socket));
    for (const listener of this.listeners) listener(socket, postId);
  }

  private remove(socket: LiveSocket, postId: string): void {
    const sockets = this.socketsOf.get(postId);
    sockets?.delete(socket);
    if (sockets?.size === 0) this.socketsOf.delete(postId);
  }
}

export const countedPostsOf = perServer(() => new CountedPosts());

export const AWAY_FROM_END = 40;
/** How long after a touch, a key or the wheel a movement is taken to be the reader's. */
const GESTURE_MS = 500;
/** How long after being sent to its end a list may still correct its own offset. */
const SETTLING_MS = 1000;

/**
 * Holds a list at its end until the reader scrolls up. Distance alone cannot tell: a burst outruns
 * the list, which then also moves back by itself as it measures the new rows.
 */
export class EndFollower {
  private isFollowing = false;
  private offset = 0;
  private gesturedAt = -Infinity;
  private followedAt = -Infinity;
  private roseAt = -Infinity;

  get isAtEnd(): boolean {
    return this.isFollowing;
  }

  startAt(isAtEnd: boolean): void {
    this.isFollowing = isAtEnd;
  }

  noteGesture(): void {
    this.gesturedAt = Date.now();
  }

  /** `below` is the distance to the end. */
  noteScroll(offset: number, below: number): void {
    const now = Date.now();
    const isByReader =
      now - Math.max(this.gesturedAt, this.roseAt) < GESTURE_MS ||
      now - this.followedAt > SETTLING_MS;
    const hasRisen = isByReader && offset < this.offset && below > 1;
    if (hasRisen) this.roseAt = now;
    this.offset = offset;
    this.isFollowing = below <= AWAY_FROM_END || (this.isFollowing && !hasRisen);
  }

  /** Calls `scrollToEnd` unless the reader has left the end, or is just starting to. */
  follow(scrollToEnd: () => void): void {
    if (!this.isFollowing || Date.now() - this.roseAt < GESTURE_MS) return;
    this.followedAt = Date.now();
    scrollToEnd();
  }
}

import { MINUTE_MS } from '@nightlife/contract/limits';
import { distanceM, type Position } from '@nightlife/contract/rules/distance';
import { followInFront, freshPosition, recentPosition } from './location';

/** A watch says nothing while the phone lies still, nor when it loses its fix. */
const CONFIRM_EVERY_MS = 20_000;
/** A fix from the door still says where someone is when the basement gives none. */
const FIX_GOOD_FOR_MS = 2 * MINUTE_MS;
/** A fix from before this began stands in when a new one is slow, if it is no older than this. */
const EARLIER_FIX_MS = MINUTE_MS;
const SLOW_FIX_MS = 700;

/** Undefined while the first fix is awaited, and null when there is no current one. */
export type CurrentPosition = Position | null | undefined;

/** A rougher fix that has the held one within its error confirms it, and does not replace it. */
function confirms(fix: Position, held: Position): boolean {
  const errorM = fix.accuracyM ?? 0;
  return errorM > (held.accuracyM ?? 0) && distanceM(fix, held) <= errorM;
}

/** Reports where the phone is now, never where it once was. Returns the function that stops it. */
export function trackExactPosition(report: (position: Position | null) => void): () => void {
  let held: Position | null = null;
  let heldAt = 0;
  let isAnswered = false;
  let isStopped = false;
  const timers: Record<string, ReturnType<typeof setTimeout>> = {};

  function schedule(name: 'expiry' | 'read' | 'slow', delayMs: number, run: () => unknown): void {
    clearTimeout(timers[name]);
    if (!isStopped) timers[name] = setTimeout(run, delayMs);
  }
  function hold(position: Position | null): void {
    held = position;
    isAnswered = true;
    if (!isStopped) report(position);
  }
  function accept(fix: Position, ageMs = 0): void {
    heldAt = Date.now() - ageMs;
    hold(held && confirms(fix, held) ? held : fix);
    schedule('expiry', FIX_GOOD_FOR_MS - ageMs, () => hold(null));
  }
  async function read(): Promise<void> {
    schedule('read', CONFIRM_EVERY_MS, read);
    const fix = await freshPosition();
    if (fix) accept(fix);
    else hold(held);
  }
  async function standIn(): Promise<void> {
    const earlier = await recentPosition(EARLIER_FIX_MS);
    if (earlier && !isAnswered) accept(earlier, EARLIER_FIX_MS);
  }

  const stopFollowing = followInFront({
    ask: 'unless_refused',
    precision: 'precise',
    onPosition: accept,
    onStart(isAllowed) {
      // Timers stop in the background, so a fix can have grown old there unnoticed.
      if (!isAllowed || (held && Date.now() - heldAt > FIX_GOOD_FOR_MS)) hold(null);
      if (!isAllowed) return;
      schedule('slow', SLOW_FIX_MS, standIn);
      void read();
    },
  });
  return () => {
    isStopped = true;
    stopFollowing();
    Object.values(timers).forEach((timer) => clearTimeout(timer));
  };
}

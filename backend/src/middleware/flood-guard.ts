import { MINUTE_MS } from '@nightlife/contract/limits';
import { perServer, type Context } from '../context';
import { tooOften } from '../errors';

export const ACTIONS_PER_MINUTE = 3000;

const windowOf = perServer(() => ({ endsAt: 0, counts: new Map<string, number>() }));

/**
 * Stops one account from swamping this server with writes and socket events. It counts in memory,
 * so that a refusal costs no query. The product's own limits are in the database.
 */
export function guardAgainstFlood(context: Context, userId: string): void {
  const window = windowOf(context);
  const now = context.clock.now().getTime();
  if (now >= window.endsAt || now < window.endsAt - MINUTE_MS) {
    window.endsAt = now + MINUTE_MS;
    window.counts.clear();
  }
  const count = (window.counts.get(userId) ?? 0) + 1;
  window.counts.set(userId, count);
  if (count > ACTIONS_PER_MINUTE) {
    throw tooOften('That is too much at once. Wait a moment.', window.endsAt - now);
  }
}

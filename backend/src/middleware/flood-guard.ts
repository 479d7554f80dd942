import { MINUTE_MS } from '@nightlife/contract/limits';
import { isRead } from '@nightlife/contract/rules/near-form';
import type { FastifyRequest } from 'fastify';
import { perServer, type Context } from '../context';
import { tooOften } from '../errors';
import type { Viewer } from '../services/auth/viewer';

/*
 * Stops one caller from swamping this server. It counts in memory, so that a refusal costs no
 * query. The product's own limits are in the database.
 */

export const ACTIONS_PER_MINUTE = 3000;
const READS_PER_MINUTE = 12_000;
/** A whole club shares one network address, and photos are fetched with no token. */
export const ACCOUNTS_PER_ADDRESS = 25;

type Guard = (context: Context, caller: string, limit: number) => void;

function defineGuard(): Guard {
  const windowOf = perServer(() => ({ endsAt: 0, counts: new Map<string, number>() }));
  return (context, caller, limit) => {
    const window = windowOf(context);
    const now = context.clock.now().getTime();
    if (now >= window.endsAt || now < window.endsAt - MINUTE_MS) {
      window.endsAt = now + MINUTE_MS;
      window.counts.clear();
    }
    const count = (window.counts.get(caller) ?? 0) + 1;
    window.counts.set(caller, count);
    if (count > limit)
      throw tooOften('That is too much at once. Wait a moment.', window.endsAt - now);
  };
}

const [countAction, countRead] = [defineGuard(), defineGuard()];

/** For a write or a socket event. */
export function guardAgainstFlood(context: Context, userId: string): void {
  countAction(context, userId, ACTIONS_PER_MINUTE);
}

/** A request with no account counts as a read by its address, whatever its method. */
export function limitRequest(
  context: Context,
  request: FastifyRequest & { viewer: Viewer | null },
): void {
  const { config } = context;
  const { viewer } = request;
  if (viewer && !isRead(request.method, request.routeOptions.url ?? ''))
    return guardAgainstFlood(context, viewer.id);
  const limit = config.READS_PER_MINUTE ?? (config.isDev ? 0 : READS_PER_MINUTE);
  if (limit === 0) return;
  if (viewer) countRead(context, viewer.id, limit);
  else countRead(context, request.ip, limit * ACCOUNTS_PER_ADDRESS);
}

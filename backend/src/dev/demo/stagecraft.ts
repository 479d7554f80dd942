import { MINUTE_MS } from '@nightlife/contract/limits';
import type { Context } from '../../context';
import { ApiError } from '../../errors';

/** Runs real services as if it were some minutes ago. */
export async function inThePast<Result>(
  context: Context,
  minutesAgo: number,
  work: (past: Context) => Promise<Result>,
): Promise<Result> {
  let shift = minutesAgo * MINUTE_MS;
  const now = (): Date => new Date(context.clock.now().getTime() - shift);
  try {
    return await work({ ...context, clock: { ...context.clock, now } });
  } finally {
    // A cache that was first built during the work has kept this clock.
    shift = 0;
  }
}

/** Whoever tries the demo can ban, block and remove things. The night goes on without them. */
export async function unlessRefused<Result>(work: Promise<Result>): Promise<Result | undefined> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof ApiError) return undefined;
    throw error;
  }
}

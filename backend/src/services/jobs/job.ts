import { perServer, type Context } from '../../context';
import { jobs } from '../../db/schema/operations';
import { newId } from '../ids';
import { afterCommit } from '../transact';

export interface Runnable {
  name: string;
  /** Set for work that recurs. */
  everyMs?: number;
  run(context: Context, payload: unknown): Promise<unknown>;
}

export interface Job<Payload> extends Runnable {
  /** Call it in the transaction whose commit makes the work necessary. */
  enqueue(context: Context, payload: Payload, runAt?: Date): Promise<void>;
}

/** Lets a commit start its jobs at once, with no wait for the next poll. */
export const jobBell = perServer(() => ({ ring: (): void => {} }));

/**
 * Work that survives a crash and is retried, with backoff, until it stops throwing. One server runs
 * it at a time, but it may run again after a crash, so a second run must be harmless.
 */
export function defineJob<Payload>(
  name: string,
  run: (context: Context, payload: Payload) => Promise<unknown>,
): Job<Payload> {
  return {
    name,
    run: (context, payload) => run(context, payload as Payload),
    async enqueue(context, value, runAt) {
      await context.db
        .insert(jobs)
        .values({ id: newId(), name, payload: { value }, runAt: runAt ?? context.clock.now() });
      if (!runAt) afterCommit(context, () => jobBell(context).ring());
    },
  };
}

/** Work that one of the servers does every so often, and whenever the dev clock is set. */
export function defineTask(
  name: string,
  everyMs: number,
  run: (context: Context) => Promise<unknown>,
): Runnable {
  return { name, everyMs, run };
}

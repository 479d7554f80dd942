import { perServer, type Context } from '../../context';
import { jobs } from '../../db/schema/operations';
import { newId } from '../plumbing/ids';
import { afterCommit } from '../plumbing/transact';

export interface Runnable {
  name: string;
  /** Set for work that recurs. */
  everyMs?: number;
  run(context: Context, payload: unknown): Promise<unknown>;
}

export interface Job<Payload> extends Runnable {
  /** Call it in the transaction whose commit makes the work necessary. */
  enqueue(context: Context, payload: Payload, runAt?: Date): Promise<void>;
  /** One statement for up to some thousands of jobs. */
  enqueueMany(context: Context, payloads: Payload[], runAt?: Date): Promise<void>;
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
  async function enqueueMany(context: Context, values: Payload[], runAt?: Date): Promise<void> {
    if (values.length === 0) return;
    const due = runAt ?? context.clock.now();
    await context.db
      .insert(jobs)
      .values(values.map((value) => ({ id: newId(), name, payload: { value }, runAt: due })));
    if (!runAt) afterCommit(context, () => jobBell(context).ring());
  }

  return {
    name,
    run: (context, payload) => run(context, payload as Payload),
    enqueue: (context, value, runAt) => enqueueMany(context, [value], runAt),
    enqueueMany,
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

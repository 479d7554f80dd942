import { HOUR_MS } from '@nightlife/contract/limits';
import { and, eq, inArray, lte, notInArray, sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { jobs } from '../../db/schema/operations';
import { repeat } from '../plumbing/repeat';
import { jobBell, type Runnable } from './job';

const POLL_MS = 1000;
const CONCURRENCY = 8;
const CLAIM_MS = 30_000;
const FIRST_RETRY_MS = 2000;

type JobRow = typeof jobs.$inferSelect;

export class JobRunner {
  private readonly byName: Map<string, Runnable>;
  private readonly running = new Map<string, Promise<void>>();
  private claiming: Promise<unknown> = Promise.resolve();
  private isClaimQueued = false;
  private stopTimers: (() => Promise<void>)[] = [];
  private isStopped = false;

  constructor(
    private readonly context: Context,
    runnables: Runnable[],
  ) {
    this.byName = new Map(runnables.map((runnable) => [runnable.name, runnable]));
  }

  async start(): Promise<void> {
    await this.scheduleTasks((everyMs) => everyMs);
    jobBell(this.context).ring = () => this.claimSoon();
    this.stopTimers = [
      repeat(this.context, POLL_MS, () => this.claimInTurn()),
      repeat(this.context, CLAIM_MS / 3, () => this.extendClaims()),
    ];
  }

  /** Resolves once nothing is due and nothing is running on this server. */
  async drain(): Promise<void> {
    for (;;) {
      const wasIdle = this.running.size === 0;
      await this.claimInTurn();
      if (wasIdle && this.running.size === 0) return;
      await Promise.all(this.running.values());
    }
  }

  async runTasksNow(): Promise<void> {
    // A run that is under way would put off the one that is asked for here.
    await Promise.all(this.running.values());
    await this.scheduleTasks(() => 0);
    await this.drain();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await Promise.all(this.stopTimers.map((stop) => stop()));
    await this.claiming;
    await Promise.all(this.running.values());
  }

  private async scheduleTasks(delayOf: (everyMs: number) => number): Promise<void> {
    const { db, clock } = this.context;
    for (const { name, everyMs } of this.byName.values()) {
      if (!everyMs) continue;
      await db
        .insert(jobs)
        .values({ id: name, name, payload: {}, runAt: fromNow(clock, delayOf(everyMs)) })
        .onConflictDoUpdate({
          target: jobs.id,
          set: { runAt: sql`least(${jobs.runAt}, excluded.run_at)` },
        });
    }
  }

  private claimSoon(): void {
    if (this.isClaimQueued) return;
    this.isClaimQueued = true;
    this.claimInTurn().catch((err) => this.context.log.warn({ err }, 'could not claim jobs'));
  }

  private claimInTurn(): Promise<void> {
    const turn = this.claiming.then(() => this.claim());
    this.claiming = turn.catch(() => {});
    return turn;
  }

  private async claim(): Promise<void> {
    this.isClaimQueued = false;
    const room = CONCURRENCY - this.running.size;
    if (this.isStopped || room === 0) return;
    const { db, clock } = this.context;
    const due = db
      .select({ id: jobs.id })
      .from(jobs)
      .where(
        and(
          lte(jobs.runAt, clock.now()),
          inArray(jobs.name, [...this.byName.keys()]),
          notInArray(jobs.id, [...this.running.keys()]),
        ),
      )
      .orderBy(jobs.runAt)
      .limit(room)
      .for('update', { skipLocked: true });
    const claimed = await db
      .update(jobs)
      .set({ runAt: fromNow(clock, CLAIM_MS), attempts: sql`${jobs.attempts} + 1` })
      .where(sql`${jobs.id} = any(array(${due}))`)
      .returning();

    for (const row of claimed) {
      const run = this.run(row)
        .catch((err) => this.context.log.warn({ err, job: row.name }, 'could not record a job'))
        .finally(() => {
          this.running.delete(row.id);
          this.claimSoon();
        });
      this.running.set(row.id, run);
    }
  }

  private async extendClaims(): Promise<void> {
    if (this.running.size === 0) return;
    await this.context.db
      .update(jobs)
      .set({ runAt: fromNow(this.context.clock, CLAIM_MS) })
      .where(inArray(jobs.id, [...this.running.keys()]));
  }

  private async run({ id, name, payload, attempts }: JobRow): Promise<void> {
    const { db, clock, log } = this.context;
    const runnable = this.byName.get(name);
    const runAgain = (delayMs: number, attempts: number): Promise<unknown> =>
      db
        .update(jobs)
        .set({ runAt: fromNow(clock, delayMs), attempts })
        .where(eq(jobs.id, id));

    try {
      await runnable?.run(this.context, payload.value);
    } catch (err) {
      log.warn({ err, job: name, attempts }, 'a job failed and will be retried');
      const backoffMs = FIRST_RETRY_MS * 2 ** (attempts - 1);
      await runAgain(Math.min(backoffMs, runnable?.everyMs ?? HOUR_MS), attempts);
      return;
    }
    if (runnable?.everyMs) await runAgain(runnable.everyMs, 0);
    else await db.delete(jobs).where(eq(jobs.id, id));
  }
}

import type { Context } from '../../context';

/** Runs jobs one after another. A failed job is logged, and the next still runs. */
export class Lane {
  done: Promise<void> = Promise.resolve();
  private isStopped = false;

  constructor(private readonly context: Context) {}

  add(job: () => Promise<unknown>): Promise<void> {
    this.done = this.done
      .then(async () => {
        if (!this.isStopped) await job();
      })
      .catch((err: unknown) => this.context.log.warn({ err }, 'part of the demo night failed'));
    return this.done;
  }

  /** Finishes the job in hand and drops the rest. */
  stop(): Promise<void> {
    this.isStopped = true;
    return this.done;
  }
}

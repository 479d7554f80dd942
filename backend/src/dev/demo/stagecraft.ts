import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE_MS } from '@nightlife/contract/limits';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { jobs } from '../../db/schema/operations';
import { ApiError } from '../../errors';
import type { Viewer } from '../../services/auth/viewer';
import { updateMembership } from '../../services/chat/chat-settings';
import { notifyAboutMessage } from '../../services/notifications/message-notifications';

/** A server that is stopping runs no more jobs. */
const LONGEST_JOB_WAIT_MS = 10_000;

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

/** It is a job that decides whom a message alerts, so the chat stays muted until that has run. */
async function waitForAlertJobs({ db }: Context): Promise<void> {
  const deadline = AbortSignal.timeout(LONGEST_JOB_WAIT_MS);
  while (!deadline.aborted && (await db.$count(jobs, eq(jobs.name, notifyAboutMessage.name))) > 0) {
    await pause(50);
  }
}

/** Writes a chat's history without alerts, which would all greet the first person to sign in. */
export async function withoutAlerts(
  context: Context,
  members: Viewer[],
  conversationId: string,
  write: () => Promise<void>,
): Promise<void> {
  const setMuted = async (muted: boolean): Promise<void> => {
    for (const member of members)
      await unlessRefused(updateMembership(context, member, conversationId, { muted }));
  };
  await setMuted(true);
  await write()
    .then(() => waitForAlertJobs(context))
    .finally(() => setMuted(false));
}

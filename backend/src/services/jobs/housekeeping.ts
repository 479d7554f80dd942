import { MINUTE_MS } from '@nightlife/contract/limits';
import { lt } from 'drizzle-orm';
import { sessions, signInCodes } from '../../db/schema/auth';
import { rateCounters } from '../../db/schema/operations';
import { defineTask } from './job';

export const removeExpiredRows = defineTask('expired-rows', 10 * MINUTE_MS, async (context) => {
  const now = context.clock.now();
  await context.db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await context.db.delete(sessions).where(lt(sessions.expiresAt, now));
  await context.db.delete(rateCounters).where(lt(rateCounters.resetsAt, now));
});

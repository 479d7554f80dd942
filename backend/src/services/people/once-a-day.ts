import { DAY_MS } from '@nightlife/contract/limits';
import type { Context } from '../../context';
import { ApiError } from '../../errors';
import { consumeRate, type RateLimit } from '../plumbing/rate-limit';

/** Withdrawing a request or an invitation and sending it again must not be a way to pester someone. */
export async function isFirstToday(tx: Context, subject: string): Promise<boolean> {
  const once: RateLimit = { name: 'friend-alert', limit: 1, windowMs: DAY_MS, message: '' };
  try {
    await consumeRate(tx, once, subject);
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

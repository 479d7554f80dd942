import { HOUR_MS } from '@nightlife/contract/limits';
import type { Context } from '../../context';
import { ApiError } from '../../errors';
import type { Actor } from '../visibility/actor';
import { consumeRate, refundRate, type RateLimit } from '../plumbing/rate-limit';
import { storePhoto } from './photos';

const UPLOADS: RateLimit = {
  name: 'uploads',
  limit: 300,
  windowMs: HOUR_MS,
  message: 'You have uploaded a lot of photos. Try again later.',
};

/** The limit is checked before the file is read. */
export async function uploadPhoto(
  context: Context,
  viewer: Actor,
  readFile: () => Promise<Buffer>,
): Promise<{ key: string }> {
  await consumeRate(context, UPLOADS, viewer.id);
  try {
    return { key: await storePhoto(context, viewer.id, await readFile()) };
  } catch (error) {
    // The app retries throughout an outage, and must not find its hour used up afterwards.
    const isOurFault = error instanceof ApiError && error.status === 503;
    if (isOurFault) await refundRate(context, UPLOADS, viewer.id);
    throw error;
  }
}

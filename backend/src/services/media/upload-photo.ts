import { HOUR_MS } from '@nightlife/contract/limits';
import type { Context } from '../../context';
import type { Actor } from '../people/actor';
import { consumeRate, type RateLimit } from '../rate-limit';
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
  return { key: await storePhoto(context, viewer.id, await readFile()) };
}

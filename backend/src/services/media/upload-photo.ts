import { HOUR_MS } from '@nightlife/contract/limits';
import type { Context } from '../../context';
import { ApiError } from '../../errors';
import type { Actor } from '../visibility/actor';
import { consumeRate, refundRate, type RateLimit } from '../plumbing/rate-limit';
import { withIncomingFile } from './incoming-files';
import { storePhoto } from './photos';
import { withUploadSlot } from './upload-slots';

const UPLOADS: RateLimit = {
  name: 'uploads',
  limit: 300,
  windowMs: HOUR_MS,
  message: 'You have uploaded a lot of photos. Try again later.',
};

export interface Upload {
  /** The most that it can turn out to hold. */
  bytes: number;
  saveAs(path: string): Promise<void>;
}

/** The limits are checked before any of the file is read. */
export function uploadPhoto(
  context: Context,
  viewer: Actor,
  upload: Upload,
): Promise<{ key: string }> {
  return withUploadSlot(context, { userId: viewer.id, bytes: upload.bytes }, async () => {
    await consumeRate(context, UPLOADS, viewer.id);
    try {
      return await withIncomingFile(context, async (path) => {
        await upload.saveAs(path);
        return { key: await storePhoto(context, viewer.id, path) };
      });
    } catch (error) {
      // The app retries throughout an outage, and must not find its hour used up afterwards.
      const isOurFault = !(error instanceof ApiError) || error.status === 503;
      if (isOurFault) await refundRate(context, UPLOADS, viewer.id);
      throw error;
    }
  });
}

import { perServer, type Context } from '../../context';
import { tooOften, unavailable } from '../../errors';

interface Load {
  count: number;
  bytes: number;
}

const PER_ACCOUNT: Load = { count: 32, bytes: 64_000_000 };
const PER_SERVER: Load = { count: 400, bytes: 1_000_000_000 };
const RETRY_MS = 3000;

const uploadsOf = perServer(() => new Set<{ userId: string; bytes: number }>());

function exceeds(uploads: { bytes: number }[], limit: Load): boolean {
  const bytes = uploads.reduce((sum, upload) => sum + upload.bytes, 0);
  return uploads.length > limit.count || bytes > limit.bytes;
}

/** Counts an upload among those that this server has in hand, for as long as `work` runs. */
export async function withUploadSlot<Result>(
  context: Context,
  upload: { userId: string; bytes: number },
  work: () => Promise<Result>,
): Promise<Result> {
  const uploads = uploadsOf(context);
  const all = [...uploads, upload];
  if (
    exceeds(
      all.filter(({ userId }) => userId === upload.userId),
      PER_ACCOUNT,
    )
  ) {
    throw tooOften(
      'Your other photos are still uploading. Try again in a moment.',
      RETRY_MS,
      'busy',
    );
  }
  if (exceeds(all, PER_SERVER)) {
    throw unavailable('A lot of photos are coming in. Try again in a moment.', 'busy');
  }
  uploads.add(upload);
  return work().finally(() => uploads.delete(upload));
}

import { statfs } from 'node:fs/promises';
import { syncToDisk } from '../../adapters/storage/file-storage';
import { perServer, type Context } from '../../context';
import { unavailable } from '../../errors';
import { withIncomingFile } from './incoming-files';

/** The largest upload and one segment of the embedded database's log. */
const MIN_FREE_BYTES = 40_000_000;
const SAMPLE = Buffer.alloc(8192, 'sample');

async function tryDisk(context: Context): Promise<void> {
  // A quota or a read-only mount shows only in a write.
  await withIncomingFile(context, (path) => syncToDisk(path, SAMPLE));
  const { bavail, bsize } = await statfs(context.config.DATA_DIR);
  if (bavail * bsize < MIN_FREE_BYTES) throw new Error(`Only ${bavail * bsize} bytes are free.`);
}

const stateOf = perServer((): { trial?: Promise<void> } => ({}));

/** Callers who ask together share one trial, so a flood of them is no flood of writes. */
export function requireRoomOnDisk(context: Context): Promise<void> {
  const state = stateOf(context);
  return (state.trial ??= tryDisk(context)
    .catch((err: unknown) => {
      context.log.error({ err }, 'the disk of DATA_DIR is full, or cannot be written');
      throw unavailable("The server's disk is full.", 'disk_full');
    })
    .finally(() => delete state.trial));
}

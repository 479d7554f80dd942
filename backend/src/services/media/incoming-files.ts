import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '@nightlife/contract/limits';
import type { Context } from '../../context';
import { newId } from '../plumbing/ids';

/** Uploads wait here for their turn, so that neither a rush nor a stalled sender takes memory. */
async function incomingFolder({ config }: Context): Promise<string> {
  const folder = join(config.DATA_DIR, 'incoming');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** Lends `work` the path of a file that does not exist yet, and removes the file afterwards. */
export async function withIncomingFile<Result>(
  context: Context,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = join(await incomingFolder(context), newId());
  return work(path).finally(() => rm(path, { force: true }));
}

/** Removes what a crash left. Newer files may belong to another server that shares the folder. */
export async function clearIncomingFiles(context: Context): Promise<void> {
  const folder = await incomingFolder(context);
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const file = await stat(path).catch(() => null);
    if (file && file.mtimeMs < Date.now() - HOUR_MS) await rm(path, { force: true });
  }
}

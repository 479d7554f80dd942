import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { errorCode } from '../../errors';
import { checkedName, type Storage } from './storage';

const DRAFT_PREFIX = '.';

export async function syncToDisk(path: string, bytes?: Uint8Array): Promise<void> {
  const file = await open(path, bytes ? 'w' : 'r', 0o600);
  try {
    if (bytes) await file.writeFile(bytes);
    await file.sync();
  } finally {
    await file.close();
  }
}

/** The file appears whole or not at all, and is on the disk once this resolves. */
export async function writeDurably(path: string, bytes: Uint8Array): Promise<void> {
  const folder = dirname(path);
  await mkdir(folder, { recursive: true });
  const draft = join(folder, DRAFT_PREFIX + randomUUID());
  try {
    await syncToDisk(draft, bytes);
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  // Windows cannot open a folder to sync it.
  if (process.platform !== 'win32') await syncToDisk(folder);
}

export function readIfPresent(path: string): Promise<Buffer | null> {
  return readFile(path).catch((error: unknown) => {
    if (errorCode(error) === 'ENOENT') return null;
    throw error;
  });
}

export function createFileStorage(root: string): Storage {
  const pathOf = (name: string): string => join(root, checkedName(name).slice(0, 2), name);
  return {
    put: (name, bytes) => writeDurably(pathOf(name), bytes),
    get: (name) => readIfPresent(pathOf(name)),
    remove: (name) => rm(pathOf(name), { force: true }),
    async *list() {
      await mkdir(root, { recursive: true });
      for (const shard of await readdir(root, { withFileTypes: true })) {
        if (!shard.isDirectory()) continue;
        const names = await readdir(join(root, shard.name));
        yield* names.filter((name) => !name.startsWith(DRAFT_PREFIX));
      }
    },
  };
}

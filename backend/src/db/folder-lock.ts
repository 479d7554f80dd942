import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, realpath, rm } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import type { Config } from '../config';
import { errorCode, OperatorError } from '../errors';

const MAX_SOCKET_PATH_BYTES = 100;

export async function folderSocketPath(folder: string): Promise<string> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const inFolder = join(await realpath(folder), 'server.sock');
  const name = `nightlife-${createHash('sha256').update(inFolder).digest('hex').slice(0, 16)}`;
  if (process.platform === 'win32') return `\\\\.\\pipe\\${name}`;
  return Buffer.byteLength(inFolder) <= MAX_SOCKET_PATH_BYTES ? inFolder : join(tmpdir(), name);
}

export async function isFolderInUse(folder: string): Promise<boolean> {
  const probe = connect(await folderSocketPath(folder));
  try {
    await once(probe, 'connect');
    return true;
  } catch (error) {
    if (['ENOENT', 'ECONNREFUSED'].includes(errorCode(error) ?? '')) return false;
    throw error;
  } finally {
    probe.destroy();
  }
}

export interface FolderLock {
  /** The lock's socket doubles as the way in for admin commands. */
  answerWith(listener: RequestListener): void;
  release(): Promise<void>;
}

async function listenOn(path: string): Promise<FolderLock> {
  let answer: RequestListener = (_request, response) => void response.writeHead(503).end();
  const server = createServer((request, response) => answer(request, response)).listen(path);
  await once(server, 'listening');
  if (process.platform !== 'win32') await chmod(path, 0o600);
  return {
    answerWith: (listener) => void (answer = listener),
    async release() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/**
 * Holds the data folder by listening on a socket in it. The system stops answering the moment
 * that the holder dies, so a crash leaves nothing to wait out. A server that keeps neither its
 * database nor its secret there can share the folder, and gets null.
 */
export async function lockDataFolder(config: Config): Promise<FolderLock | null> {
  if (config.DATABASE_URL && config.JWT_SECRET) return null;
  const folder = config.DATA_DIR;
  const path = await folderSocketPath(folder);
  // Two processes that start together must not both replace a dead socket.
  const endTurn = await lock(folder, {
    lockfilePath: join(folder, 'starting.lock'),
    stale: 2000,
    retries: { retries: 50, factor: 1, minTimeout: 100 },
  });
  try {
    if (await isFolderInUse(folder)) {
      throw new OperatorError(
        `Another process is already using ${folder}. Stop it, or set DATA_DIR to another folder.`,
      );
    }
    await rm(path, { force: true });
    return await listenOn(path);
  } finally {
    await endTurn();
  }
}

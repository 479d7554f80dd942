import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, realpath, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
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

/**
 * Holds a data folder by listening on a socket in it, until the returned server closes. The system
 * stops answering the moment that the holder dies, so a crash leaves nothing to wait out.
 */
export async function lockFolder(folder: string): Promise<Server> {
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
    const server = createServer().listen(path);
    await once(server, 'listening');
    return server;
  } finally {
    await endTurn();
  }
}

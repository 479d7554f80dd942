import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { migrate } from '../setup/template';
import { findProgram, freePort, Program } from './program';

/** Debian keeps the server's programs off PATH. */
const DEBIAN_ROOT = '/usr/lib/postgresql';

function findPostgresProgram(name: string) {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).reverse() : [];
  return findProgram(
    name,
    versions.map((version) => join(DEBIAN_ROOT, version, 'bin')),
  );
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** Returns the new database's URL. */
export async function createDatabase(
  serverUrl: string,
  template = 'template',
  name = `test_${randomBytes(8).toString('hex')}`,
) {
  const client = new pg.Client(`${serverUrl}/postgres`);
  await client.connect();
  await client.query(`create database ${name} template ${template}`).finally(() => client.end());
  return `${serverUrl}/${name}`;
}

/** Starts on a new cluster, or on a copy of the folder of a stopped one. */
export async function startPostgres({
  savedFolder = '',
  fsync = 'off',
  tls = undefined as { cert: string; key: string } | undefined,
} = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'nightlife-postgres-'));
  if (savedFolder) await cp(savedFolder, folder, { recursive: true });
  const user = unprivilegedUser();
  if (user) execFileSync('chown', ['-R', `${user.uid}:${user.gid}`, folder]);
  const options = { ...user, cwd: folder };
  if (!savedFolder) {
    execFileSync(
      findPostgresProgram('initdb'),
      [
        '-D',
        folder,
        '-U',
        'postgres',
        '-A',
        'trust',
        '-E',
        'UTF8',
        '--locale=C.UTF-8',
        '--no-sync',
      ],
      options,
    );
  }

  const port = await freePort();
  const settings = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    // Only a power cut needs it, and no test pulls the plug.
    `fsync=${fsync}`,
  ];
  if (tls) {
    // PostgreSQL looks for these names, and insists on owning the key.
    await cp(tls.cert, join(folder, 'server.crt'));
    await cp(tls.key, join(folder, 'server.key'));
    if (user) execFileSync('chown', ['-R', `${user.uid}:${user.gid}`, folder]);
    settings.push('ssl=on');
  }
  const program = await new Program(
    [findPostgresProgram('postgres'), '-D', folder, ...settings.flatMap((line) => ['-c', line])],
    (output) => output.includes('ready to accept connections'),
    options,
  ).start();

  const url = `postgres://postgres@127.0.0.1:${port}`;
  if (!savedFolder)
    await migrate({ DATABASE_URL: await createDatabase(url, 'template0', 'template') });
  return {
    url,
    folder,
    program,
    async remove() {
      await program.stop('SIGQUIT');
      await rm(folder, { recursive: true, force: true });
    },
  };
}

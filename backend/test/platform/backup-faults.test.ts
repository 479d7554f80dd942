import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { acceptAdminCommands } from '../../src/cli/admin/remote';
import { readEntries } from '../../src/services/backup/read-archive';
import { writeBackup } from '../../src/services/backup/write-backup';
import { freshEnvironment } from '../support/environment';
import { addVenue, post, upload } from '../support/posting';
import { useServer } from '../support/server';
import { runCli } from '../support/server-process';

const server = useServer();
const folder = await mkdtemp(join(tmpdir(), 'nightlife-backup-'));
const backup = join(folder, 'backup.tar');
let photoKey: string;

beforeAll(async () => {
  if (server.running.lock) acceptAdminCommands(server.context, server.running.lock);
  const person = await server.signUp();
  const raw = { width: 800, height: 800, channels: 3 } as const;
  photoKey = await upload(
    person,
    await sharp(randomBytes(800 * 800 * 3), { raw })
      .jpeg()
      .toBuffer(),
  );
  await post(person, await addVenue(person), { photoKey });
  await writeBackup(server.context, backup, () => {});
});
afterAll(() => rm(folder, { recursive: true }));

/** A copy of an archive, with zeros that start `offset` bytes after an entry's name. */
async function zeroed(file: string, entry: string, offset: number, length: number) {
  const bytes = await readFile(file);
  const start = bytes.lastIndexOf(entry) + offset;
  const copy = join(folder, 'damaged.tar');
  await writeFile(copy, bytes.fill(0, start, start + length));
  return copy;
}

async function damagedIn(file: string) {
  const names: string[] = [];
  for await (const { name, isDamaged } of readEntries(file)) if (isDamaged) names.push(name);
  return names;
}

it('names a photo with 64 kB zeroed, and restores the rest only when told to', async () => {
  const name = `${photoKey}.full.jpg`;
  const file = await zeroed(backup, `photos/${name}`, 4096, 65_536);
  const empty = await freshEnvironment();
  onTestFinished(() => rm(empty.DATA_DIR, { recursive: true }));

  expect(await runCli('admin', empty, 'restore', file)).toEqual({
    code: 1,
    output: expect.stringContaining(`photo files in the backup are damaged (${name})`),
  });
  expect(await runCli('admin', empty, 'restore', file, '--skip-damaged-photos')).toEqual({
    code: 0,
    output: expect.stringContaining(`damaged or not in the backup (${name})`),
  });
});

it('finds damage to any other entry, and says where', async () => {
  expect(await damagedIn(backup)).toEqual([]);
  await expect(damagedIn(await zeroed(backup, 'tables/users/', 600, 8))).rejects.toThrow(
    /damaged or cut off after tables\//,
  );
});

it('finds a ruined photo in a backup that has no checksums', async () => {
  const old = join(import.meta.dirname, '../stored-data/releases/1.1.0/backup.tar');
  expect(await damagedIn(old)).toEqual([]);
  expect(await damagedIn(await zeroed(old, 'photos/', 512, 100))).toHaveLength(1);
});

it('does not count a photo that is deleted during the backup as missing', async () => {
  const person = await server.signUp();
  const { id } = await post(person, await addVenue(person));
  const { storage } = server.context;
  async function* list() {
    await person.call('DELETE /posts/:id', { params: { id } });
    await server.finishJobs();
    yield* storage.list();
  }
  const file = join(folder, 'busy.tar');
  await writeBackup({ ...server.context, storage: { ...storage, list } }, file, () => {});
  expect(existsSync(file)).toBe(true);
});

it('names missing photo files, and keeps the rest under a name that says so', async () => {
  for (const size of ['full', 'feed'])
    await server.context.storage.remove(`${photoKey}.${size}.jpg`);
  const file = join(folder, 'lacking.tar');
  const { code, output } = await runCli('admin', server.environment, 'backup', file);
  expect([code, output]).toEqual([1, expect.stringMatching(/2 of \d+ photo files are missing/)]);
  expect(output).toContain(`${photoKey}.full.jpg`);
  expect(existsSync(file)).toBe(false);
  expect(await damagedIn(`${file}.incomplete`)).toEqual([]);
});

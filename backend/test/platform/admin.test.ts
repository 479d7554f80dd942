import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createFileStorage } from '../../src/adapters/storage/file-storage';
import { acceptAdminCommands } from '../../src/cli/admin/remote';
import { restore } from '../../src/cli/admin/commands';
import { loadConfig } from '../../src/config';
import { writeBackup } from '../../src/services/backup/write-backup';
import { createScene } from '../support/scene';
import { contentsOf } from '../support/contents';
import { freshEnvironment } from '../support/environment';
import { TestServer, useServer } from '../support/server';
import { runCli } from '../support/server-process';

const server = useServer();
const scene = createScene(server);
const folder = await mkdtemp(join(tmpdir(), 'nightlife-admin-'));
const backup = join(folder, 'backup.tar');
const admin = (...args: string[]) => runCli('admin', server.environment, ...args);
let contents: object;

beforeAll(async () => {
  if (server.running.lock) acceptAdminCommands(server.context, server.running.lock);
  for (const make of [scene.report, scene.message, scene.guest, scene.qrCode]) await make();
  await server.finishJobs();
  contents = await contentsOf(server.context);
  expect(await admin('backup', backup)).toMatchObject({ code: 0 });
});
afterAll(() => rm(folder, { recursive: true }));

it('imports venues while the server runs', async () => {
  await writeFile(join(folder, 'venues.csv'), 'Lokal,lat,lng\nKeller Süd,47.37,8.54\n');
  const environment = { ...server.environment, INIT_CWD: folder };
  const { code, output } = await runCli(
    'admin',
    environment,
    'import-venues',
    'venues.csv',
    '--column',
    'name=Lokal',
  );
  expect([code, output]).toEqual([0, expect.stringMatching(/Added 1.*name=Lokal/s)]);
  const { items } = await (await scene.owner()).call('GET /venues', { query: { q: 'Keller' } });
  expect(items).toMatchObject([{ name: 'Keller Süd' }]);
});

it('names the cause when it cannot do a job, and keeps an existing backup', async () => {
  const digest = async () =>
    createHash('sha256')
      .update(await readFile(backup))
      .digest('hex');
  const before = await digest();
  expect(
    await Promise.all([admin('backup', backup), admin('import-venues', join(folder, 'no.csv'))]),
  ).toEqual([
    { code: 1, output: `${backup} exists already. Choose a new name.\n` },
    { code: 1, output: `There is no such file or folder: ${join(folder, 'no.csv')}\n` },
  ]);
  expect(await digest()).toBe(before);
});

it('writes no backup that lacks the database or the photos', async () => {
  const file = join(folder, 'hollow.tar');
  const elsewhere = { APP_MODE: 'dev', DATA_DIR: join(folder, 'mistyped') };
  expect(await runCli('admin', elsewhere, 'backup', file)).toEqual({
    code: 1,
    output: expect.stringContaining('There is no database'),
  });
  const storage = createFileStorage(elsewhere.DATA_DIR);
  await expect(writeBackup({ ...server.context, storage }, file, () => {})).rejects.toThrow(
    'photos',
  );
  expect(existsSync(file)).toBe(false);
});

it('restores a whole backup into an empty installation, and nothing else', async () => {
  const copy = new TestServer();
  copy.environment = { ...(await freshEnvironment()), JWT_SECRET: server.environment.JWT_SECRET };
  onTestFinished(() => copy.stop());
  const restoreFrom = (file: string) => restore(loadConfig(copy.environment), file, () => {});

  const bytes = await readFile(backup);
  const cutShort = join(folder, 'cut-short.tar');
  await writeFile(cutShort, bytes.subarray(0, bytes.indexOf('totals.json')));
  await expect(restoreFrom(cutShort)).rejects.toThrow('not a complete backup');
  await expect(restoreFrom(import.meta.filename)).rejects.toThrow('not a complete backup');

  const { code, output } = await runCli('admin', copy.environment, 'restore', backup);
  expect([code, output]).toEqual([0, expect.stringMatching(/Restored \d+ rows and 3 photo files/)]);
  await expect(restoreFrom(backup)).rejects.toThrow('never overwrites');

  await copy.start();
  expect(await contentsOf(copy.context)).toEqual(contents);
  const owner = (await scene.owner()).via(copy);
  expect((await owner.call('GET /orders')).items).toMatchObject([{ qrCode: await scene.qrCode() }]);
  expect((await owner.delete(`/posts/${(await scene.post()).id}`)).status).toBe(204);
});

import { open, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { rateCounters } from '../../src/db/schema/operations';
import { keyedHash } from '../../src/services/plumbing/ids';
import { eventually } from '../support/live-client';
import { sendFile, solidImage } from '../support/posting';
import { useServer } from '../support/server';
import { Traffic } from '../support/traffic';

const server = useServer({ LOG_LEVEL: 'silent' });

/** Each write gets its first bytes out and then fails, as on a disk that has just filled up. */
async function fillDisk() {
  const sample = await open(import.meta.filename);
  await sample.close();
  return vi.spyOn(Object.getPrototypeOf(sample), 'writeFile').mockImplementation(async function (
    this: any,
    bytes: any,
  ) {
    await this.write(bytes, 0, 10);
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
}

it('loses nothing, and keeps no half-written photo, when the disk fills up', async () => {
  const traffic = await Traffic.start([server]);
  const person = await server.signUp();
  const failingWrite = await fillDisk();
  const refusal = await sendFile(person, await solidImage(20, 20).jpeg().toBuffer());
  expect([refusal.status, refusal.headers.has('retry-after')]).toEqual([503, true]);
  expect(await server.nobody.get('/health')).toMatchObject({
    status: 503,
    body: { code: 'disk_full' },
  });
  const uploads = eq(rateCounters.key, keyedHash(server.context, 'uploads', person.id));
  expect(await server.context.db.select().from(rateCounters).where(uploads)).toMatchObject([
    { count: 0 },
  ]);
  await eventually(() => expect(failingWrite.mock.calls.length).toBeGreaterThan(12));
  failingWrite.mockRestore();
  expect((await server.nobody.get('/health')).status).toBe(200);
  await traffic.expectNothingLost();

  const folder = join(server.context.config.DATA_DIR, 'photos');
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  expect(entries.filter(({ name }) => name.startsWith('.'))).toEqual([]);
  for await (const name of server.context.storage.list()) {
    expect((await server.context.storage.get(name))!.length).toBeGreaterThan(10);
  }
});

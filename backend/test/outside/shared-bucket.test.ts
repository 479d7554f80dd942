import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { expect, it } from 'vitest';
import { writeBackup } from '../../src/services/backup/write-backup';
import { batchesOf } from '../../src/services/plumbing/batches';
import { addVenue, post } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

it("backs up every photo from a bucket that also holds 2,000 of another program's keys", async () => {
  const {
    S3_URL,
    S3_ACCESS_KEY_ID = '',
    S3_SECRET_ACCESS_KEY = '',
    DATA_DIR,
  } = server.context.config;
  const client = new AwsClient({
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
    service: 's3',
    region: 'us-east-1',
  });
  // They sort first, so that whole pages of the listing hold no name of ours.
  const others = ['notes.txt', ...Array.from({ length: 2000 }, (_, index) => `!log ${index}`)];
  for (const batch of batchesOf(others, 50)) {
    await Promise.all(
      batch.map(async (name) => {
        const reply = await client.fetch(`${S3_URL}/${name}`, { method: 'PUT', body: 'x' });
        expect([reply.status, await reply.text()]).toEqual([200, '']);
      }),
    );
  }
  const person = await server.signUp();
  const venue = await addVenue(person);
  for (let count = 0; count < 4; count++) await post(person, venue);

  const totals = await writeBackup(server.context, join(DATA_DIR, 'backup.tar'), () => {});
  expect(totals.photos).toBe(12);
}, 180_000);

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, expect, it } from 'vitest';
import { createS3Storage } from '../../src/adapters/storage/s3-storage';
import { loadConfig } from '../../src/config';

let faults: ('reset' | 'cut short')[] = [];
const bucket = createServer((request, response) => {
  const fault = faults.shift();
  if (fault === 'reset') request.socket.resetAndDestroy();
  else if (fault)
    response.writeHead(200, { 'content-length': 5 }).write('ph', () => response.destroy());
  else response.end('photo');
});
await once(bucket.listen(0, '127.0.0.1'), 'listening');
afterAll(() => bucket.close().closeAllConnections());

const S3_URL = `http://127.0.0.1:${(bucket.address() as AddressInfo).port}/bucket`;
const settings = { APP_MODE: 'dev', S3_URL, S3_ACCESS_KEY_ID: 'a', S3_SECRET_ACCESS_KEY: 'b' };
const storage = createS3Storage(S3_URL, loadConfig(settings));

it('tries again when a connection breaks, before or during the reply', async () => {
  faults = ['reset', 'cut short'];
  expect(String(await storage.get('name.jpg'))).toBe('photo');
  faults = ['reset'];
  await storage.put('name.jpg', Buffer.from('photo'));
  expect(faults).toEqual([]);
});

it('gives up on a store that keeps breaking them', async () => {
  faults = ['reset', 'reset', 'reset'];
  await expect(storage.get('name.jpg')).rejects.toThrow();
});

it('does not take an unreadable listing for an empty one', async () => {
  await expect(storage.list()[Symbol.asyncIterator]().next()).rejects.toThrow();
});

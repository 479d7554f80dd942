import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { MINUTE_MS } from '@nightlife/contract/limits';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { MAX_BODY_BYTES } from '../../src/middleware/body';
import { ACCOUNTS_PER_ADDRESS, ACTIONS_PER_MINUTE } from '../../src/middleware/flood-guard';
import type { Response } from '../support/client';
import { LiveClient } from '../support/live-client';
import { useServer } from '../support/server';

const WEB_DIR = mkdtempSync(join(tmpdir(), 'nightlife-web-'));
const SCRIPT = `/_expo/index-${'0f'.repeat(16)}.js`;
mkdirSync(join(WEB_DIR, '_expo'));
writeFileSync(join(WEB_DIR, 'index.html'), '<title>app</title>');
writeFileSync(join(WEB_DIR, SCRIPT), 'start()');
writeFileSync(join(WEB_DIR, `${SCRIPT}.br`), brotliCompressSync('start()'));
afterAll(() => rmSync(WEB_DIR, { recursive: true }));

const METRICS_TOKEN = 'metrics-token-of-thirty-two-chars';
const server = useServer({ WEB_DIR, METRICS_TOKEN });

describe('the web app', () => {
  it.each(['/', '/posts/123', '/users/ana.b?tab=1'])(
    'is served at %s, never stale',
    async (path) => {
      const response = await fetch(server.url + path);
      expect([response.status, await response.text()]).toEqual([200, '<title>app</title>']);
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
    },
  );

  it('has scripts that are compressed and cached for good', async () => {
    const response = await fetch(server.url + SCRIPT, { headers: { 'accept-encoding': 'br' } });
    expect(await response.text()).toBe('start()');
    expect(response.headers.get('content-encoding')).toBe('br');
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  it('does not stand in for a missing script or API route', async () => {
    const script = await fetch(server.url + SCRIPT.replace('0f', 'aa'));
    expect([script.status, script.headers.get('cache-control')]).toEqual([404, 'no-cache']);
    for (const method of ['GET', 'POST']) {
      const { status, body } = await server.nobody.request(method, '/nothing');
      expect([status, body.code]).toEqual([404, 'not_found']);
    }
  });
});

describe('limits', () => {
  it.each([
    ['an oversized body', JSON.stringify({ email: 'x'.repeat(MAX_BODY_BYTES) }), 413, 'too large'],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 422, 'nested too deeply'],
    ['broken JSON', '{"email":', 422, 'not valid JSON'],
    ['text that is not UTF-8', Buffer.from('{"email":"\xe9"}', 'latin1'), 422, 'not valid JSON'],
  ])('refuse %s', async (_name, body, status, message) => {
    const response = await server.nobody.post('/auth/email', body);
    expect([response.status, response.body.message]).toEqual([
      status,
      expect.stringContaining(message),
    ]);
  });

  it('close a socket that sends an oversized message', async () => {
    const live = await (await server.signUp()).connect();
    live.socket.emit('feed.watch', 'x'.repeat(40_000));
    expect(await live.closed).toMatch(/^transport/);
  });

  it('stop one account from flooding the server, and nobody else', async () => {
    const [flooder, other] = [await server.signUp(), await server.signUp()];
    const live = await flooder.connect();
    await server.advance(MINUTE_MS);
    const acks = await Promise.all(
      Array.from({ length: ACTIONS_PER_MINUTE + 1 }, () => live.send('anything')),
    );
    expect(acks.filter((ack) => !ack.ok && ack.code === 'too_often')).toHaveLength(1);
    expect((await flooder.put('/me/notifications', {})).status).toBe(429);
    expect((await other.put('/me/notifications', {})).status).toBe(200);
    await server.advance(MINUTE_MS);
    expect((await flooder.put('/me/notifications', {})).status).toBe(200);
  });

  it('count reads by account, and by address only for those with none', async () => {
    const [reader, neighbour] = [await server.signUp(), await server.signUp()];
    const { config } = server.context;
    config.READS_PER_MINUTE = 2;
    onTestFinished(() => void delete config.READS_PER_MINUTE);
    const refusals = async (count: number, read: () => Promise<Response>) =>
      (await Promise.all(Array.from({ length: count }, read))).filter(
        ({ status }) => status === 429,
      );
    const fromAfar = (address: string) => () =>
      server.nobody.request('GET', '/config', undefined, { 'x-forwarded-for': address });

    const refused = await refusals(3, () => reader.get('/me'));
    expect(refused.map(({ headers }) => headers.has('retry-after'))).toEqual([true]);
    expect(await refusals(2, () => neighbour.get('/me'))).toEqual([]);
    expect((await reader.put('/me/notifications', {})).status).toBe(200);

    expect(await refusals(2 * ACCOUNTS_PER_ADDRESS + 1, fromAfar('192.0.2.1'))).toHaveLength(1);
    expect(await refusals(1, fromAfar('192.0.2.2'))).toEqual([]);
    await server.advance(MINUTE_MS);
    expect(await refusals(2, () => reader.get('/me'))).toEqual([]);
  });
});

it.each([undefined, 'junk', { a: 1 }, { toString: 1 }])(
  'refuses a socket with the token %j',
  async (token) => {
    await expect(LiveClient.connect(server.url, token)).rejects.toMatchObject({
      data: { status: 401 },
    });
  },
);

it('lets no page of another origin read the dev routes', async () => {
  const headers = { origin: 'http://localhost:8081' };
  const response = await fetch(`${server.url}/api/dev/people`, { headers });
  expect(response.status).toBe(200);
  expect(response.headers.has('access-control-allow-origin')).toBe(false);
});

it('shows metrics only to the holder of the token', async () => {
  expect((await server.nobody.get('/metrics')).status).toBe(401);
  await server.nobody.get('/health');
  const headers = { authorization: `Bearer ${METRICS_TOKEN}` };
  const text = String((await server.nobody.request('GET', '/metrics', undefined, headers)).body);
  expect(text).toContain('_count{method="GET",route="/api/health",status="200"} 1');
  expect(text).toMatch(/^live_connections \d+$/m);
});

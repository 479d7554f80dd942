import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import type { Environment } from '../../src/config';
import { freshEnvironment } from '../support/environment';
import { eventually } from '../support/live-client';
import { ServerProcess } from '../support/server-process';
import { startPostgres } from '../support/services/postgres';
import { startRedis } from '../support/services/redis';
import { startRelay } from '../support/services/relay';
import { MailServer } from '../support/services/smtp';
import { Traffic } from '../support/traffic';

const start = (environment: Environment) =>
  ServerProcess.forTest({ ...environment, LOG_LEVEL: 'warn' });
const startPair = (environment: Environment) =>
  Promise.all([start(environment), start(environment)]);

describe('two servers under traffic lose nothing when', { timeout: 180_000 }, () => {
  it('one is killed, and the other is later stopped', async () => {
    const [first, second] = await startPair(await freshEnvironment());
    const traffic = await Traffic.start([first, second]);
    await first.stop('SIGKILL');
    await traffic.advance();
    await first.start();
    await traffic.advance();

    expect(await second.stop('SIGTERM')).toBe(0);
    await traffic.advance();
    await second.start();
    await traffic.expectNothingLost();
  });

  it('PostgreSQL crashes and restarts', async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const services = { ...inject('services'), postgresUrl: postgres.url };
    const servers = await startPair(await freshEnvironment(services));
    const traffic = await Traffic.start(servers);

    for (const signal of ['SIGQUIT', 'SIGINT'] as const) {
      await postgres.program.stop(signal);
      for (const { nobody } of servers) expect((await nobody.get('/health')).status).toBe(503);
      await postgres.program.start();
      await traffic.advance();
    }
    await traffic.expectNothingLost();
  });

  it('Redis restarts', async () => {
    const redis = await startRedis();
    onTestFinished(async () => void (await redis.remove()));
    const traffic = await Traffic.start(
      await startPair({ ...(await freshEnvironment()), REDIS_URL: redis.url }),
    );
    await redis.program.stop('SIGKILL');
    await traffic.advance(20);
    await redis.program.start();
    await traffic.expectNothingLost();
  });

  it.each(['cut', 'stall'] as const)('one stays away from Redis (%s)', async (fault) => {
    const environment = await freshEnvironment();
    const link = await startRelay(environment.REDIS_URL!);
    const traffic = await Traffic.start(
      await Promise.all([start(environment), start({ ...environment, REDIS_URL: link.url })]),
    );
    link[fault]();
    await traffic.advance(20);
    await traffic.expectNothingLost();
  });

  it('the photo store and mail are down', async () => {
    const environment = await freshEnvironment();
    const store = await startRelay(environment.S3_URL!);
    const mail = await new MailServer().start();
    onTestFinished(async () => void (await mail.stop()));
    const servers = await startPair({ ...environment, S3_URL: store.url, SMTP_URL: mail.url });
    const traffic = await Traffic.start(servers);

    store.cut();
    await eventually(() => expect(store.refusedCount()).toBeGreaterThan(5));
    store.mend();
    await traffic.advance();

    await mail.stop();
    const signIn = await servers[0].nobody.post('/auth/email', { email: 'ana@example.com' });
    expect(signIn.status).toBe(503);
    await mail.start();
    await traffic.expectNothingLost();
  });
});

it('finishes the request in hand on SIGTERM', async () => {
  const server = await ServerProcess.forTest(await freshEnvironment());
  const person = await server.signUp();
  const live = await person.connect();
  const slow = request(`${server.url}/api/me`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${person.accessToken}`, expect: '100-continue' },
  });
  await once(slow, 'continue');

  const exit = server.stop('SIGTERM');
  expect(await live.closed).toBe('transport close');
  const [response] = await once(
    slow.end(JSON.stringify({ displayName: 'Last words' })),
    'response',
  );
  expect(await json(response)).toMatchObject({ displayName: 'Last words' });
  expect(await exit).toBe(0);
});

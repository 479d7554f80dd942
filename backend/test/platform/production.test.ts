import { rm } from 'node:fs/promises';
import { endpoints } from '@nightlife/contract/endpoints';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { loadConfig } from '../../src/config';
import { devKeyOf, requireDevKey } from '../../src/middleware/dev-key';
import { closeContext, openContext } from '../../src/open-context';
import { freshEnvironment } from '../support/environment';
import { eventually } from '../support/live-client';
import { newEmail, Person } from '../support/person';
import { runCli, ServerProcess } from '../support/server-process';
import { MailServer } from '../support/services/smtp';

const mail = new MailServer();
const production = () => ({
  APP_MODE: undefined,
  SMTP_URL: mail.url,
  PUBLIC_URL: 'https://night.example.com',
});
let server: ServerProcess;

beforeAll(async () => {
  await mail.start();
  const environment = { ...(await freshEnvironment()), ...production(), LOG_LEVEL: 'debug' };
  server = await (await ServerProcess.create(environment)).start();
});
afterAll(() => Promise.all([server.remove(), mail.stop()]));

async function signUpByMail(email = newEmail()) {
  await server.nobody.call('POST /auth/email', { body: { email } });
  const { body } = await server.nobody.post('/auth/email', { email, code: mail.codeFor(email) });
  const person = new Person(server, email, body);
  await person.call('PUT /me', {
    body: { displayName: 'Ana', birthDate: '1990-01-01', gender: 'woman' },
  });
  return person;
}

describe('a production server', () => {
  it('signs people in by real mail', async () => {
    const person = await signUpByMail();
    expect((await person.call('GET /me')).email).toBe(person.email);
    expect(mail.inbox.at(-1)!.raw).toContain('From: Nightlife Live <no-reply@night.example.com>');
  });

  it('says so while mail is down, and counts none of those tries', async () => {
    const [member, email] = [await signUpByMail(), newEmail()];
    await mail.stop();
    for (let attempt = 0; attempt < 11; attempt++) {
      expect((await server.nobody.post('/auth/email', { email })).status).toBe(503);
    }
    expect((await member.put('/me', { displayName: 'Still here' })).status).toBe(200);
    await mail.start();
    expect((await (await signUpByMail(email)).get('/me')).status).toBe(200);
  });

  it('has no dev routes and no public metrics', async () => {
    const devKeys = Object.entries(endpoints).filter(([, { access }]) => access === 'dev');
    for (const key of [...devKeys.map(([key]) => key), 'GET /metrics']) {
      const [method, path] = key.split(' ');
      expect((await server.nobody.request(method!, path!)).status, key).toBe(404);
    }
    const { body } = await server.nobody.get('/openapi.json');
    expect(Object.keys(body.paths).filter((path) => path.startsWith('/dev/'))).toEqual([]);
  });

  it.each(['/', '/api/health', '/api/nothing'])('sends security headers at %s', async (path) => {
    const origin = 'http://localhost:8081';
    const { headers } = await fetch(server.url + path, { headers: { origin } });
    expect(Object.fromEntries(headers)).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age'),
      'content-security-policy': expect.stringContaining("frame-ancestors 'self'"),
    });
    expect(headers.has('access-control-allow-origin')).toBe(false);
  });

  it('logs JSON lines with no token, code, email or coordinate', async () => {
    const person = await signUpByMail();
    await server.nobody.post('/auth/email', { email: 'unknown@example.com' });
    await server.nobody.post('/auth/refresh', { refreshToken: person.refreshToken });
    await (await person.connect()).send('feed.watch', { scope: 'local', lat: 52.517, lng: 13.389 });
    await person.get('/nothing?lat=52.517&lng=13.389');
    await person.get('/feed?scope=local&lat=52.517&lng=13.389');
    await eventually(() => expect(server.output).toContain('"route":"/api/feed"'));

    const entries = server.output
      .split('\n')
      .filter((line) => line && !line.startsWith('Listening'));
    // The time and the process id are long numbers, in which a code could turn up by chance.
    const logged = JSON.stringify(
      entries.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0 })),
    );
    expect(logged).toContain('could not send a sign-in code');
    const secrets = [person.accessToken!, person.refreshToken, mail.codeFor(person.email)];
    for (const secret of [...secrets, '@example.com', '52.517', '13.389', 'p@ss', 'p%40ss']) {
      expect(logged).not.toContain(secret);
    }
  });

  it('keeps its data from dev mode', async () => {
    await signUpByMail();
    expect(await server.stop('SIGINT')).toBe(0);
    await expect(
      openContext(loadConfig({ ...server.environment, APP_MODE: 'dev' })),
    ).rejects.toThrow('written with APP_MODE=production');
  });
});

describe('starting', () => {
  it('names the missing settings, with no stack trace', async () => {
    const { code, output } = await runCli('serve', {});
    expect(code).toBe(1);
    expect(output).toMatch(/^Check these settings:\n {2}SMTP_URL .*\n {2}PUBLIC_URL .*\n$/);
  });

  it('names a data folder that it cannot use', async () => {
    const DATA_DIR = import.meta.filename;
    expect(await runCli('serve', { APP_MODE: 'dev', DATA_DIR })).toEqual({
      code: 1,
      output: `Cannot use DATA_DIR. That is a file, not a folder: ${DATA_DIR}\n`,
    });
  });

  it('refuses production a database that dev mode wrote', async () => {
    const environment = await freshEnvironment();
    onTestFinished(() => rm(environment.DATA_DIR, { recursive: true }));
    await closeContext(await openContext(loadConfig(environment)));
    await expect(openContext(loadConfig({ ...environment, ...production() }))).rejects.toThrow(
      'written with APP_MODE=dev',
    );
  });

  it('guards dev routes with a random key when off loopback', () => {
    const contextOn = (HOST: string): any => ({
      config: loadConfig({ APP_MODE: 'dev', HOST }),
      database: {},
    });
    const [open, other, local] = ['0.0.0.0', '0.0.0.0', '127.0.0.1'].map(contextOn);
    const call = (context: any, key?: unknown) => () =>
      requireDevKey(context, { headers: { 'x-dev-key': key } } as any);

    expect(call(open)).toThrow('X-Dev-Key');
    expect(call(open, devKeyOf(other))).toThrow('X-Dev-Key');
    expect(call(open, devKeyOf(open))).not.toThrow();
    expect(call(local)).not.toThrow();
  });
});

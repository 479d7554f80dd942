import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightlife/contract/limits';
import { SignJWT } from 'jose';
import { describe, expect, it, vi } from 'vitest';
import { signInCodes } from '../../src/db/schema/auth';
import { installation } from '../../src/db/schema/operations';
import { keepBan, marksOf } from '../../src/services/auth/kept-bans';
import { prepareMarkKeys, storeReplacedSecrets } from '../../src/services/auth/mark-keys';
import { keyedHash } from '../../src/services/plumbing/ids';
import { placesHolding } from '../support/contents';
import { newEmail } from '../support/person';
import { useServer } from '../support/server';

const server = useServer();
const { nobody } = server;

async function requestCode(email: string) {
  await nobody.call('POST /auth/email', { body: { email } });
  return (await nobody.call('GET /dev/mail', { query: { to: email } })).code;
}
const submit = (email: string, code: string) => nobody.post('/auth/email', { email, code });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const refresh = (refreshToken: string) => nobody.post('/auth/refresh', { refreshToken });
const meWith = (token?: string) =>
  nobody.request('GET', '/me', undefined, { authorization: `Bearer ${token}` });

describe('a sign-in code', () => {
  it('works once, even when sent several times together', async () => {
    const email = newEmail();
    const code = await requestCode(email);
    const replies = await Promise.all([1, 2, 3].map(() => submit(email, code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  it('is stored as neither the code nor the address', async () => {
    const email = newEmail();
    const code = await requestCode(email);
    const stored = JSON.stringify(await server.context.db.select().from(signInCodes));
    expect(stored).toContain('codeHash');
    expect(stored).not.toMatch(new RegExp(`${code}|${email}`));
  });

  it.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries is answered with %i', async (tries, status) => {
    const email = newEmail();
    const code = await requestCode(email);
    const wrong = await Promise.all(
      Array.from({ length: tries }, () => submit(email, otherThan(code))),
    );
    expect(wrong.map(({ body }) => body.code)).toEqual(Array(tries).fill('code_wrong'));
    expect((await submit(email, code)).status).toBe(status);
  });

  it('lasts ten minutes', async () => {
    const [early, late] = [newEmail(), newEmail()];
    const [earlyCode, lateCode] = [await requestCode(early), await requestCode(late)];
    await server.advance(9 * MINUTE_MS);
    expect((await submit(early, earlyCode)).status).toBe(200);
    await server.advance(MINUTE_MS);
    expect((await submit(late, lateCode)).body.code).toBe('code_expired');
  });

  it('finds the same account whatever the case and spacing', async () => {
    const person = await server.signUp({ email: 'ana@example.com' });
    const typed = '  Ana@Example.COM ';
    const { body } = await submit(typed, await requestCode(typed));
    expect((await meWith(body.accessToken)).body.id).toBe(person.id);
  });

  it('may be typed in the digits of any script', async () => {
    const email = newEmail();
    const code = (await requestCode(email)).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[+digit]!);
    expect((await submit(email, code)).status).toBe(200);
  });

  it('does not tell whether an account exists', async () => {
    const { email } = await server.signUp();
    const known = await nobody.post('/auth/email', { email });
    const unknown = await nobody.post('/auth/email', { email: newEmail() });
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  });

  it('is refused to the address of a banned, deleted account, under any JWT_SECRET', async () => {
    const email = newEmail();
    await keepBan(
      server.context,
      await marksOf(server.context, { id: crypto.randomUUID(), email }),
    );
    server.environment.JWT_SECRET = crypto.randomUUID();
    await server.restart();
    const reply = await submit(email, await requestCode(email));
    expect(reply).toMatchObject({ status: 403, body: { banned: true } });
  });
});

describe('a ban from before 1.2.0, keyed by a secret that has been replaced', () => {
  async function storeOldBan() {
    const { config, db } = server.context;
    const [email, oldSecret] = [newEmail(), crypto.randomUUID()];
    const secret = Buffer.from(oldSecret);
    await keepBan(server.context, [keyedHash({ secret }, 'ban', email)]);
    await db.update(installation).set({ markKeys: null });
    await prepareMarkKeys(config, db, secret);
    return { email, oldSecret, secret };
  }

  it('takes that secret out of the database if it signs tokens again', async () => {
    const { email, oldSecret, secret } = await storeOldBan();
    await storeReplacedSecrets(server.context);
    await expect(server.signIn(email)).rejects.toThrow('has been banned');

    await storeReplacedSecrets({ ...server.context, secret });
    expect(await placesHolding(server.context, [oldSecret])).toEqual([]);
  });

  it('asks for PREVIOUS_JWT_SECRET when the data folder is new, and holds with it', async () => {
    const { context } = server;
    const { email, oldSecret } = await storeOldBan();
    await rm(join(context.config.DATA_DIR, 'ban-secret'));
    const logged = vi.spyOn(context.log, 'error');
    await storeReplacedSecrets(context);
    const config = { ...context.config, PREVIOUS_JWT_SECRET: oldSecret };
    await storeReplacedSecrets({ ...context, config });
    await storeReplacedSecrets(context);

    expect(logged.mock.calls).toEqual([[expect.stringContaining('PREVIOUS_JWT_SECRET')]]);
    logged.mockRestore();
    await expect(server.signIn(email)).rejects.toThrow('has been banned');
  });
});

describe('sign-in rates', () => {
  it('allows ten unused codes an hour for an address', async () => {
    const email = newEmail();
    await server.signIn(email);
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => nobody.post('/auth/email', { email })),
    );
    const refused = replies.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(2);
    expect(Number(refused[0]!.headers.get('retry-after'))).toBeGreaterThan(3000);

    await server.advance(HOUR_MS);
    expect((await nobody.post('/auth/email', { email })).status).toBe(200);
  });

  it('lets a club of 300 sign in from one network address', async () => {
    const people = await Promise.all(Array.from({ length: 300 }, () => server.signIn()));
    expect(new Set(people.map(({ id }) => id)).size).toBe(300);
  });
});

describe('a session', () => {
  it('has an access token that lasts 15 minutes, on sockets too', async () => {
    const person = await server.signUp();
    const live = await person.connect();
    await server.advance(14 * MINUTE_MS);
    expect((await meWith(person.accessToken)).status).toBe(200);
    await live.settle();

    await server.advance(MINUTE_MS);
    expect((await meWith(person.accessToken)).status).toBe(401);
    expect(await live.closed).toBe('transport close');
  });

  it('keeps a refresh token good until its successor is used', async () => {
    const { refreshToken: first } = await server.signUp();
    const lost = (await refresh(first)).body;
    const second = (await refresh(first)).body;
    expect(second.refreshToken).not.toBe(first);
    expect(second.refreshToken).toBe(lost.refreshToken);

    const third = await refresh(second.refreshToken);
    expect((await meWith(third.body.accessToken)).status).toBe(200);
    expect((await refresh(first)).status).toBe(401);
  });

  it('refuses tokens that this server did not make', async () => {
    const person = await server.signUp();
    const foreign = await new SignJWT({ sid: 'session' })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(person.id)
      .setExpirationTime('10y')
      .sign(Buffer.alloc(32));
    for (const token of [foreign, person.refreshToken, '']) {
      expect((await meWith(token)).status).toBe(401);
    }
    expect((await refresh(person.refreshToken.replace('.0.', '.1.'))).status).toBe(401);
    expect((await refresh(person.accessToken!)).status).toBe(401);
  });

  it('ends on sign-out, leaving other devices signed in', async () => {
    const phone = await server.signUp();
    const laptop = await server.signIn(phone.email);
    const [phoneLive, laptopLive] = [await phone.connect(), await laptop.connect()];
    const body = { refreshToken: phone.refreshToken };
    await nobody.call('POST /auth/sign-out', { body });
    await nobody.call('POST /auth/sign-out', { body });

    expect(await phoneLive.closed).toBe('io server disconnect');
    expect((await refresh(phone.refreshToken)).status).toBe(401);
    await laptopLive.settle();
    expect((await refresh(laptop.refreshToken)).status).toBe(200);
  });

  it('tells a device that its account was deleted, and not merely signed out', async () => {
    const phone = await server.signUp();
    const laptop = await server.signIn(phone.email);
    const { accessToken, refreshToken } = phone;
    const refusal = async (accessToken?: string) =>
      (await nobody.post('/auth/refresh', { accessToken, refreshToken })).body.code;
    await nobody.call('POST /auth/sign-out', { body: { refreshToken } });
    expect(await refusal(accessToken)).toBe('unauthorized');

    await laptop.call('DELETE /me');
    await server.advance(DAY_MS);
    expect(await refusal(accessToken)).toBe('account_deleted');
    expect(await refusal(accessToken!.slice(0, -4))).toBe('unauthorized');
  });

  it('survives a restart, and lapses after half a year unused', async () => {
    const person = await server.signUp();
    await server.restart();
    expect((await meWith(person.accessToken)).status).toBe(200);
    await server.advance(181 * DAY_MS);
    expect((await refresh(person.refreshToken)).status).toBe(401);
  });
});

import { DAY_MS, MINUTE_MS } from '@nightlife/contract/limits';
import { eq } from 'drizzle-orm';
import { SignJWT } from 'jose';
import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { sessions } from '../../src/db/schema/auth';
import { devices } from '../../src/db/schema/notifications';
import { broadcastSignals, CACHES_STALE, EVENTS_LOST } from '../../src/services/plumbing/signals';
import { LiveClient } from '../support/live-client';
import { addDevice } from '../support/partying';
import type { Person } from '../support/person';
import { useServer } from '../support/server';

const roomsOf = vi.fn(async (): Promise<string[]> => []);
const server = useServer({}, [{ roomsOf }]);

async function devicesOf({ id }: Person) {
  const rows = await server.context.db.select().from(devices).where(eq(devices.userId, id));
  return rows.map(({ token }) => token);
}

const endById = ({ sessionId }: Person) =>
  server.nobody.call('DELETE /auth/sessions/:id', { params: { id: sessionId } });
const endByToken = ({ refreshToken }: Person) =>
  server.nobody.call('POST /auth/sign-out', { body: { refreshToken } });

it.each([
  ['its id', endById],
  ['its refresh token', endByToken],
])('a session ended by %s takes its device along, and no other', async (_way, end) => {
  const phone = await server.signUp();
  const laptop = await server.signIn(phone.email);
  await Promise.all([addDevice(phone, 'phone'), addDevice(laptop, 'laptop')]);
  await end(phone);
  await end(phone);

  expect((await phone.post('/auth/refresh', { refreshToken: phone.refreshToken })).status).toBe(
    401,
  );
  expect((await phone.put('/devices', { token: 'phone', platform: 'ios' })).status).toBe(401);
  expect(await devicesOf(phone)).toEqual(['laptop']);
});

it('a sign-out that arrives late leaves the next sign-in on that phone alone', async () => {
  const before = await server.signUp();
  await addDevice(before, 'same-phone');
  const after = await server.signIn(before.email);
  await addDevice(after, 'same-phone');
  await endById(before);
  expect(await devicesOf(after)).toEqual(['same-phone']);
});

it('a device that was stored with no session is forgotten at sign-out too', async () => {
  const person = await server.signUp();
  await addDevice(person);
  await server.context.db
    .update(devices)
    .set({ sessionId: null })
    .where(eq(devices.userId, person.id));
  await endById(person);
  expect(await devicesOf(person)).toEqual([]);
});

it('a session that lapses takes its device along', async () => {
  const person = await server.signUp();
  await addDevice(person);
  await server.advance(181 * DAY_MS);
  expect(await devicesOf(person)).toEqual([]);
});

describe('an access token', () => {
  const REFUSED = { data: { status: 401 } };

  async function signInTwice() {
    const phone = await server.signUp();
    const laptop = await server.signIn(phone.email);
    for (const person of [phone, laptop]) await person.call('GET /me');
    return { phone, laptop };
  }

  it.each([
    ['its id', endById],
    ['its refresh token', endByToken],
  ])('stops with a session ended by %s, and other devices carry on', async (_way, end) => {
    const { phone, laptop } = await signInTwice();
    const [phoneLive, laptopLive] = [await phone.connect(), await laptop.connect()];
    await end(phone);

    expect((await phone.get('/feed')).status).toBe(401);
    await phoneLive.closed;
    await expect(phone.connect()).rejects.toMatchObject(REFUSED);
    expect(await laptop.call('GET /me')).toMatchObject({ id: phone.id });
    await laptopLive.settle();
    expect([phoneLive.events, laptopLive.events]).toEqual([[], []]);
  });

  it('stays void after a restart', async () => {
    const { phone, laptop } = await signInTwice();
    await endById(phone);
    await server.restart();
    expect((await phone.get('/me')).status).toBe(401);
    expect((await laptop.get('/me')).status).toBe(200);
  });

  it('opens no socket when its session ends during the handshake', async () => {
    const { phone } = await signInTwice();
    roomsOf.mockImplementationOnce(() => endById(phone).then(() => []));
    await expect(phone.connect()).rejects.toMatchObject(REFUSED);
  });

  it('loses its socket once a lost signal is repaired', async () => {
    const { phone, laptop } = await signInTwice();
    const [phoneLive, laptopLive] = [await phone.connect(), await laptop.connect()];
    await server.context.db.delete(sessions).where(eq(sessions.id, phone.sessionId));
    await broadcastSignals(server.context, [CACHES_STALE, EVENTS_LOST]);

    await laptopLive.next('resync');
    expect((await phone.get('/me')).status).toBe(401);
    await phoneLive.closed;
    // The app would take `account.closed` for a deletion.
    expect(phoneLive.events).toEqual([]);
  });

  it('is checked without a query once it has been seen, good or void', async () => {
    const { phone, laptop } = await signInTwice();
    await endById(phone);
    const statuses = () =>
      Promise.all(
        [phone, laptop].map(async ({ accessToken }) => {
          const headers = { authorization: `Bearer ${accessToken}` };
          return (await fetch(`${server.url}/api/feed`, { headers })).status;
        }),
      );
    await statuses();

    const query = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => query.mockRestore());
    expect(await statuses()).toEqual([401, 200]);
    expect(JSON.stringify(query.mock.calls)).not.toMatch(/sessions|users/);
  });

  it('is accepted in the form that release 1.0.0 issued', async () => {
    const { id, sessionId } = await server.signUp();
    const token = await new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(id)
      .setIssuedAt(server.now())
      .setExpirationTime(new Date(server.now().getTime() + 15 * MINUTE_MS))
      .sign(server.context.secret);
    await server.restart();
    const live = await LiveClient.connect(server.url, token);
    expect(await live.send('feed.watch', { scope: 'global' })).toEqual({ ok: true });
  });
});

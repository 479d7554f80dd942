import { DAY_MS } from '@nightlife/contract/limits';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { devices } from '../../src/db/schema/notifications';
import { addDevice } from '../support/partying';
import type { Person } from '../support/person';
import { useServer } from '../support/server';

const server = useServer();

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

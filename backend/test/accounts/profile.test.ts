import { DAY_MS } from '@nightlife/contract/limits';
import { describe, expect, it } from 'vitest';
import { useServer } from '../support/server';

const server = useServer();
const profile = { displayName: 'Zoë Ng', birthDate: '2000-06-15', gender: 'non_binary' };

describe('finishing sign-up', () => {
  it('is all that a new account can do', async () => {
    const person = await server.signIn();
    expect(await person.call('GET /me')).toMatchObject({ profileComplete: false });
    expect((await person.put('/me/notifications', {})).status).toBe(403);
    await expect(person.connect()).rejects.toMatchObject({ data: { code: 'profile_incomplete' } });

    const { body } = await person.put('/me', profile);
    expect(body).toMatchObject({ ...profile, username: 'zoeng', profileComplete: true });
    expect((await person.put('/me/notifications', {})).status).toBe(200);
    (await person.connect()).close();
  });

  it('records when the terms were accepted, and only if they were', async () => {
    const person = await server.signIn();
    expect(await person.put('/me', { ...profile, acceptsTerms: false })).toMatchObject({
      status: 422,
      body: { message: 'Accept the terms to continue.' },
    });
    expect((await person.put('/me', profile)).body).toMatchObject({
      profileComplete: true,
      termsAcceptedAt: null,
    });

    await server.advance(DAY_MS);
    const before = +server.now();
    const { termsAcceptedAt } = (await person.put('/me', { ...profile, acceptsTerms: true })).body;
    expect(Date.parse(termsAcceptedAt)).toBeGreaterThanOrEqual(before);
    await server.advance(DAY_MS);
    for (const acceptsTerms of [true, undefined]) {
      expect((await person.put('/me', { ...profile, acceptsTerms })).body).toMatchObject({
        termsAcceptedAt,
      });
    }
  });

  it('refuses someone under 18 and keeps nothing', async () => {
    await server.setClock('2030-02-28T12:00:00Z');
    const person = await server.signIn();
    const leapling = { ...profile, birthDate: '2012-02-29' };
    expect(await person.put('/me', leapling)).toMatchObject({
      status: 422,
      body: { message: 'You must be 18 or older to join.' },
    });
    expect(await person.call('GET /me')).toMatchObject({
      displayName: null,
      birthDate: null,
      gender: null,
    });

    await server.setClock('2030-03-01T00:00:00Z');
    expect((await person.put('/me', leapling)).body.birthDate).toBe('2012-02-29');
  });

  it.each([
    [{ birthDate: undefined }, 'Enter your birth date.'],
    [{ birthDate: '2000-06-15T00:00:00Z' }, 'Enter your birth date.'],
    [{ birthDate: '0000-01-01' }, 'Enter your birth date.'],
    [{ gender: undefined }, 'Choose a gender, or "prefer not to say".'],
    [{ displayName: ' x ' }, 'Display name needs at least 2 characters.'],
    [{ displayName: 'a\0b' }, 'The text contains a character that cannot be stored.'],
    [{ displayName: 'ab\ud83d' }, 'The text contains a character that cannot be stored.'],
  ])('refuses %j', async (change, message) => {
    const person = await server.signIn();
    const response = await person.put('/me', { ...profile, ...change });
    expect(response).toMatchObject({ status: 422, body: { message } });
  });
});

describe('editing a profile', () => {
  it('keeps the birth date fixed', async () => {
    const person = await server.signUp({ birthDate: '1990-01-01' });
    expect((await person.put('/me', profile)).status).toBe(422);
    const { body } = await person.put('/me', { displayName: "<b>hi</b> '; -- 🎉" });
    expect(body).toMatchObject({ displayName: "<b>hi</b> '; -- 🎉", birthDate: '1990-01-01' });
  });

  it('gives people of the same name different usernames', async () => {
    const names = ['Sam', 'Sam', 'Sam', 'Sam', 'ليلى', 'ليلى'];
    const people = await Promise.all(names.map((displayName) => server.signUp({ displayName })));
    expect(new Set(people.map((person) => person.username)).size).toBe(names.length);
  });

  it('compares usernames without case', async () => {
    await server.signUp({ username: 'NightOwl' });
    const person = await server.signUp();
    const change = { displayName: 'Owl', username: 'nightowl' };
    expect(await person.put('/me', change)).toMatchObject({ status: 409 });
    expect((await person.call('GET /me')).displayName).toBe(person.displayName);
  });

  it('changes one notification switch at a time', async () => {
    const person = await server.signUp();
    await person.call('PUT /me/notifications', { body: { partyUpdates: false } });
    const me = await person.call('PUT /me/notifications', { body: { venueAlerts: false } });
    expect(me.notifications).toEqual({
      directMessages: true,
      partyUpdates: false,
      venueAlerts: false,
      friends: true,
    });
  });
});

import { DAY_MS } from '@nightlife/contract/limits';
import { describe, expect, it } from 'vitest';
import { useServer } from '../support/server';

const server = useServer();
const profile = { displayName: 'Zoë Ng', birthDate: '2000-06-15', gender: 'non_binary' };
const RESERVED = 'That display name is reserved for deleted accounts. Choose another.';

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

  it('takes a birth date in the digits of any script', async () => {
    const person = await server.signUp({ birthDate: '۲۰۰۰-٠٦-१५' });
    expect((await person.call('GET /me')).birthDate).toBe('2000-06-15');
  });

  it('has house rules and an account of what is stored to agree to', async () => {
    const { termsUrl, privacyUrl } = await server.nobody.call('GET /config');
    expect(await (await fetch(termsUrl!)).text()).toContain('<h1>House rules</h1>');
    expect(await (await fetch(privacyUrl!)).text()).toContain('<h1>What is stored</h1>');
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
    [{ displayName: undefined }, 'Enter a display name.'],
    [{ displayName: '\u200b\u200b' }, 'Display name needs characters that can be seen.'],
    [{ displayName: '\u3164\u3164' }, 'Display name needs characters that can be seen.'],
    [{ displayName: 'Ana\nBen' }, 'Display name cannot have a line break.'],
    [{ displayName: 'Ana\u2028Ben' }, 'Display name cannot have a line break.'],
    [{ displayName: 'Deleted user' }, RESERVED],
    [{ displayName: '[ＤＥＬÉTED\u200b_user]' }, RESERVED],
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

  it.each([
    ['Łukasz Søren', 'lukaszsoren'],
    ['Aydın Straße', 'aydinstrasse'],
    ['Наташа 🎉', 'natasha'],
    ['🎉🎉', 'guest'],
  ])('spells the username of %s as %s', async (displayName, username) => {
    expect((await server.signUp({ displayName })).username).toBe(username);
  });

  it('keeps the edits of two devices, tells each of the other, and refuses a stale version', async () => {
    const phone = await server.signUp();
    const laptop = await server.signIn(phone.email);
    const live = await phone.connect();
    const { version } = await phone.call('GET /me');

    const edited = await laptop.call('PUT /me', { body: { username: 'from_laptop', version } });
    expect(await live.next('me.changed')).toEqual(edited);
    expect((await phone.put('/me', { displayName: 'From Phone', version })).status).toBe(409);
    expect(await phone.call('PUT /me', { body: { displayName: 'From Phone' } })).toMatchObject({
      displayName: 'From Phone',
      username: 'from_laptop',
    });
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

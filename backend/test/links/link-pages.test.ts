import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import fastify from 'fastify';
import { expect, it } from 'vitest';
import { serveWebApp } from '../../src/routes/web-app';
import { ban, partyWithGuests, report, signUpMany, throwParty } from '../support/partying';
import { addVenue, post, upload } from '../support/posting';
import { useServer } from '../support/server';

const WEB_DIR = fileURLToPath(new URL('../../../frontend/public', import.meta.url));
const FINGERPRINT = Array(32).fill('AB').join(':');
const server = useServer({
  WEB_DIR,
  IOS_APP_IDS: 'ABCDE12345.example.night',
  ANDROID_PACKAGE: 'example.night',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
});

async function visit(path: string) {
  const response = await fetch(server.url + path);
  expect([response.status, response.headers.get('cache-control')]).toEqual([200, 'no-cache']);
  const html = await response.text();
  const tags = [...html.matchAll(/property="og:(\w+)" content="([^"]*)"/g)];
  return {
    html,
    shown: /<article.*<\/article>/s.exec(html)?.[0],
    tags: Object.fromEntries(tags.map(([, name, value]) => [name, value])),
  };
}

const NOTHING = { shown: undefined, tags: {}, html: expect.stringContaining('id="root"') };

it("shows a party's flyer, title, time and venue, and none of its people", async () => {
  const year = server.now().getFullYear() + 1;
  await server.setClock(`${year}-01-01T12:00:00Z`);
  const host = await server.signUp({ displayName: 'Hidden Host' });
  const venue = await addVenue(host, { lat: 52.52, lng: 13.4 });
  const party = await throwParty(server, host, {
    venueId: venue.id,
    flyerKey: await upload(host),
    startsAt: `${year}-01-08T22:00:00Z`,
    endsAt: `${year}-01-09T04:00:00Z`,
  });
  const { html, shown, tags } = await visit(`/parties/${party.id}?from=chat`);

  expect(tags).toMatchObject({ title: party.title, url: `${server.url}/parties/${party.id}` });
  for (const fact of [party.title, '8 Jan', '23:00', venue.name, party.flyerKey])
    expect(shown).toContain(fact);
  expect((await fetch(tags.image)).status).toBe(200);
  expect(html).not.toContain('Hidden Host');

  await server.setClock(party.endsAt);
  expect((await visit(`/parties/${party.id}`)).shown).toMatch(/Ended.*see what else is on/);
});

it("shows a venue's reading, and a post's tags with neither photo, caption nor author", async () => {
  const author = await server.signUp({ displayName: 'Zelda' });
  const venue = await addVenue(author);
  const tags = {
    occupancy: 'packed',
    vibe: 'wild',
    music: 'Dub',
    caption: 'Zelda is here',
  } as const;
  const { id, photoKey } = await post(author, venue, tags);
  const [ofVenue, ofPost] = [await visit(`/venues/${venue.id}`), await visit(`/posts/${id}`)];

  expect(ofVenue.shown).toContain('Packed right now · Wild · 1 person says so');
  expect(ofPost.shown).toContain('Packed · Wild · Dub');
  for (const { html, tags } of [ofVenue, ofPost]) {
    expect(tags.title).toBe(venue.name);
    expect(html).not.toMatch(new RegExp(`zelda|${photoKey}|${author.id}`, 'i'));
  }
  await author.delete(`/posts/${id}`);
  expect(await visit(`/posts/${id}`)).toEqual(NOTHING);
});

it.each(['people', 'add'])('names a person at /%s only while they are findable', async (folder) => {
  const person = await server.signUp({ displayName: 'Ana' });
  expect((await visit(`/${folder}/${person.id}`)).tags.title).toBe('Ana');
  await person.call('PUT /me/privacy', { body: { findableByName: false } });
  expect(await visit(`/${folder}/${person.id}`)).toEqual(NOTHING);
});

it('shows nothing of what is a draft, hidden, banned or missing', async () => {
  const { party: hidden, host } = await partyWithGuests(server);
  const draft = await throwParty(server, host, { status: 'draft' });
  for (const reporter of await signUpMany(server, 3)) await report(reporter, 'party', hidden);
  const banned = await server.signUp();
  const [theirParty, theirPost] = [
    await throwParty(server, banned),
    await post(banned, hidden.venue),
  ];
  await ban(await server.moderator(), banned);

  for (const path of [
    ...[hidden.id, draft.id, theirParty.id, randomUUID(), 'oops'].map((id) => `/parties/${id}`),
    `/posts/${theirPost.id}`,
    `/people/${banned.id}`,
  ]) {
    expect(await visit(path), path).toEqual(NOTHING);
  }
});

it("keeps people's text as text", async () => {
  const party = await throwParty(server, await server.signUp(), {
    title: '"></title><script>x</script>$`$&',
  });
  const { html } = await visit(`/parties/${party.id}`);
  expect(html).not.toContain('<script>x');
  expect(
    html.split('&#34;&#62;&#60;/title&#62;&#60;script&#62;x&#60;/script&#62;$`$&#38;'),
  ).toHaveLength(4);
});

const ASSOCIATIONS = ['apple-app-site-association', 'assetlinks.json'];

it("serves the operator's app ids to iOS and Android", async () => {
  const [apple, android] = await Promise.all(
    ASSOCIATIONS.map((name) => fetch(`${server.url}/.well-known/${name}`)),
  );
  expect(apple!.headers.get('content-type')).toContain('application/json');
  expect((await apple!.json()).applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.example.night'],
      components: expect.arrayContaining([{ '/': '/parties/*' }]),
    },
  ]);
  expect(await android!.json()).toMatchObject([
    { target: { package_name: 'example.night', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

it('has neither file, and no page in its place, with no app ids', async () => {
  const config = { ...server.context.config, IOS_APP_IDS: [], ANDROID_PACKAGE: undefined };
  const app = fastify();
  await serveWebApp(app, { ...server.context, config });
  for (const name of ASSOCIATIONS) {
    expect((await app.inject(`/.well-known/${name}`)).statusCode).toBe(404);
  }
});

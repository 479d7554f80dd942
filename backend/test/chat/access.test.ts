import { CHAT_OPEN_AFTER_END_MS, HOUR_MS } from '@nightlife/contract/limits';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  addDevice,
  ban,
  block,
  editParty,
  pushesTo,
  rsvp,
  say,
  signUpMany,
  throwParty,
  trySay,
} from '../support/partying';
import type { Person } from '../support/person';
import { upload } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

const KINDS = ['stranger', 'going', 'left', 'host', 'blocked', 'banned'] as const;
type Kind = (typeof KINDS)[number];
type State = 'draft' | 'upcoming' | 'running' | 'just over' | 'ended' | 'cancelled';

const OK = 200;
/** Let in, but shown nothing of the speaker. */
const FILTERED = 'filtered';

/*
 * The speaker is the party's creator, who announces with a photo and mentions everyone. `host` is a
 * co-host with no RSVP, and `blocked` is going but blocked by the speaker. Columns follow KINDS.
 */
const READING = {
  history: [404, OK, 404, OK, FILTERED, 403],
  members: [404, OK, 404, OK, FILTERED, 403],
  settings: [404, 403, 404, OK, 403, 403],
  photo: [404, OK, 404, OK, 404, 404],
  mention: [false, true, false, true, false, false],
  liveEvent: [false, true, false, true, false, false],
  notification: [false, true, false, true, false, false],
};
const OPEN = {
  ...READING,
  send: [404, OK, 404, OK, OK, 403],
  announce: [404, 403, 404, OK, 403, 403],
  react: [404, OK, 404, OK, 404, 403],
};
const CLOSED = {
  ...READING,
  send: [404, 409, 404, 409, 409, 403],
  announce: [404, 403, 404, 409, 403, 403],
  react: [404, 409, 404, 409, 404, 403],
};
const HOSTS_ONLY = [404, 404, 404, OK, 404, 403];
const DRAFT = {
  history: HOSTS_ONLY,
  members: HOSTS_ONLY,
  send: HOSTS_ONLY,
  announce: HOSTS_ONLY,
  react: HOSTS_ONLY,
  settings: HOSTS_ONLY,
  mention: [false, false, false, true, false, false],
  photo: [404, 404, 404, OK, 404, 404],
  liveEvent: [false, false, false, true, false, false],
  notification: [false, false, false, true, false, false],
};

const RULES: [State, Record<keyof typeof OPEN, unknown[]>][] = [
  ['draft', DRAFT],
  ['upcoming', OPEN],
  ['running', OPEN],
  ['just over', OPEN],
  ['ended', CLOSED],
  ['cancelled', CLOSED],
];

let moderator: Person;
beforeAll(async () => void (moderator = await server.moderator()));

/** Everyone is connected before anyone loses access, so that losing it must reach open sockets. */
async function stage(state: State) {
  const [speaker, ...cast] = (await signUpMany(server, KINDS.length + 1)) as [Person, ...Person[]];
  const who = Object.fromEntries(KINDS.map((kind, n) => [kind, cast[n]])) as Record<Kind, Person>;
  const inHours = (hours: number) => new Date(+server.now() + hours * HOUR_MS).toISOString();
  const party = await throwParty(server, speaker, {
    ...(state === 'running' && { startsAt: inHours(-1) }),
    coHosts: [{ username: who.host.username, role: 'manager' }],
  });
  const closesAt = Date.parse(party.endsAt) + CHAT_OPEN_AFTER_END_MS;
  // The clock moves first, since a move of hours outlasts every token and socket.
  if (state === 'just over') await server.setClock(new Date(party.endsAt));
  if (state === 'ended') await server.setClock(new Date(closesAt - HOUR_MS / 6));

  await Promise.all(cast.map((person) => addDevice(person)));
  const sockets = await Promise.all(cast.map((person) => person.connect()));
  await who.host.call('PUT /parties/:id/hosting', { params: party });
  const guests = [who.going, who.left, who.blocked, who.banned];
  for (const guest of guests) await rsvp(guest, party);
  for (const guest of state === 'draft' ? guests : [who.left])
    await rsvp(guest, party, 'not_going');
  if (state === 'draft') await editParty(speaker, party, { status: 'draft' });
  await block(speaker, who.blocked);
  await ban(moderator, who.banned);

  const spoken = await say(speaker, party, 'Doors at ten', {
    isAnnouncement: true,
    photoKey: await upload(speaker),
  });
  const mention = await say(speaker, party, cast.map(({ username }) => `@${username}`).join(' '));
  await server.finishJobs();
  if (state === 'ended') await server.setClock(new Date(closesAt));
  if (state === 'cancelled') await speaker.call('POST /parties/:id/cancel', { params: party });
  await sockets[KINDS.indexOf('banned')]!.closed;
  await Promise.all(sockets.filter(({ socket }) => socket.connected).map((live) => live.settle()));
  return { party, speaker, cast, sockets, spoken, mention };
}

describe('each way into a party chat, for each kind of person', () => {
  it.each(RULES)('while the party is %s', async (state, expected) => {
    const { party, speaker, cast, sockets, spoken, mention } = await stage(state);
    const chat = `/conversations/${party.conversationId}`;
    const statusOf = async (reply: Promise<{ status: number }>) => (await reply).status;
    const findIn = async (person: Person, path: string, id: string) => {
      const { status, body } = await person.get(path);
      return status === OK && !body.items.some((item: any) => item.id === id) ? FILTERED : status;
    };
    const forEach = (look: (person: Person) => Promise<unknown>) => Promise.all(cast.map(look));

    const otherWaysIn: [path: string, id: string][] = [
      ['changes?after=0', spoken.id],
      [`messages?around=${spoken.seq}`, spoken.id],
      ['messages?after=0', spoken.id],
      ['messages?only=announcements', spoken.id],
      ['messages?only=hosts', spoken.id],
      ['messages?only=me', mention.id],
      ['messages?q=doors', spoken.id],
      [`members?q=${speaker.username}`, speaker.id],
      ['mentionable', speaker.id],
    ];
    for (const [path, id] of otherWaysIn) {
      const found = await forEach((person) => findIn(person, `${chat}/${path}`, id));
      expect(found, path).toEqual(expected.history);
    }
    expect({
      liveEvent: sockets.map((live) => JSON.stringify(live.events).includes(spoken.body!)),
      notification: await forEach(async (person) =>
        (await pushesTo(server, person)).some(({ body }) => body === spoken.body),
      ),
      mention: await forEach(async (person) =>
        (await pushesTo(server, person)).some(({ messageId }) => messageId === mention.id),
      ),
      react: await forEach((person) =>
        statusOf(person.put(`/messages/${spoken.id}/reaction`, { emoji: '🔥' })),
      ),
      settings: await forEach((person) =>
        statusOf(person.put(`${chat}/settings`, { slowModeSeconds: 0 })),
      ),
      history: await forEach((person) => findIn(person, `${chat}/messages`, spoken.id)),
      members: await forEach((person) => findIn(person, `${chat}/members`, speaker.id)),
      photo: await forEach((person) => statusOf(person.get(`/media/${spoken.photoKey}`))),
      send: await forEach((person) => statusOf(trySay(person, party, 'Hello'))),
      announce: await forEach((person) =>
        statusOf(trySay(person, party, 'Listen', { isAnnouncement: true })),
      ),
    }).toEqual(expected);
    expect((await server.nobody.get(`/media/${spoken.photoKey}`)).status).toBe(404);
    for (const live of sockets) live.close();
  });
});

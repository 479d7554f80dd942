import { DAY_MS } from '@nightlife/contract/limits';
import { describe, expect, it } from 'vitest';
import { addExtras } from '../../src/dev/demo/big-chat';
import { setRsvp } from '../../src/services/parties/rsvp';
import { transact } from '../../src/services/plumbing/transact';
import { membersOf, react } from '../support/chatting';
import { block, partyWithGuests, report, rsvp, say, throwParty, trySay } from '../support/partying';
import type { Person } from '../support/person';
import { befriend, idsOf, post, upload } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

async function watchMembers(person: Person, { conversationId }: { conversationId: string }) {
  const live = await person.connect();
  expect(await live.send('members.watch', { conversationId })).toEqual({ ok: true });
  return {
    live,
    row: async ({ id }: Person) =>
      (
        await live.next('members.changed', ({ members }) => idsOf(members).includes(id))
      ).members.find((member) => member.id === id),
    gone: ({ id }: Person) => live.next('members.changed', ({ goneIds }) => goneIds.includes(id)),
  };
}

const rowOf = async (viewer: Person, chat: { conversationId: string }, { id }: Person) =>
  (await membersOf(viewer, chat)).find((member) => member.id === id);

describe('the member list', () => {
  it('has hosts, then friends, then people from the same past parties', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [me, friend, regular] = guests;
    const stranger = await server.signUp();
    await Promise.all([rsvp(stranger, party), befriend(me, friend)]);
    for (const other of [await throwParty(server, host), await throwParty(server, host)]) {
      await Promise.all([rsvp(me, other), rsvp(regular, other)]);
    }
    expect((await rowOf(me, party, regular))?.partiesInCommon).toBe(0);
    await server.advance(DAY_MS);

    const items = await membersOf(me, party);
    expect(items.slice(0, 3)).toMatchObject([
      { id: host.id, role: 'promoter' },
      { id: friend.id, friendship: 'friends' },
      { id: regular.id, partiesInCommon: 2 },
    ]);
    expect(idsOf(items.slice(3)).sort()).toEqual([me.id, stranger.id].sort());
  });

  it('pages through members, each once, and finds one by name', async () => {
    const { party, host } = await partyWithGuests(server);
    await addExtras(server.context, party, 49);
    const wanted = await server.signUp({ displayName: "Łukasz O'Hara" });
    await rsvp(wanted, party);
    const path = `/conversations/${party.conversationId}/members`;
    const first = (await host.get(path)).body;
    const second = (await host.get(`${path}?cursor=${first.nextCursor}`)).body;
    expect([first.items.length, second.items.length, second.nextCursor]).toEqual([50, 4, null]);
    expect(new Set(idsOf([...first.items, ...second.items])).size).toBe(54);
    expect(idsOf(await membersOf(host, party, 'o’hara lukasz'))).toEqual([wanted.id]);
  });

  it('shows an unlisted guest to friends and hosts, and to the rest once they take part', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [unlisted, friend, stranger] = guests;
    await befriend(unlisted, friend);
    const watch = await watchMembers(stranger, party);
    await unlisted.put('/me/privacy', { listedAsGoing: false });
    await watch.gone(unlisted);
    const seenBy = async (viewer: Person) => (await rowOf(viewer, party, unlisted)) !== undefined;
    expect(await Promise.all([host, friend, stranger].map(seenBy))).toEqual([true, true, false]);

    await react(unlisted, await say(host, party, 'Ready?'), '🔥');
    expect(await watch.row(unlisted)).toEqual(await rowOf(stranger, party, unlisted));
  });

  it('follows joining and leaving, with no word of an unlisted guest but the count', async () => {
    const { party, guests } = await partyWithGuests(server);
    const [unlisted, newcomer] = [await server.signUp(), await server.signUp()];
    await unlisted.put('/me/privacy', { listedAsGoing: false });
    const watch = await watchMembers(guests[0], party);
    await rsvp(unlisted, party);
    await unlisted.put('/me/privacy', { findableByName: false });
    await rsvp(unlisted, party, 'not_going');
    await rsvp(unlisted, party);
    await unlisted.delete('/me');
    await rsvp(newcomer, party);
    expect(await watch.row(newcomer)).toEqual(await rowOf(guests[0], party, newcomer));
    await rsvp(guests[1], party, 'not_going');
    await watch.gone(guests[1]);

    expect(JSON.stringify(watch.live.events)).not.toContain(unlisted.id);
    const refusal = await (await guests[1].connect()).send('members.watch', party);
    expect(refusal).toMatchObject({ ok: false, code: 'not_going' });
  });

  it('tells a crowd that joins at once as one count', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const crowd = await addExtras(server.context, await throwParty(server, host), 20);
    const live = await guests[0].connect();
    await transact(server.context, async (tx) => {
      for (const guest of crowd) await setRsvp(tx, guest, party.id, 'going');
    });
    const isNews = ({ memberCount = 0 }) => memberCount > 4;
    expect((await live.next('conversation.updated', isNews)).memberCount).toBe(24);
    await live.settle();
    expect(live.received('conversation.updated').filter(isNews)).toHaveLength(1);
  });

  it('marks who has a named, verified post from the venue tonight', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [here, unverified, unnamed] = guests;
    const position = { lat: party.venue.lat, lng: party.venue.lng };
    const watch = await watchMembers(host, party);
    await post(unverified, party.venue);
    await unnamed.delete(
      `/posts/${(await post(unnamed, party.venue, { position, named: false })).id}`,
    );
    await post(unnamed, party.venue, { position, named: false });
    const shown = await post(here, party.venue, { position });

    const whoIsHere = async () => idsOf((await membersOf(host, party)).filter((row) => row.isHere));
    expect(await whoIsHere()).toEqual([here.id]);
    expect((await watch.row(here))?.isHere).toBe(true);
    await here.put(`/posts/${shown.id}`, { named: false });
    expect((await watch.row(here))?.isHere).toBe(false);
    expect(JSON.stringify(watch.live.received('members.changed'))).not.toContain(unnamed.id);
    await post(here, party.venue, { position });
    await server.advance(DAY_MS);
    expect(await whoIsHere()).toEqual([]);
  });

  it('lets a host find and silence a guest whom they blocked or reported', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [blocked, reported, blocker] = guests;
    await Promise.all([block(host, blocked), report(host, 'user', reported), block(blocker, host)]);
    for (const guest of [blocked, reported]) {
      await host.put(`/conversations/${party.conversationId}/members/${guest.id}`, {
        silenced: true,
      });
      expect(await rowOf(host, party, guest)).toMatchObject({ blocked: true, silenced: true });
      expect((await trySay(guest, party, 'Hey')).body.code).toBe('silenced');
    }
    expect(await rowOf(host, party, blocker)).toBeUndefined();
  });

  it('keeps such a guest as the host last knew them, if they blocked the host too', async () => {
    const { party, host } = await partyWithGuests(server);
    const guest = await server.signUp({ displayName: 'Zoë Before' });
    await rsvp(guest, party);
    await report(host, 'user', guest);
    await block(guest, host);
    const watch = await watchMembers(host, party);
    await guest.call('PUT /me', {
      body: {
        displayName: 'Quinn After',
        username: 'quinn_after',
        avatarKey: await upload(guest),
        birthDate: '1995-05-05',
        gender: 'woman',
      },
    });
    await post(guest, party.venue, { position: { lat: party.venue.lat, lng: party.venue.lng } });
    await host.put(`/conversations/${party.conversationId}/members/${guest.id}`, {
      silenced: true,
    });

    expect(await membersOf(host, party, 'zoe')).toMatchObject([
      { displayName: 'Zoë Before', avatarKey: null, isHere: false, blocked: true, silenced: true },
    ]);
    expect(await membersOf(host, party, 'quinn')).toEqual([]);
    await rsvp(guest, party, 'not_going');
    await watch.gone(guest);
    expect(JSON.stringify(watch.live.events)).not.toMatch(/quinn/i);
  });
});

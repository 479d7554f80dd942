import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { conversations } from '../../src/db/schema/chat';
import { makeSmallTalk } from '../../src/dev/demo/big-chat';
import { sendMessage } from '../../src/services/chat/send-message';
import { transact } from '../../src/services/plumbing/transact';
import { findTexts, pageOf } from '../support/chatting';
import { block, changesOf, editParty, partyWithGuests, say, throwParty } from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

/** Leaves numbers unused between the messages, as a busy chat's reactions do. */
function saySpreadOut(person: Person, id: string, texts: string[], gap: number) {
  return transact(server.context, async (tx) => {
    for (const body of texts) {
      await sendMessage(tx, person, id, { clientId: randomUUID(), body });
      const headSeq = sql`${conversations.headSeq} + ${gap}`;
      await tx.db.update(conversations).set({ headSeq }).where(eq(conversations.id, id));
    }
  });
}

const numbered = (word: string, count: number) =>
  Array.from({ length: count }, (_, n) => `${word} ${n + 1}`);

describe('a view or a search', () => {
  it('holds just its own messages, of those that the reader may see', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [me, friend, blocked] = guests;
    await befriend(me, friend);
    await say(host, party, 'Set times at the door', { isAnnouncement: true });
    await say(host, party, 'The door is open');
    await say(friend, party, 'At the side door');
    await say(blocked, party, 'Door, door, door');
    await friend.call('DELETE /messages/:id', { params: await say(friend, party, 'Wrong door') });
    await say(host, await throwParty(server, host), 'Another door');
    await editParty(host, party, { venueId: (await addVenue(host, undefined, 'Annex')).id });
    await block(me, blocked);

    const fromHost = ['The door is open', 'Set times at the door'];
    expect(await findTexts(me, party, { only: 'announcements' })).toEqual([fromHost[1]]);
    expect(await findTexts(me, party, { only: 'hosts' })).toEqual([
      expect.stringContaining('Annex'),
      ...fromHost,
    ]);
    expect(await findTexts(me, party, { only: 'friends' })).toEqual(['At the side door']);
    expect(await findTexts(me, party, { q: 'door' })).toEqual(['At the side door', ...fromHost]);
    expect(await findTexts(me, party, { q: 'door', only: 'hosts' })).toEqual(fromHost);
  });

  it('ignores case, accents, punctuation, spacing and the order of words', async () => {
    const { party, host } = await partyWithGuests(server);
    const text = `${'so '.repeat(100)}Aydın’s Café is by the Kit Kat cloak-room 🔥`;
    await say(host, party, text);
    await say(host, party, 'Something else');
    for (const q of ['aydin', 'CAFE', 'kitkat', 'cloakroom', 'room cafe', "aydin's", '🔥']) {
      expect(await findTexts(host, party, { q }), q).toEqual([text]);
    }
    for (const q of ['cafe else', '%', "'; --", "' ' & |", '\\']) {
      expect(await findTexts(host, party, { q }), q).toEqual([]);
    }
  });

  it('pages through hits that lie far apart, each once and in order', async () => {
    const { party, guests } = await partyWithGuests(server);
    await befriend(guests[0], guests[1]);
    const texts = numbered('Upstairs', 110);
    await saySpreadOut(guests[1], party.conversationId, texts, 70);
    texts.reverse();
    expect(await findTexts(guests[0], party, { q: 'upst' })).toEqual(texts);
    expect(await findTexts(guests[0], party, { only: 'friends' })).toEqual(texts);
    expect(await findTexts(guests[0], party, { q: 'upst', only: 'friends' })).toEqual(texts);
  });

  it('finds the same among friends, whether they have written little or much', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [me, friend] = guests;
    await befriend(me, friend);
    await say(friend, party, 'Under the zebra');
    await say(friend, party, 'Come over');
    await say(host, party, 'Mind the zebra');
    const search = () => findTexts(me, party, { q: 'zebra', only: 'friends' });
    expect(await search()).toEqual(['Under the zebra']);
    await makeSmallTalk(server.context, party, [friend], { count: 1000, from: 1, to: 0 });
    expect(await search()).toEqual(['Under the zebra']);
  });
});

it('opens history around an old message, and pages on from there in both directions', async () => {
  const { party, host } = await partyWithGuests(server);
  await saySpreadOut(host, party.conversationId, numbered('Line', 120), 0);
  const spanOf = async (query: Parameters<typeof pageOf>[2]) => {
    const { items, hasNewer, nextCursor } = await pageOf(host, party, query);
    return [items[0]?.seq, items.at(-1)?.seq, hasNewer, nextCursor !== null];
  };
  expect(await spanOf({ around: 40 })).toEqual([65, 16, true, true]);
  expect(await spanOf({ after: 65 })).toEqual([115, 66, true, true]);
  expect(await spanOf({ after: 115 })).toEqual([120, 116, false, true]);
  expect(await spanOf({ around: 3 })).toEqual([28, 1, true, false]);
  const { nextCursor } = await pageOf(host, party, { around: 40 });
  expect(await spanOf({ cursor: nextCursor! })).toEqual([15, 1, undefined, false]);
  const both = await host.get(`/conversations/${party.conversationId}/messages?before=9&after=1`);
  expect(both.status).toBe(422);
});

it('has a device start over whose copy is from after the backup that was restored', async () => {
  const { party, host } = await partyWithGuests(server);
  const kept = await say(host, party, 'In the backup');
  const catchUp = async (after: number, newestId: string) =>
    host.call('GET /conversations/:id/changes', {
      params: { id: party.conversationId },
      query: { after, newestId },
    });
  expect(await changesOf(host, party, 3)).toMatchObject({ startOver: true, headSeq: 1 });
  await saySpreadOut(host, party.conversationId, numbered('Since', 4), 0);
  expect((await catchUp(3, randomUUID())).startOver).toBe(true);
  expect(await catchUp(1, kept.id)).toEqual(await changesOf(host, party, 1));
});

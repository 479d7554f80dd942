import { randomUUID } from 'node:crypto';
import { MAX_UNREAD_COUNT, MINUTE_MS } from '@nightlife/contract/limits';
import { describe, expect, it } from 'vitest';
import { sendMessage } from '../../src/services/chat/send-message';
import { transact } from '../../src/services/plumbing/transact';
import {
  addDevice,
  block,
  changesOf,
  chatsOf,
  detailOf,
  historyOf,
  partyWithGuests,
  pushesTo,
  rsvp,
  say,
  textsOf,
  throwParty,
  trySay,
} from '../support/partying';
import type { Person } from '../support/person';
import { idsOf, upload } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

function sayMany(person: Person, conversationId: string, count: number) {
  return transact(server.context, async (tx) => {
    for (let n = 1; n <= count; n++) {
      await sendMessage(tx, person, conversationId, { clientId: randomUUID(), body: `${n}` });
    }
  });
}

describe('a party chat', () => {
  it('opens with its history on Going, closes on Not going, and opens whole again', async () => {
    const { party, host } = await partyWithGuests(server);
    const newcomer = await server.signUp();
    const live = await newcomer.connect();
    await say(host, party, 'Doors at ten');

    await rsvp(newcomer, party);
    expect(await detailOf(newcomer, party)).toMatchObject({ memberCount: 5, unreadCount: 0 });
    await say(newcomer, party, 'On my way');
    await rsvp(newcomer, party, 'not_going');
    expect(await live.next('conversation.lost')).toEqual({
      conversationId: party.conversationId,
      reason: 'not_going',
    });
    expect(await chatsOf(newcomer)).toEqual([]);
    await say(host, party, 'Pity');
    expect((await detailOf(host, party)).memberCount).toBe(4);

    await rsvp(newcomer, party);
    expect(await textsOf(newcomer, party)).toEqual(['Doors at ten', 'On my way', 'Pity']);
    await live.settle();
    expect(live.received('message.new').map(({ body }) => body)).toEqual(['On my way']);
  });

  it('stores, shows and notifies once when a message is sent again', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    await addDevice(guests[0]);
    const live = await guests[0].connect();
    const fields = { clientId: randomUUID(), isAnnouncement: true };
    const replies = await Promise.all([1, 2, 3].map(() => say(host, party, 'Free entry', fields)));

    expect(replies).toEqual([replies[0], replies[0], replies[0]]);
    expect(await historyOf(guests[0], party)).toEqual([replies[0]]);
    expect(await pushesTo(server, guests[0])).toHaveLength(1);
    await live.settle();
    expect(live.received('announcement')).toEqual([replies[0]]);
    expect(live.received('message.new')).toEqual([]);
  });

  it('keeps text as typed, and counts its length as a reader would', async () => {
    const { party, host } = await partyWithGuests(server);
    const texts = ['<b>hi</b>', '100%_', "'; --", 'مرحبا', '👨‍👩‍👧‍👦'.repeat(1000)];
    for (const text of texts) await say(host, party, text);
    expect(await textsOf(host, party)).toEqual(texts);
    for (const text of ['x'.repeat(1001), '  ', null]) {
      expect((await trySay(host, party, text)).status).toBe(422);
    }
  });

  it('badges hosts, and pins the latest announcement that stands', async () => {
    const { party, host, guests } = await partyWithGuests(server, { myRole: 'performer' });
    const first = await say(host, party, 'On at one', { isAnnouncement: true });
    const second = await say(host, party, 'On at two', { isAnnouncement: true });
    expect((await say(host, party, 'See you')).senderRole).toBe('performer');
    expect((await say(guests[0], party, 'Yes')).senderRole).toBeNull();
    expect((await detailOf(guests[0], party)).pinned).toEqual(second);
    await host.call('DELETE /messages/:id', { params: second });
    expect((await detailOf(guests[0], party)).pinned).toEqual(first);
  });

  it('pages history and changes without a gap, and caps the unread count', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    await sayMany(host, party.conversationId, 120);
    const all = await historyOf(guests[0], party);
    expect(all.map(({ seq }) => seq)).toEqual(Array.from({ length: 120 }, (_, n) => n + 1));
    const first = await changesOf(guests[0], party, 0);
    const rest = await changesOf(guests[0], party, 0, first.nextCursor!);
    expect([...first.items, ...rest.items]).toEqual(all);
    const older = await guests[0].get(`/conversations/${party.conversationId}/messages?before=3`);
    expect(older.body).toEqual({ items: [all[1], all[0]], nextCursor: null, headSeq: 120 });
    expect((await detailOf(guests[0], party)).unreadCount).toBe(MAX_UNREAD_COUNT);
  });

  it('limits a flood, yet answers a retry and recovers within a minute', async () => {
    const { party, host } = await partyWithGuests(server);
    const fields = { clientId: randomUUID() };
    const first = await say(host, party, 'First', fields);
    await sayMany(host, party.conversationId, 299);
    expect((await trySay(host, party, 'Too many')).status).toBe(429);
    expect(await say(host, party, 'First', fields)).toEqual(first);
    await server.advance(MINUTE_MS);
    expect((await say(host, party, 'Again')).seq).toBe(301);
  });

  it('removes a message, its photo and its quotes, live and for a reader who was away', async () => {
    const {
      party,
      host,
      guests: [ana, ben, away],
    } = await partyWithGuests(server);
    const photoKey = await upload(ana);
    const rude = await say(ana, party, 'Rude', { photoKey });
    const reply = await say(ben, party, 'What?', { replyToId: rude.id });
    expect(reply.replyTo).toEqual({ id: rude.id, seq: 1, body: 'Rude', sender: rude.sender });
    const live = await ben.connect();

    expect((await ben.delete(`/messages/${rude.id}`)).status).toBe(403);
    await host.call('DELETE /messages/:id', { params: rude });
    const change = await live.next('message.status');
    const caughtUp = await changesOf(away, party, reply.changeSeq);
    expect(change).toMatchObject({
      messageId: rude.id,
      status: 'deleted',
      changeSeq: caughtUp.headSeq,
      messages: caughtUp.items.toReversed(),
    });
    expect(caughtUp.items).toMatchObject([
      { id: reply.id, body: 'What?', replyTo: null },
      { id: rude.id, status: 'deleted', body: null, photoKey: null },
    ]);
    expect(await textsOf(away, party)).toEqual(['What?']);
    expect((await ana.get(`/media/${photoKey}`)).status).toBe(404);
  });

  it("refuses someone else's photo, and a reply to another chat's message", async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const elsewhere = await say(host, await throwParty(server, host), 'Secret');
    expect((await trySay(guests[0], party, 'Hm', { replyToId: elsewhere.id })).status).toBe(422);
    expect((await trySay(guests[0], party, null, { photoKey: await upload(host) })).status).toBe(
      422,
    );
    expect((await say(guests[0], party, 'Hello')).seq).toBe(1);
  });

  it('keeps a member silenced through leaving and returning, until a host lifts it', async () => {
    const {
      party,
      host,
      guests: [loud, other],
    } = await partyWithGuests(server);
    const members = `/conversations/${party.conversationId}/members`;
    expect((await other.put(`${members}/${loud.id}`, { silenced: true })).status).toBe(403);
    expect((await host.put(`${members}/${host.id}`, { silenced: true })).status).toBe(409);
    await host.put(`${members}/${loud.id}`, { silenced: true });
    await rsvp(loud, party, 'not_going');
    await rsvp(loud, party);

    expect((await trySay(loud, party, 'Back')).body.code).toBe('silenced');
    const silencedFor = async (person: Person) =>
      idsOf((await person.get(members)).body.items.filter((member: any) => member.silenced));
    expect(await silencedFor(host)).toEqual([loud.id]);
    expect(await silencedFor(other)).toEqual([]);
    await host.put(`${members}/${loud.id}`, { silenced: false });
    expect((await trySay(loud, party, 'Sorry')).status).toBe(200);
  });

  it('hides a blocked person from history, counts, previews and quotes, both ways', async () => {
    const {
      party,
      guests: [ana, ben, cleo],
    } = await partyWithGuests(server);
    const before = await say(ben, party, 'From Ben');
    await block(ana, ben);
    const live = await ana.connect();
    await say(cleo, party, 'Answer', { replyToId: before.id });
    await say(ana, party, 'From Ana');
    await say(ben, party, 'Ben again');

    const seen = await historyOf(ana, party);
    expect(seen).toMatchObject([{ body: 'Answer', replyTo: null }, { body: 'From Ana' }]);
    await live.settle();
    expect(live.received('message.new')).toEqual(seen);
    expect(await chatsOf(ana)).toMatchObject([
      { unreadCount: 1, lastMessage: { body: 'From Ana' } },
    ]);
    expect((await changesOf(ana, party, before.changeSeq)).items).toMatchObject([
      { id: before.id, status: 'hidden', sender: null, body: null },
      ...seen,
    ]);
    expect(await textsOf(ben, party)).toEqual(['From Ben', 'Answer', 'Ben again']);
    expect(await historyOf(cleo, party)).toHaveLength(4);
  });
});

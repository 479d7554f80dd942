import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { react, setChatSettings } from '../support/chatting';
import {
  detailOf,
  historyOf,
  openDirect,
  partyWithGuests,
  report,
  resolve,
  rsvp,
  say,
  signUpMany,
  textsOf,
  trySay,
} from '../support/partying';
import { befriend } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

describe('a host', () => {
  it('slows the guests down, and not the hosts', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const live = await guests[0].connect();
    const path = `/conversations/${party.conversationId}/settings`;
    expect((await guests[0].put(path, { slowModeSeconds: 300 })).status).toBe(403);
    await setChatSettings(host, party, { slowModeSeconds: 300 });
    await live.next('conversation.updated', ({ slowModeSeconds }) => slowModeSeconds === 300);

    const tries = await Promise.all(['A', 'B'].map((text) => trySay(guests[0], party, text)));
    expect(tries.map(({ status }) => status).sort()).toEqual([200, 429]);
    const sent = tries.find(({ status }) => status === 200)!.body;
    expect(await say(guests[0], party, sent.body, { clientId: sent.clientId })).toEqual(sent);
    await guests[0].delete(`/messages/${sent.id}`);
    expect((await trySay(guests[0], party, 'C')).body.code).toBe('slow_mode');
    for (const text of ['One', 'Two']) await say(host, party, text);
    await server.advance(300_000);
    expect((await trySay(guests[0], party, 'C')).status).toBe(200);
  });

  it('keeps the chat to announcements, to which guests can still react', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    await setChatSettings(host, party, { announcementsOnly: true });
    expect((await detailOf(guests[0], party)).readOnly).toBe('announcements_only');
    expect((await trySay(guests[0], party, 'Hi')).status).toBe(403);
    expect((await react(guests[0], await say(host, party, 'Hi'), '👍')).reactions).toHaveLength(1);
    await setChatSettings(host, party, { announcementsOnly: false });
    expect((await trySay(guests[0], party, 'Hi')).status).toBe(200);
  });
});

describe('a withdrawn message', () => {
  it('is gone whichever request comes first, through a restart and after leaving', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [ana, ben] = guests;
    const [early, late, racing, kept] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
    const withdraw = (clientId: string) =>
      ana.call('DELETE /messages/by-client-id/:clientId', { params: { clientId } });

    await withdraw(early);
    await withdraw(kept);
    await server.restart();
    expect((await trySay(ana, party, 'Early', { clientId: early })).body.code).toBe('withdrawn');
    await say(ben, party, 'Not hers', { clientId: kept });
    await Promise.all([trySay(ana, party, 'Racing', { clientId: racing }), withdraw(racing)]);
    await say(ana, party, 'Late', { clientId: late });
    await rsvp(ana, party, 'not_going');
    for (const clientId of [late, late, kept]) await withdraw(clientId);
    expect(await textsOf(host, party)).toEqual(['Not hers']);
  });
});

describe('reports', () => {
  it('hide a message from all but its sender, who is told, until they are dismissed', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const reader = await server.signUp();
    await rsvp(reader, party);
    const message = await say(host, party, 'Disputed');
    const [senderLive, readerLive] = [await host.connect(), await reader.connect()];
    for (const guest of guests) await report(guest, 'message', message);

    const own = await historyOf(host, party);
    expect(own).toMatchObject([{ status: 'hidden', body: 'Disputed' }]);
    expect((await senderLive.next('message.status')).messages).toEqual(own);
    expect(await readerLive.next('message.status')).toMatchObject({
      status: 'hidden',
      messages: [{ body: null, sender: null }],
      lastMessage: null,
    });
    await resolve(await server.moderator(), message, 'dismiss');
    expect(await readerLive.next('message.status')).toMatchObject({
      status: 'sent',
      messages: await historyOf(reader, party),
      lastMessage: message,
    });
  });

  it('stop a hidden person from writing or reacting, a host too', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    await befriend(host, guests[1]);
    const direct = await openDirect(host, { userId: guests[1].id });
    const { id } = await say(host, party, 'Doors at ten');
    for (const reporter of await signUpMany(server, 3)) {
      for (const person of [host, guests[0]]) await report(reporter, 'user', person);
    }
    const refusals = [
      await trySay(host, direct, 'Hi'),
      await trySay(host, party, 'Hi'),
      await trySay(guests[0], party, 'Hi'),
      await guests[0].put(`/messages/${id}/reaction`, { emoji: '🔥' }),
    ];
    expect(refusals.map(({ body }) => body.code)).toEqual(refusals.map(() => 'account_hidden'));
  });
});

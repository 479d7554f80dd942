import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@nightlife/contract/limits';
import { expect, it } from 'vitest';
import { membersRoom } from '../../src/realtime/party-watchers';
import { socketsIn } from '../../src/realtime/rooms';
import { CROWD_SIZE } from '../../src/realtime/shared-writes';
import { sendMessage } from '../../src/services/chat/send-message';
import { userRoom } from '../../src/services/live/events';
import { transact } from '../../src/services/plumbing/transact';
import { ban, block, changesOf, openDirect, partyWithGuests, say } from '../support/partying';
import { befriend, idsOf } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

it('tells of a new name, a ban or a deletion only where the person shows', async () => {
  const { party, guests } = await partyWithGuests(server);
  const [speaker, reader, blocker] = guests;
  const [peer, outsider] = [await server.signUp(), await server.signUp()];
  await Promise.all([befriend(speaker, peer), block(blocker, speaker)]);
  await say(speaker, party, 'Hello');
  await say(speaker, await openDirect(speaker, { userId: peer.id }), 'Hello');
  const [readerLive, peerLive] = [await reader.connect(), await peer.connect()];
  const [blockerLive, outsiderLive] = [await blocker.connect(), await outsider.connect()];

  await speaker.put('/me', { displayName: 'New Name', birthDate: '1995-05-05', gender: 'woman' });
  for (const live of [readerLive, peerLive]) {
    expect(await live.next('chat.person')).toMatchObject({
      id: speaker.id,
      displayName: 'New Name',
    });
  }
  const { items } = await changesOf(reader, party, 1);
  expect(items).toMatchObject([{ sender: { displayName: 'New Name' } }]);
  expect((await readerLive.next('messages.changed')).messages).toEqual(items);
  await ban(await server.moderator(), speaker);
  expect((await readerLive.next('messages.changed')).messages).toMatchObject([
    { status: 'hidden' },
  ]);
  await speaker.delete('/me');
  expect((await readerLive.next('messages.changed')).messages).toMatchObject([
    { status: 'sent', sender: null, body: null },
  ]);
  expect((await peerLive.next('conversation.changed')).conversation.readOnly).toBe('peer_gone');

  await Promise.all([blockerLive.settle(), outsiderLive.settle()]);
  expect(JSON.stringify(blockerLive.events)).not.toContain('New Name');
  expect(outsiderLive.events).toEqual([]);
});

it("keeps a socket open past its token's end once it has sent a newer one", async () => {
  const [person, other] = [await server.signUp(), await server.signUp()];
  const [renewing, idle] = [await person.connect(), await person.connect()];
  await server.advance(14 * MINUTE_MS);
  await renewing.next('token.expiring');
  expect((await idle.send('token.renew', { token: other.accessToken })).ok).toBe(false);
  const { refreshToken } = person;
  const { accessToken } = await person.call('POST /auth/refresh', { body: { refreshToken } });
  expect(await renewing.send('token.renew', { token: accessToken })).toEqual({ ok: true });

  await server.advance(5 * MINUTE_MS);
  await idle.closed;
  expect(await renewing.send('members.watch', { conversationId: null })).toEqual({ ok: true });
});

it('keeps the names and shapes that other programs rely on', async () => {
  const { party, host, guests } = await partyWithGuests(server);
  const [guest] = guests;
  const { conversationId } = party;
  const messages = `/conversations/${conversationId}/messages`;
  const send = async (fields: object) =>
    (await host.post(messages, { clientId: randomUUID(), ...fields })).body;
  const live = await guest.connect();
  await guest.put('/devices', { token: 'phone', platform: 'web' });

  const notice = await send({ body: 'Doors at eleven', isAnnouncement: true });
  const card = { kind: 'party', id: party.id };
  const shared = await send({ card, replyToId: (await say(guest, party, 'Which one?')).id });
  expect(await live.next('announcement')).toMatchObject({ id: notice.id, card: null });
  await live.next('message.new', ({ id }) => id === shared.id);
  expect(idsOf(live.received('message.new'))).not.toContain(notice.id);
  expect((await server.nobody.get(`/dev/pushes?userId=${guest.id}`)).body.items).toMatchObject([
    { token: 'phone', conversationId },
    { token: 'phone', conversationId },
  ]);

  const reaction = `/messages/${shared.id}/reaction`;
  await guest.put(reaction, { emoji: '🔥' });
  expect((await guest.get(`${messages}?only=me&q=`)).body).toMatchObject({
    items: [
      { id: shared.id, body: null, card, reactions: [{ emoji: '🔥', count: 1, mine: true }] },
    ],
    nextCursor: null,
  });
  expect((await guest.request('DELETE', reaction, { emoji: '🔥' })).body.reactions).toEqual([]);

  await guest.put(`/conversations/${conversationId}/membership`, { lastReadSeq: notice.seq });
  expect((await guest.get('/conversations')).body.items).toMatchObject([
    { id: conversationId, kind: 'party', unreadCount: 1, isRequest: false },
  ]);
  await host.delete(`/messages/${shared.id}`);
  expect(await live.next('message.status')).toMatchObject({
    messageId: shared.id,
    conversationId,
    status: 'deleted',
  });
});

it('writes a burst to a crowd together, in order with what one member alone is sent', async () => {
  const { party, host, guests } = await partyWithGuests(server);
  const question = await say(guests[0], party, 'Where?');
  const live = await guests[0].connect();
  const { io } = server.running;
  const room = new Set([membersRoom(party.id)]);
  for (let n = 0; n < CROWD_SIZE; n++) await io.sockets.adapter.addAll(`extra ${n}`, room);
  const writes: number[] = [];
  socketsIn(io, userRoom(guests[0].id))[0]!.conn.on('flush', (packets: { data?: string }[]) =>
    writes.push(packets.filter(({ data }) => data?.includes('"message.new"')).length),
  );

  const texts = ['One', 'Two', 'Upstairs', 'Four', 'Five'];
  await transact(server.context, async (tx) => {
    for (const body of texts) {
      const replyToId = body === 'Upstairs' ? question.id : null;
      await sendMessage(tx, host, party.conversationId, {
        clientId: randomUUID(),
        body,
        replyToId,
      });
    }
  });
  await live.next('message.new', ({ body }) => body === 'Five');
  expect(live.received('message.new').map(({ body }) => body)).toEqual(texts);
  expect(writes.filter(Boolean).at(0)).toBeGreaterThanOrEqual(3);

  await say(host, party, 'Six');
  await live.next('message.new', ({ body }) => body === 'Six');
});

import { MINUTE_MS } from '@nightlife/contract/limits';
import { expect, it } from 'vitest';
import { ban, block, changesOf, openDirect, partyWithGuests, say } from '../support/partying';
import { befriend } from '../support/posting';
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

import { describe, expect, it } from 'vitest';
import {
  block,
  changesOf,
  chatsOf,
  detailOf,
  historyOf,
  openDirect,
  partyWithGuests,
  report,
  say,
  signUpMany,
  trySay,
} from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, idsOf, post, upload } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

describe('the list of chats', () => {
  it('orders by activity, and agrees on what is unread across devices', async () => {
    const {
      party,
      host,
      guests: [ana],
    } = await partyWithGuests(server);
    await befriend(ana, host);
    const direct = await openDirect(host, { userId: ana.id });
    expect(idsOf(await chatsOf(ana))).toEqual([party.conversationId]);
    const first = await say(host, party, 'One');
    await say(host, party, 'Two');
    await say(ana, party, 'Mine');
    await server.advance(1000);
    await say(host, direct, 'Psst');
    expect(await chatsOf(ana)).toMatchObject([
      { kind: 'direct', peer: { id: host.id }, party: null, unreadCount: 1 },
      { kind: 'party', peer: null, party: { id: party.id }, unreadCount: 2 },
    ]);

    const [thisDevice, otherDevice] = [
      await ana.connect(),
      await (await server.signIn(ana.email)).connect(),
    ];
    const mark = async (lastReadSeq: number) =>
      (await ana.put(`/conversations/${party.conversationId}/membership`, { lastReadSeq })).body;
    expect((await mark(first.seq)).unreadCount).toBe(1);
    const isReadMark = (update: object) => 'lastReadSeq' in update;
    expect((await otherDevice.next('conversation.updated', isReadMark)).lastReadSeq).toBe(
      first.seq,
    );
    await thisDevice.settle();
    expect(thisDevice.received('conversation.updated').filter(isReadMark)).toEqual([]);
    expect((await mark(0)).unreadCount).toBe(1);
    expect(await mark(1000)).toMatchObject({ unreadCount: 0, lastReadSeq: 3 });
  });
});

describe('a direct chat', () => {
  it('is one per pair, and opens between friends alone when there is no post', async () => {
    const [ana, ben, stranger] = (await signUpMany(server, 3)) as [Person, Person, Person];
    await befriend(ana, ben);
    const [first, second] = await Promise.all([
      openDirect(ana, { userId: ben.id }),
      openDirect(ben, { userId: ana.id }),
    ]);
    expect(first).toEqual(second);
    expect((await stranger.post('/conversations', { userId: ana.id })).status).toBe(403);
    expect((await ana.post('/conversations', { userId: ana.id })).status).toBe(422);
    expect((await trySay(stranger, first, 'Hello')).status).toBe(404);
    expect((await trySay(ana, first, 'Hear me', { isAnnouncement: true })).status).toBe(403);
  });

  it('gives a stranger three texts and no photo until the other replies', async () => {
    const [author, stranger] = (await signUpMany(server, 2)) as [Person, Person];
    const venue = await addVenue(author);
    const { id: postId, photoKey } = await post(author, venue);
    const chat = await openDirect(stranger, { postId });
    const photo = { photoKey: await upload(stranger) };
    expect((await trySay(stranger, chat, null, photo)).status).toBe(403);
    const opener = await say(stranger, chat, 'Still busy?', { quotedPostId: postId });
    expect(opener.quotedPost).toEqual({ id: postId, photoKey, venueName: venue.name });
    await stranger.call('DELETE /messages/:id', { params: opener });

    const tries = await Promise.all([1, 2, 3, 4].map((n) => trySay(stranger, chat, `${n}`)));
    expect(tries.map(({ status }) => status).sort()).toEqual([200, 200, 403, 403]);
    expect((await detailOf(stranger, chat)).readOnly).toBe('awaiting_reply');
    await say(author, chat, 'Yes');
    expect((await trySay(stranger, chat, null, photo)).status).toBe(200);
  });

  it('does not show a quoted post to someone who reported it, live or later', async () => {
    const [author, reader] = (await signUpMany(server, 2)) as [Person, Person];
    const quoted = await post(author, await addVenue(author));
    const chat = await openDirect(reader, { postId: quoted.id });
    await report(reader, 'post', quoted);
    const live = await reader.connect();
    await say(author, chat, 'Look again', { quotedPostId: quoted.id });

    const arrived = await live.next('message.new');
    expect(arrived).toMatchObject({ body: 'Look again', quotedPost: null });
    expect(await historyOf(reader, chat)).toEqual([arrived]);
  });

  it.each(['deleted', 'reported', 'erased with its author'] as const)(
    'takes the quote of a post that is %s off a device that catches up',
    async (fate) => {
      const [author, reader] = (await signUpMany(server, 2)) as [Person, Person];
      const quoted = await post(author, await addVenue(author));
      const chat = await openDirect(reader, { postId: quoted.id });
      const { id, changeSeq } = await say(reader, chat, 'Still on?', { quotedPostId: quoted.id });
      const live = await reader.connect();

      if (fate === 'reported') await report(reader, 'post', quoted);
      else await author.delete(fate === 'deleted' ? `/posts/${quoted.id}` : '/me');
      const { messages } = await live.next('messages.changed');
      const { items } = await changesOf(reader, chat, changeSeq);
      expect(items).toMatchObject([{ id, body: 'Still on?', quotedPost: null }]);
      expect(messages).toEqual(items);
    },
  );

  it('ends with a block, and stays ended after the unblock', async () => {
    const [ana, ben] = (await signUpMany(server, 2)) as [Person, Person];
    await befriend(ana, ben);
    const chat = await openDirect(ana, { userId: ben.id });
    const { photoKey } = await say(ana, chat, null, { photoKey: await upload(ana) });
    const live = await ben.connect();
    await block(ana, ben);

    expect(await live.next('conversation.lost')).toEqual({ ...chat, reason: 'direct_chat_ended' });
    expect((await ben.get(`/conversations/${chat.conversationId}`)).body.code).toBe(
      'direct_chat_ended',
    );
    expect((await ben.get(`/media/${photoKey}`)).status).toBe(404);
    expect((await ben.post('/conversations', { userId: ana.id })).status).toBe(404);
    await ana.delete(`/blocks/${ben.id}`);
    expect((await trySay(ben, chat, 'Hello?')).status).toBe(404);
    expect((await ben.post('/conversations', { userId: ana.id })).status).toBe(403);
    await befriend(ana, ben);
    expect(await openDirect(ben, { userId: ana.id })).toEqual(chat);
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  addDevice,
  block,
  changesOf,
  editParty,
  historyOf,
  openDirect,
  partyWithGuests,
  pushesTo,
  report,
  say,
  throwParty,
  trySay,
} from '../support/partying';
import { addVenue, befriend, post } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

describe('a card', () => {
  it('shows a post, a venue or a party, and follows it', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [ana, ben] = guests;
    await befriend(ana, ben);
    const chat = await openDirect(ana, { userId: ben.id });
    const shared = await post(host, party.venue);
    const live = await ben.connect();
    await addDevice(ben);
    await say(ana, chat, null, { card: { kind: 'post', id: shared.id } });
    await say(ana, chat, 'Here?', { card: { kind: 'venue', id: party.venue.id } });
    await say(ana, chat, null, { card: { kind: 'party', id: party.id } });

    expect((await historyOf(ben, chat)).map(({ card }) => card)).toMatchObject([
      {
        kind: 'post',
        id: shared.id,
        preview: { photoKey: shared.photoKey, taggedAt: shared.taggedAt },
      },
      { kind: 'venue', preview: { name: party.venue.name } },
      { kind: 'party', preview: { title: party.title, startsAt: party.startsAt } },
    ]);
    expect((await pushesTo(server, ben)).map(({ body }) => body)).toContain('Shared a party');
    await host.delete(`/posts/${shared.id}`);
    expect((await live.next('messages.changed')).messages).toMatchObject([
      { card: { preview: null } },
    ]);
    await editParty(host, party, { title: 'Day Shift' });
    expect((await live.next('messages.changed')).lastMessage).toMatchObject({
      card: { preview: { title: 'Day Shift' } },
    });
  });

  it('shows each reader only what they may see, live and later', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [blocker, reporter] = guests;
    const author = await server.signUp();
    const named = await post(author, party.venue);
    const unnamed = await post(author, party.venue, { named: false });
    const draft = await throwParty(server, host, { status: 'draft' });
    await Promise.all([block(blocker, author), report(reporter, 'post', unnamed)]);
    const readers = [host, ...guests];
    const sockets = await Promise.all(readers.map((reader) => reader.connect()));
    for (const { id } of [named, unnamed])
      await say(host, party, null, { card: { kind: 'post', id } });
    await say(host, party, null, { card: { kind: 'party', id: draft.id } });

    const histories = await Promise.all(readers.map((reader) => historyOf(reader, party)));
    expect(histories.map((history) => history.map(({ card }) => card?.preview !== null))).toEqual([
      [true, true, true],
      [false, true, false],
      [true, false, false],
      [true, true, false],
    ]);
    await Promise.all(sockets.map((live) => live.settle()));
    expect(sockets.map((live) => live.received('message.new'))).toEqual(histories);
    expect(JSON.stringify(histories)).not.toContain(author.id);
    for (const id of [draft.id, randomUUID()]) {
      expect((await trySay(blocker, party, null, { card: { kind: 'party', id } })).status).toBe(
        404,
      );
    }
  });

  it('of an unnamed post is the same from its author, and does not stir at a block', async () => {
    const { party, guests } = await partyWithGuests(server);
    const [author, other, reader] = guests;
    const card = {
      kind: 'post',
      id: (await post(author, party.venue, { named: false })).id,
    } as const;
    const own = await say(author, party, null, { card });
    const { changeSeq } = await say(other, party, null, { card });
    const [fromAuthor, fromOther] = await historyOf(reader, party);
    expect(fromAuthor!.card).toEqual(fromOther!.card);
    await block(reader, author);
    expect((await changesOf(reader, party, changeSeq)).items).toMatchObject([{ id: own.id }]);
  });
});

describe('an unnamed post', () => {
  it('opens no chat for a stranger, and answers a quote alike whoever is asked', async () => {
    const { guests } = await partyWithGuests(server);
    const [author, decoy, stranger] = guests;
    const venue = await addVenue(author);
    const { id: postId } = await post(author, venue, { named: false });
    expect((await stranger.post('/conversations', { postId })).status).toBe(403);

    for (const suspect of [author, decoy]) {
      const chat = await openDirect(stranger, { postId: (await post(suspect, venue)).id });
      await say(stranger, chat, 'Yours?', { quotedPostId: postId });
      await say(suspect, chat, 'Who knows', { quotedPostId: postId });
      expect(await historyOf(stranger, chat)).toMatchObject([
        { quotedPost: null },
        { quotedPost: null },
      ]);
    }
  });

  it('leaves the quotes made of it while it was named', async () => {
    const [author, stranger] = [await server.signUp(), await server.signUp()];
    const { id: postId } = await post(author, await addVenue(author));
    const chat = await openDirect(stranger, { postId });
    await say(stranger, chat, 'Still busy?', { quotedPostId: postId });
    const live = await stranger.connect();
    await author.put(`/posts/${postId}`, { named: false });
    const { messages } = await live.next('messages.changed');
    expect(messages).toMatchObject([{ quotedPost: null }]);
    expect(await historyOf(stranger, chat)).toEqual(messages);
  });
});

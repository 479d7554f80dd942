import { describe, expect, it } from 'vitest';
import { setMembership } from '../support/chatting';
import {
  addDevice,
  ban,
  chatsOf,
  detailOf,
  openDirect,
  pushesTo,
  say,
  trySay,
} from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, post } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

async function strangersChat() {
  const [author, stranger] = [await server.signUp(), await server.signUp({ displayName: 'Sol' })];
  const { id: postId } = await post(author, await addVenue(author));
  return { author, stranger, postId, chat: await openDirect(stranger, { postId }) };
}

describe("a stranger's chat", () => {
  it('is a request that alerts once, without its text, and counts the texts down', async () => {
    const { author, stranger, chat, postId } = await strangersChat();
    await addDevice(author);
    const live = await author.connect();
    expect(await detailOf(stranger, chat)).toMatchObject({ isRequest: false, textsLeft: 3 });
    await say(stranger, chat, 'Secret one');
    await say(stranger, chat, 'Secret two');

    expect((await detailOf(stranger, chat)).textsLeft).toBe(1);
    expect(
      (await trySay(stranger, chat, null, { card: { kind: 'post', id: postId } })).status,
    ).toBe(403);
    const listed = await chatsOf(author);
    expect(listed).toMatchObject([{ isRequest: true, textsLeft: null, unreadCount: 2 }]);
    expect(await pushesTo(server, author)).toMatchObject([
      { ...chat, title: 'Message request', body: 'Sol wants to message you.' },
    ]);
    await live.settle();
    expect(live.received('conversation.changed').at(-1)?.conversation).toEqual(listed[0]);
  });

  it.each(['accepting', 'replying', 'befriending'])('opens for both by %s', async (way) => {
    const { author, stranger, chat } = await strangersChat();
    for (const text of ['One', 'Two', 'Three']) await say(stranger, chat, text);
    const live = await stranger.connect();
    if (way === 'accepting') await setMembership(author, chat, { accepted: true });
    if (way === 'replying') await say(author, chat, 'Hi');
    if (way === 'befriending') await befriend(stranger, author);

    const { conversation } = await live.next('conversation.changed');
    expect(conversation).toMatchObject({ textsLeft: null, readOnly: null, canSendPhotos: true });
    expect((await detailOf(author, chat)).isRequest).toBe(false);
    await server.finishJobs();
    await addDevice(author);
    await say(stranger, chat, 'Four');
    expect(await pushesTo(server, author)).toMatchObject([{ title: 'Sol', body: 'Four' }]);
  });

  it('cannot be accepted by its sender', async () => {
    const { author, stranger, chat } = await strangersChat();
    await say(stranger, chat, 'One');
    expect((await setMembership(stranger, chat, { accepted: true })).textsLeft).toBe(2);
    expect((await detailOf(author, chat)).isRequest).toBe(true);
  });

  it('neither opens nor goes on when strangers may not message, unless it was accepted', async () => {
    const { author, stranger, chat, postId } = await strangersChat();
    const [other, friend] = [await server.signUp(), await server.signUp()];
    await befriend(author, friend);
    await author.put('/me/privacy', { strangersMayMessage: false });
    const open = (person: Person) => person.post('/conversations', { postId });

    expect(await open(other)).toMatchObject({ status: 403, body: { code: 'strangers_off' } });
    expect((await open(friend)).status).toBe(200);
    expect((await trySay(stranger, chat, 'Hello')).body.code).toBe('strangers_off');
    await setMembership(author, chat, { accepted: true });
    expect((await trySay(stranger, chat, 'Hello')).status).toBe(200);
  });

  it('goes with a ban of the other, and comes back when it is lifted', async () => {
    const { author, stranger, chat } = await strangersChat();
    const moderator = await server.moderator();
    await say(stranger, chat, 'One');
    const live = await author.connect();
    await ban(moderator, stranger);
    expect(await live.next('conversation.lost')).toEqual({ ...chat, reason: 'direct_chat_ended' });
    await moderator.delete(`/bans/${stranger.id}`);
    expect((await live.next('conversation.changed')).conversation).toEqual(
      await detailOf(author, chat),
    );
  });
});

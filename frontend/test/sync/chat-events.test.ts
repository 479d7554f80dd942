import { expect, it, onTestFinished, vi } from 'vitest';
import {
  membersOf,
  react,
  setChatSettings,
  setMembership,
} from '../../../backend/test/support/chatting';
import {
  ban,
  block,
  editParty,
  openDirect,
  report,
  resolve,
  rsvp,
  say,
} from '../../../backend/test/support/partying';
import { post } from '../../../backend/test/support/posting';
import { useServer as serverForFile } from '../../../backend/test/support/server';
import { prefetchHistory } from '../../src/queries/chat-history';
import { queryClient } from '../../src/queries/query-client';
import type { ChatHistory } from '../../src/services/chat/history';
import { startNotifications } from '../../src/services/push/notifications';
import { pushGateway } from '../../src/services/push/push-gateway';
import { currentAccount } from '../../src/services/session/account';
import { useBanners } from '../../src/store/slices/banner';
import { eventually } from './app';
import { fallQuiet, proveEvents } from './carried';
import { expectChatToBeFresh, openChatNight, rename } from './chat-night';
import { network } from './network';

vi.mock('../../src/services/push/alerts', () => import('../../src/services/push/alerts.web'));

vi.mock(
  '../../src/services/push/device-token',
  () => import('../../src/services/push/device-token.web'),
);

const server = serverForFile();
network.server = server;

async function openChat() {
  const night = await openChatNight(server, 4);
  return { ...night, isFresh: () => expectChatToBeFresh(night) };
}

async function openWithAlerts() {
  const night = await openChat();
  vi.stubGlobal('document', { hidden: false });
  const stop = startNotifications(currentAccount()!, pushGateway);
  onTestFinished(() => {
    stop();
    vi.stubGlobal('document', undefined);
    useBanners.setState({ notifications: [] });
  });
  const announce = (text: string) => say(night.host, night.party, text, { isAnnouncement: true });
  const showsBanners =
    (...texts: string[]) =>
    () =>
      expect(useBanners.getState().notifications).toMatchObject(
        texts.map((text) => ({ body: expect.stringContaining(text) })),
      );
  return { ...night, announce, showsBanners };
}

export const proven = proveEvents({
  async 'message.new'(carried) {
    const { party, me, stranger, friend, host, isFresh } = await openChat();
    await carried(async () => {
      const question = await say(me, party, 'When does it start?');
      await say(stranger, party, 'Hello all');
      await say(friend, party, `@${question.sender!.username} upstairs`);
      await say(host, party, 'At two', { replyToId: question.id });
    }, isFresh);
  },

  async announcement(carried) {
    const { party, host, isFresh } = await openChat();
    await carried(() => say(host, party, 'Doors open', { isAnnouncement: true }), isFresh);
  },

  async 'message.status'(carried) {
    const { party, host, friend, said, isFresh } = await openChat();
    const moderator = await server.moderator();
    await say(host, party, 'Set times', { isAnnouncement: true });
    const pinned = await say(host, party, 'Hello, free drinks', { isAnnouncement: true });
    const reply = await say(friend, party, 'Really?', { replyToId: pinned.id });
    await carried(async () => {
      await host.delete(`/messages/${pinned.id}`);
      await report(friend, 'message', said[0]!);
      await resolve(moderator, said[0]!, 'hide');
    }, isFresh);
    await carried(() => friend.delete(`/messages/${reply.id}`), isFresh);
  },

  async 'messages.changed'(carried) {
    const { party, stranger, isFresh } = await openChat();
    const leaver = await server.signUp();
    await rsvp(leaver, party);
    await say(leaver, party, 'Hello and goodbye');
    await carried(() => leaver.delete('/me'), isFresh);
    await carried(async () => ban(await server.moderator(), stranger), isFresh);
  },

  async 'reactions.changed'(carried) {
    const { host, stranger, friend, said, isFresh } = await openChat();
    await carried(
      () =>
        Promise.all([
          react(host, said[0]!, '🔥'),
          react(friend, said[0]!, '😂'),
          react(stranger, said[1]!, '🔥'),
        ]),
      isFresh,
    );
  },

  async 'reaction.mine'(carried) {
    const { me, said, isFresh } = await openChat();
    await carried(() => react(me, said[1]!, '❤️'), isFresh);
    await carried(() => react(me, said[1]!, null), isFresh);
  },

  async 'chat.person'(carried) {
    const { app, party, me, stranger, friend, said, isFresh } = await openChat();
    await say(friend, party, 'Same', { replyToId: said[0]!.id });
    await carried(
      () => rename(stranger, 'Renamed'),
      async () => {
        await isFresh();
        expect(app.screens.members).toEqual(await membersOf(me, party));
      },
    );
  },

  async 'conversation.changed'(carried) {
    const { app, party, me, host, stranger, isFresh } = await openChat();
    const { id: postId } = await post(me, party.venue);
    await carried(async () => {
      await say(stranger, await openDirect(stranger, { postId }), 'Nice photo');
      await host.put(`/conversations/${party.conversationId}/members/${me.id}`, { silenced: true });
    }, isFresh);
    expect(app.screens.requests).toHaveLength(1);
  },

  async 'conversation.updated'(carried) {
    const { party, me, host, isFresh } = await openChat();
    await carried(async () => {
      await rsvp(await server.signUp(), party);
      await setChatSettings(host, party, { slowModeSeconds: 30 });
      await editParty(host, party, { title: 'A new title' });
      await setMembership(me, party, { lastReadSeq: 2, muted: true });
    }, isFresh);
  },

  async 'conversation.lost'(carried) {
    const { app, party, me } = await openChat();
    await carried(
      () => rsvp(me, party, 'not_going'),
      () =>
        expect(app.screens).toMatchObject({
          chat: { lost: 'not_going' },
          list: [],
          members: undefined,
        }),
      { mayFetch: true },
    );
  },

  async 'members.changed'(carried) {
    const { app, party, me, host, stranger } = await openChat();
    const { lat, lng } = party.venue;
    await carried(
      async () => {
        await rsvp(await server.signUp(), party);
        await rsvp(stranger, party, 'not_going');
        await post(host, party.venue, { position: { lat, lng } });
      },
      async () => expect(app.screens.members).toEqual(await membersOf(me, party)),
    );
    expect(app.screens.members?.[0]).toMatchObject({ id: host.id, isHere: true });
  },

  async notification(carried) {
    const { announce, showsBanners } = await openWithAlerts();
    await carried(() => announce('First'), showsBanners('First'));
    await carried(() => announce('Second'), showsBanners('First', 'Second'));
  },

  async 'notification.withdrawn'(carried) {
    const { host, announce, showsBanners } = await openWithAlerts();
    await fallQuiet();
    const { id } = await announce('Free drinks');
    await eventually(showsBanners('Free drinks'));
    await carried(() => host.delete(`/messages/${id}`), showsBanners());
  },
});

it('keeps the saved history of a closed chat whatever others do', { timeout: 60_000 }, async () => {
  const { me, host, stranger, friend, isFresh } = await openChat();
  const direct = await openDirect(friend, { userId: me.id });
  await say(friend, direct, 'Keep this');
  await fallQuiet();
  await prefetchHistory(direct.conversationId);

  await rename(friend, 'Renamed');
  await block(stranger, me);
  await stranger.delete('/me');
  await rename(host, 'Host');
  await eventually(isFresh);

  const saved = queryClient.getQueryData<ChatHistory>(['chat-history', direct.conversationId]);
  expect(saved?.messages).toMatchObject([
    { body: 'Keep this', sender: { displayName: 'Renamed' } },
  ]);
});

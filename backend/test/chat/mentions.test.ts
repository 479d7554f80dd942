import { HOUR_MS } from '@nightlife/contract/limits';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { notifications } from '../../src/db/schema/notifications';
import { addExtras } from '../../src/dev/demo/big-chat';
import { findTexts, mentionableBy, setMembership } from '../support/chatting';
import {
  addDevice,
  block,
  detailOf,
  historyOf,
  partyWithGuests,
  pushesTo,
  rsvp,
  say,
} from '../support/partying';
import { befriend, idsOf } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

describe('a mention or a reply', () => {
  it('alerts its person, marks their row and fills their view, and tells nobody else', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [me, friend, other] = guests;
    await Promise.all(guests.map((guest) => addDevice(guest)));
    const [live, otherLive] = [await me.connect(), await other.connect()];
    const question = await say(me, party, 'Is there a cloakroom?');
    const answer = await say(host, party, 'Downstairs', { replyToId: question.id });
    await say(other, party, `Write to me@${me.username}.example`);
    await server.finishJobs();
    const call = await say(friend, party, `We are upstairs, @${me.username.toUpperCase()}.`);

    expect(await pushesTo(server, me)).toMatchObject([
      { title: party.title, body: 'Test Person: Downstairs', messageId: answer.id },
      { messageId: call.id, conversationId: party.conversationId },
    ]);
    expect((await detailOf(me, party)).forMeSeqs).toEqual([answer.seq, call.seq]);
    expect(await findTexts(me, party, { only: 'me' })).toEqual([call.body, answer.body]);
    await Promise.all([live.settle(), otherLive.settle()]);
    expect(live.received('message.new')).toEqual(await historyOf(me, party));
    expect(live.received('message.new').map(({ forMe }) => forMe)).toEqual([
      false,
      true,
      false,
      true,
    ]);
    expect(otherLive.received('message.new').at(-1)).toEqual(call);
    expect(await pushesTo(server, other)).toEqual([]);

    expect((await setMembership(me, party, { lastReadSeq: answer.seq })).forMeSeqs).toEqual([
      call.seq,
    ]);
    await friend.call('DELETE /messages/:id', { params: call });
    expect((await detailOf(me, party)).forMeSeqs).toEqual([]);
    const alert = await live.next('notification', ({ messageId }) => messageId === call.id);
    expect(await live.next('notification.withdrawn')).toEqual({ ids: [alert.id] });
  });

  it('alerts nobody who is outside, muted, blocked or unlisted for the sender', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [muted, blocker, unlisted] = guests;
    const [sender, outsider] = [await server.signUp(), await server.signUp()];
    const named = [...guests, outsider];
    await Promise.all([rsvp(sender, party), ...named.map((person) => addDevice(person))]);
    await setMembership(muted, party, { muted: true });
    await block(blocker, sender);
    await unlisted.put('/me/privacy', { listedAsGoing: false });
    await say(sender, party, named.map(({ username }) => `@${username}`).join(' '));

    for (const person of named) expect(await pushesTo(server, person)).toEqual([]);
    expect((await detailOf(muted, party)).forMeSeqs).toHaveLength(1);
    expect((await detailOf(unlisted, party)).forMeSeqs).toEqual([]);
    await say(host, party, `@${unlisted.username} your table is ready`);
    expect(await pushesTo(server, unlisted)).toHaveLength(1);
  });

  it('alerts ten people a message and thirty an hour, and more only from a host', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const crowd = await addExtras(server.context, party, 45);
    const alertsOf = async (sender: typeof host, from: number, to: number) => {
      const names = crowd.slice(from, to).map(({ username }) => `@${username}`);
      const { id } = await say(sender, party, names.join(' '));
      await server.finishJobs();
      return server.context.db.$count(notifications, eq(notifications.messageId, id));
    };
    expect(await alertsOf(guests[0], 0, 15)).toBe(10);
    expect(await alertsOf(guests[0], 10, 20)).toBe(10);
    expect(await alertsOf(guests[0], 20, 26)).toBe(6);
    expect(await alertsOf(guests[0], 30, 40)).toBe(4);
    expect(await alertsOf(guests[0], 0, 1)).toBe(1);
    expect(await alertsOf(guests[0], 40, 45)).toBe(0);
    for (const from of [0, 10, 20, 30]) expect(await alertsOf(host, from, from + 10)).toBe(10);
    await server.advance(HOUR_MS);
    expect(await alertsOf(guests[0], 40, 45)).toBe(5);
  });

  it("keeps a right-to-left name from turning the alert's text round", async () => {
    const { party, host } = await partyWithGuests(server);
    const noa = await server.signUp({ displayName: 'נועה' });
    await Promise.all([rsvp(noa, party), addDevice(host)]);
    await say(noa, party, '2 tickets left!', { replyToId: (await say(host, party, 'Any?')).id });
    expect(await pushesTo(server, host)).toMatchObject([
      { body: '\u2068נועה\u2069: 2 tickets left!' },
    ]);
  });
});

it('suggests hosts and friends first, by any part of a name, and never me or the unlisted', async () => {
  const { party, host, guests } = await partyWithGuests(server);
  const [me, friend, unlisted] = guests;
  const lena = await server.signUp({ displayName: 'Anna-Léna Aydın' });
  await Promise.all([rsvp(lena, party), befriend(me, friend)]);
  await unlisted.put('/me/privacy', { listedAsGoing: false });

  expect(idsOf(await mentionableBy(me, party))).toEqual([host.id, friend.id, lena.id]);
  for (const typed of ['lena', 'aydin', `@${lena.username}`]) {
    expect(idsOf(await mentionableBy(me, party, typed))).toEqual([lena.id]);
  }
});

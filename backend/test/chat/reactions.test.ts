import { describe, expect, it } from 'vitest';
import { addExtras } from '../../src/dev/demo/big-chat';
import { writeReactions } from '../../src/services/chat/reactions';
import { react } from '../support/chatting';
import {
  addDevice,
  changesOf,
  detailOf,
  historyOf,
  partyWithGuests,
  pushesTo,
  say,
} from '../support/partying';
import { useServer } from '../support/server';

const server = useServer();

describe('reactions', () => {
  it('are one a person, repeatable, and raise no unread count and no alert', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const [ana, ben] = guests;
    await addDevice(host);
    const message = await say(host, party, 'On at one');
    await Promise.all([ana, ana, ben, ben].map((guest) => react(guest, message, '🔥')));
    expect((await react(ben, message, '❤️')).reactions).toEqual([
      { emoji: '🔥', count: 1, mine: false },
      { emoji: '❤️', count: 1, mine: true },
    ]);
    await react(ben, message, null);
    await react(ben, message, null);

    const { items } = await changesOf(ana, party, message.changeSeq);
    expect(items).toMatchObject([{ reactions: [{ emoji: '🔥', count: 1, mine: true }] }]);
    expect(await detailOf(host, party)).toMatchObject({ unreadCount: 0, lastMessage: message });
    expect(await pushesTo(server, host)).toEqual([]);
    expect((await ana.put(`/messages/${message.id}/reaction`, { emoji: '🥒' })).status).toBe(422);
  });

  it('reach the members as one event for a burst', async () => {
    const { party, host } = await partyWithGuests(server);
    const crowd = await addExtras(server.context, party, 30);
    const message = await say(host, party, 'Encore?');
    const live = await host.connect();
    await writeReactions(
      server.context,
      crowd.map(({ id }) => ({ userId: id, messageId: message.id, emoji: '🙌' })),
    );
    expect(await live.next('reactions.changed')).toEqual({
      conversationId: party.conversationId,
      messages: [{ messageId: message.id, changeSeq: 31, counts: { '🙌': 30 } }],
    });
    await live.settle();
    expect(live.received('reactions.changed')).toHaveLength(1);
  });

  it('that share a transaction end as they would one by one, whoever is refused', async () => {
    const [first, second] = [await partyWithGuests(server), await partyWithGuests(server)];
    const [ana, ben] = first.guests;
    const here = await say(first.host, first.party, 'Here');
    const there = await say(second.host, second.party, 'There');
    await react(ben, here, '😂');
    const outcomes = await writeReactions(server.context, [
      { userId: ana.id, messageId: here.id, emoji: '👍' },
      { userId: ana.id, messageId: there.id, emoji: '👍' },
      { userId: second.host.id, messageId: there.id, emoji: '😮' },
      { userId: ben.id, messageId: here.id, emoji: '🔥' },
      { userId: ana.id, messageId: here.id, emoji: '🔥' },
      { userId: ben.id, messageId: here.id, emoji: null },
      { userId: ana.id, messageId: here.id, emoji: '🔥' },
    ]);

    expect(outcomes[1]).toMatchObject({ status: 404 });
    expect(outcomes[6]).toMatchObject({ reactions: [{ emoji: '🔥', count: 1, mine: true }] });
    expect(await historyOf(ana, first.party)).toEqual([outcomes[6]]);
    expect(await historyOf(ben, first.party)).toEqual([outcomes[5]]);
    expect(await historyOf(second.host, second.party)).toEqual([outcomes[2]]);
    expect((await say(ana, first.party, 'Next')).seq).toBe(7);
  });

  it('go with the account that made them', async () => {
    const { party, host, guests } = await partyWithGuests(server);
    const message = await say(host, party, 'Encore?');
    for (const guest of guests) await react(guest, message, '👍');
    const live = await host.connect();
    await guests[0].delete('/me');
    await live.next('reactions.changed', ({ messages }) => messages[0]?.counts['👍'] === 2);
    expect(await historyOf(host, party)).toMatchObject([{ reactions: [{ count: 2 }] }]);
  });
});

import { beforeAll, expect, it } from 'vitest';
import { placesHolding } from '../support/contents';
import {
  addDevice,
  ban,
  block,
  buyTicket,
  changesOf,
  detailOf,
  historyOf,
  openDirect,
  PAID_ENTRY,
  partyWithGuests,
  queuedReportOn,
  report,
  resolve,
  rsvp,
  say,
  throwParty,
  trySay,
} from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, post, upload } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
let moderator: Person;
beforeAll(async () => void (moderator = await server.moderator()));

it('leaves nothing of a person in any table or in the photo store', async () => {
  const {
    party,
    host,
    guests: [friend, foe, reporter],
  } = await partyWithGuests(server, PAID_ENTRY);
  const zelda = await server.signUp({
    displayName: 'Zelda Quux',
    username: 'zelda_quux',
    birthDate: '1987-03-21',
  });
  const keys = await Promise.all([1, 2, 3, 4, 5].map(() => upload(zelda)));
  const [avatarKey, postKey, chatKey, flyerKey] = keys;
  await zelda.call('PUT /me', { body: { displayName: 'Zelda Quux', avatarKey } });
  await Promise.all([addDevice(zelda, 'zelda-phone'), addDevice(friend), befriend(zelda, friend)]);
  await block(zelda, foe);
  const venue = await addVenue(zelda);
  await zelda.put(`/radar/venue/${venue.id}`);
  const own = await post(zelda, venue, { photoKey: postKey, caption: 'Zelda was here' });
  const liked = await post(friend, venue);
  await Promise.all([zelda.put(`/posts/${liked.id}/like`), friend.put(`/posts/${own.id}/like`)]);

  await rsvp(zelda, party);
  await buyTicket(zelda, party);
  const said = await say(zelda, party, 'Zelda says hello', { photoKey: chatKey });
  const reply = await say(friend, party, 'Hello back', { replyToId: said.id });
  await say(host, party, 'Doors at ten', { isAnnouncement: true });
  const direct = await openDirect(friend, { postId: own.id });
  await say(friend, direct, 'Nice one', { quotedPostId: own.id });
  await say(zelda, direct, 'Zelda whispers');

  const alone = await throwParty(server, zelda, {
    ...PAID_ENTRY,
    venueId: venue.id,
    flyerKey,
    description: 'Ask for Zelda',
  });
  const friendsOrder = await buyTicket(friend, alone);
  await throwParty(server, zelda, { venueId: venue.id, status: 'draft', title: "Zelda's secret" });
  const shared = await throwParty(server, zelda, {
    venueId: venue.id,
    coHosts: [{ username: host.username, role: 'manager' }],
  });
  await host.call('PUT /parties/:id/hosting', { params: shared });

  await report(zelda, 'post', liked, 'Zelda objects');
  await report(reporter, 'message', said, 'Zelda is rude');
  await report(reporter, 'party', alone, 'Zelda again');
  await report(reporter, 'user', zelda);
  await resolve(moderator, zelda, 'dismiss');
  await server.finishJobs();

  const traces = [zelda.id, zelda.email, 'zelda', '1987-03-21', ...keys];
  expect(await placesHolding(server.context, traces)).toEqual(
    expect.arrayContaining([
      'photo store',
      'users',
      'messages',
      'notifications',
      'reports',
      'orders',
      'moderator_actions',
    ]),
  );
  const live = await zelda.connect();
  await zelda.call('DELETE /me');
  await live.closed;
  await server.finishJobs();
  expect(await placesHolding(server.context, traces)).toEqual([]);

  expect(live.received('account.closed')).toEqual([{ reason: 'deleted' }]);
  expect((await zelda.get('/me')).status).toBe(401);
  expect((await friend.call('GET /posts/:id', { params: liked })).likeCount).toBe(0);
  const emptied = { id: said.id, status: 'sent', sender: null, body: null, photoKey: null };
  expect(await historyOf(friend, party)).toMatchObject([
    emptied,
    { replyTo: { sender: null, body: null } },
    {},
  ]);
  expect((await changesOf(friend, party, reply.changeSeq)).items.at(-1)).toMatchObject(emptied);
  expect(await detailOf(friend, direct)).toMatchObject({ peer: null, readOnly: 'peer_gone' });
  expect((await trySay(friend, direct, 'Hello?')).status).toBe(409);
  expect((await detailOf(friend, party)).memberCount).toBe(4);

  expect(await host.call('GET /parties/:id', { params: party })).toMatchObject({
    goingCount: 3,
    ticketTypes: [{ sold: 1 }],
  });
  expect(await host.call('GET /parties/:id', { params: shared })).toMatchObject({
    status: 'published',
    createdBy: host.id,
  });
  expect((await friend.call('GET /parties/:id', { params: alone })).status).toBe('cancelled');
  expect((await friend.call('GET /orders/:id', { params: friendsOrder })).status).toBe('refunded');
  expect((await queuedReportOn(moderator, liked))?.reportCount).toBe(1);

  await friend.call('DELETE /me');
  await server.finishJobs();
  expect(await placesHolding(server.context, [friend.id, direct.conversationId])).toEqual([]);
});

it('lets a banned person delete, and keeps the ban without keeping their address', async () => {
  const [banned, innocent] = [await server.signUp(), await server.signUp()];
  await ban(moderator, banned);
  await Promise.all([banned.call('DELETE /me'), innocent.call('DELETE /me')]);

  expect(await placesHolding(server.context, [banned.id, banned.email])).toEqual([]);
  await expect(server.signIn(banned.email)).rejects.toThrow(/403.*"banned":true/);
  expect((await server.signIn(innocent.email)).id).not.toBe(innocent.id);
});

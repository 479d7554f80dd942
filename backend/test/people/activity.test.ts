import { DAY_MS, HOUR_MS } from '@nightlife/contract/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { partyNews } from '../../src/db/schema/activity';
import {
  ban,
  block,
  buyTicket,
  editParty,
  PAID_ENTRY,
  report,
  rsvp,
  signUpMany,
  throwParty,
} from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, post } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();
let ana: Person;
let ben: Person;
let cleo: Person;

beforeEach(async () => {
  [ana, ben, cleo] = (await signUpMany(server, 3)) as [Person, Person, Person];
});

const rowsOf = async (person: Person) => (await person.call('GET /activity')).items;
const kindsOf = async (person: Person) => (await rowsOf(person)).map((row) => row.kind);
const like = (person: Person, { id }: { id: string }) => person.put(`/posts/${id}/like`);
const inHours = (hours: number) => new Date(+server.now() + hours * HOUR_MS).toISOString();

test('a request stays once it is accepted, and the one who asked gets the acceptance', async () => {
  await ben.put(`/friends/${ana.id}`);
  expect(await rowsOf(ana)).toMatchObject([
    { kind: 'friend_request', person: { id: ben.id, friendship: 'incoming' } },
  ]);
  expect(await rowsOf(ben)).toEqual([]);
  await ana.put(`/friends/${ben.id}`);
  expect(await rowsOf(ana)).toMatchObject([
    { kind: 'friend_request', person: { friendship: 'friends' } },
  ]);
  expect(await rowsOf(ben)).toMatchObject([{ kind: 'friend_accepted', person: { id: ana.id } }]);
});

test('likes are one row for each post, without one’s own or a blocked person’s', async () => {
  const liked = await post(ana, await addVenue(ana));
  for (const person of [ben, cleo, ana]) await like(person, liked);
  expect(await rowsOf(ana)).toMatchObject([
    { kind: 'like', post: { id: liked.id }, person: { id: cleo.id }, likerCount: 2 },
  ]);
  await block(cleo, ana);
  expect(await rowsOf(ana)).toMatchObject([{ person: { id: ben.id }, likerCount: 1 }]);
  await ben.delete(`/posts/${liked.id}/like`);
  expect(await rowsOf(ana)).toEqual([]);
});

test('a friend’s posts make one row for each visit, from the friendship on', async () => {
  const [bar, club, before] = [await addVenue(ben), await addVenue(ben), await addVenue(ben)];
  await post(ben, before);
  await befriend(ana, ben);
  await post(ben, before, { taggedAt: inHours(-20) });
  const [first, second, third] = [
    await post(ben, bar),
    await post(ben, bar),
    await post(ben, club, { named: false }),
  ];
  const visits = async () =>
    (await rowsOf(ana)).flatMap((row) => (row.kind === 'friend_out' ? row.post.id : []));
  expect(await visits()).toEqual([third.id, first.id]);
  await ben.delete(`/posts/${first.id}`);
  await report(ana, 'post', third);
  expect(await visits()).toEqual([second.id]);
});

test('a friend’s RSVP is a row while they are going', async () => {
  await befriend(ana, ben);
  const party = await throwParty(server, cleo);
  await rsvp(ben, party);
  expect((await rowsOf(ana))[0]).toMatchObject({ kind: 'friend_going', party: { id: party.id } });
  await rsvp(ben, party, 'not_going');
  expect(await kindsOf(ana)).toEqual(['friend_accepted']);
});

test.each([
  ['unfriending', ['like'], () => ben.delete(`/friends/${ana.id}`)],
  ['a block', [], () => block(ben, ana)],
  ['a ban', [], async () => ban(await server.moderator(), ben)],
  ['a deletion', [], () => ben.delete('/me')],
])('%s takes rows back', async (_, left, end) => {
  await befriend(ana, ben);
  const party = await throwParty(server, cleo);
  await like(ben, await post(ana, party.venue));
  await rsvp(ben, party);
  await post(ben, party.venue);
  expect(await kindsOf(ana)).toEqual(['friend_out', 'friend_going', 'like', 'friend_accepted']);
  await end();
  expect(await kindsOf(ana)).toEqual(left);
  expect((await ana.call('GET /activity')).unreadCount).toBe(left.length);
});

describe('parties', () => {
  test('a listing reaches those who followed the venue by then, while it stands', async () => {
    const venue = await addVenue(cleo);
    for (const follower of [ana, cleo]) await follower.put(`/radar/venue/${venue.id}`);
    await throwParty(server, cleo, { venueId: venue.id, status: 'draft' });
    const party = await throwParty(server, cleo, { venueId: venue.id });
    await ben.put(`/radar/venue/${venue.id}`);
    expect(await rowsOf(ana)).toMatchObject([{ kind: 'party_listed', party: { id: party.id } }]);
    expect([await rowsOf(ben), await rowsOf(cleo)]).toEqual([[], []]);
    await cleo.call('POST /parties/:id/cancel', { params: party });
    expect(await rowsOf(ana)).toEqual([]);
  });

  test('a move and a cancellation reach those who were going or had paid', async () => {
    const party = await throwParty(server, cleo, PAID_ENTRY);
    const latecomer = await server.signUp();
    await rsvp(ana, party);
    for (const buyer of [ana, ben]) await buyTicket(buyer, party);
    await editParty(cleo, party, { description: 'Only the words.' });
    expect(await kindsOf(ana)).toEqual([]);
    await editParty(cleo, party, { startsAt: inHours(2) });
    await rsvp(latecomer, party);
    await cleo.call('POST /parties/:id/cancel', { params: party });
    for (const guest of [ana, ben])
      expect(await kindsOf(guest)).toEqual(['party_cancelled', 'party_changed']);
    expect(await kindsOf(latecomer)).toEqual(['party_cancelled']);
  });
});

test('the read mark never moves back, nor past the present', async () => {
  const unread = async () => (await ana.call('GET /activity')).unreadCount;
  const mark = (seenAt: string) => ana.call('PUT /activity/seen', { body: { seenAt } });
  await ben.put(`/friends/${ana.id}`);
  expect(await unread()).toBe(1);
  await mark(inHours(5));
  await mark(inHours(-5));
  expect(await unread()).toBe(0);
  await cleo.put(`/friends/${ana.id}`);
  expect(await unread()).toBe(1);
});

test('rows last 30 days', async () => {
  await befriend(ana, ben);
  const venue = await addVenue(ana);
  await ana.put(`/radar/venue/${venue.id}`);
  await rsvp(ben, await throwParty(server, cleo, { venueId: venue.id }));
  await like(ben, await post(ana, venue));
  await post(ben, venue);
  await server.advance(29 * DAY_MS);
  expect(await rowsOf(ana)).toHaveLength(5);
  await server.advance(2 * DAY_MS);
  expect(await rowsOf(ana)).toEqual([]);
  expect(await server.context.db.$count(partyNews)).toBe(0);
});

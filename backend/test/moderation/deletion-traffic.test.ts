import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import type { Response } from '../support/client';
import { placesHolding } from '../support/contents';
import { eventually } from '../support/live-client';
import {
  buyTicket,
  openDirect,
  rsvp,
  say,
  signUpMany,
  throwParty,
  trySay,
} from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, befriend, post } from '../support/posting';
import { useServer } from '../support/server';

const server = useServer();

const ENTRY = {
  currency: 'EUR',
  ticketTypes: [{ name: 'Entry', priceMinor: 1500, quantity: 5000 }],
};

/** Friends who each host a party and have a post, and who all go to, buy for and like the others'. */
async function entangle(count: number) {
  const people = await signUpMany(server, count);
  const venue = await addVenue(people[0]!);
  const posts = await Promise.all(people.map((person) => post(person, venue)));
  const parties = await Promise.all(
    people.map((person) => throwParty(server, person, { venueId: venue.id, ...ENTRY })),
  );
  const chats = new Map<Person, { conversationId: string }[]>(
    people.map((one) => [one, [...parties]]),
  );
  for (const [index, person] of people.entries()) {
    for (const other of people.slice(0, index)) {
      await befriend(person, other);
      const chat = await openDirect(person, { userId: other.id });
      for (const member of [person, other]) chats.get(member)!.push(chat);
    }
  }
  await Promise.all(
    people.map(async (person) => {
      for (const { id } of posts) await person.call('PUT /posts/:id/like', { params: { id } });
      for (const party of parties) {
        await rsvp(person, party);
        await buyTicket(person, party);
      }
      for (const chat of chats.get(person)!) await say(person, chat, 'Hello');
    }),
  );
  return { people, posts, parties, chats };
}

type Write = (turn: number) => Promise<Response>;

function writesOf(
  person: Person,
  { posts, parties, chats }: Awaited<ReturnType<typeof entangle>>,
): Write[] {
  const pick = <Item>(items: Item[], turn: number) => items[turn % items.length]!;
  const isOn = (turn: number) => Math.floor(turn / parties.length) % 2 === 1;
  return [
    (turn) => person[isOn(turn) ? 'put' : 'delete'](`/posts/${pick(posts, turn).id}/like`),
    async (turn) => {
      const chat = pick(chats.get(person)!, turn);
      const latest = await person.get(`/conversations/${chat.conversationId}/messages`);
      return trySay(person, chat, 'Still here', { replyToId: latest.body.items?.[0]?.id });
    },
    async (turn) => {
      const sent = await trySay(person, pick(chats.get(person)!, turn), 'Oops');
      return sent.status === 200 ? person.delete(`/messages/${sent.body.id}`) : sent;
    },
    (turn) =>
      person.put(`/parties/${pick(parties, turn).id}/rsvp`, {
        status: isOn(turn) ? 'going' : 'not_going',
      }),
    (turn) => {
      const { id: partyId, ticketTypes } = pick(parties, turn);
      const item = { kind: 'ticket', itemId: ticketTypes[0]!.id, quantity: 1 };
      return person.post('/orders', { clientId: randomUUID(), partyId, ...item });
    },
  ];
}

async function wrongCounts() {
  const { rows } = await server.context.db.execute(sql`
    select 'likes' as count, id from posts
      where like_count <> (select count(*) from likes where post_id = posts.id)
    union all select 'going', id from parties where going_count <>
      (select count(*) from rsvps where party_id = parties.id and status = 'going')
    union all select 'members', id from conversations where member_count <>
      (select count(*) from memberships where conversation_id = conversations.id and active)
    union all select 'sold', id from offers where sold <>
      (select coalesce(sum(quantity), 0) from orders where item_id = offers.id and status = 'paid')`);
  return rows;
}

it('deletes several accounts at once amid likes, messages, RSVPs and orders', async () => {
  const scene = await entangle(5);
  const leavers = scene.people.slice(0, 3);
  const statuses: number[] = [];
  let isOver = false;
  const writes = scene.people.flatMap((person) => writesOf(person, scene));
  const traffic = writes.map(async (write, first) => {
    for (let turn = first; !isOver; turn++) statuses.push((await write(turn)).status);
  });
  await eventually(() => expect(statuses.length).toBeGreaterThan(writes.length));
  const deletions = await Promise.all(leavers.map((leaver) => leaver.delete('/me')));
  isOver = true;
  await Promise.all(traffic);
  await server.finishJobs();

  expect(deletions.map(({ status }) => status)).toEqual([204, 204, 204]);
  expect(statuses.filter((status) => status >= 500)).toEqual([]);
  expect(await wrongCounts()).toEqual([]);
  expect(
    await placesHolding(
      server.context,
      leavers.map(({ id }) => id),
    ),
  ).toEqual([]);
});

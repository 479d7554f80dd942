import { randomUUID } from 'node:crypto';
import type { ClientEvents } from '@nightlife/contract/events';
import { HOUR_MS } from '@nightlife/contract/limits';
import type { Post } from '@nightlife/contract/schemas/post';
import fc from 'fast-check';
import { expect } from 'vitest';
import { addDevice, editParty, say, throwParty, trySay } from '../support/partying';
import type { Person } from '../support/person';
import { addVenue, idsOf, newTown, north, postInput } from '../support/posting';
import type { TestServer } from '../support/server';

export const PEOPLE = 5;

/** Found in no other text, so that a search for it finds the person alone. */
const newName = () => `N${randomUUID().replaceAll('-', '').slice(0, 14)}`;

/** Two parties, a venue with unnamed posts alone, and people who watch all of it. */
export async function openNight(server: TestServer, isListed: boolean[]) {
  const town = newTown();
  const host = await server.signUp();
  const venues = await Promise.all(
    [0, 1000, 2000].map((metres) => addVenue(host, north(town, metres))),
  );
  const people = await Promise.all(isListed.map(() => server.signUp({ displayName: newName() })));
  for (const [index, person] of people.entries()) {
    await addDevice(person);
    await person.put('/me/privacy', { listedAsGoing: isListed[index] });
    for (const { id } of venues) await person.put(`/radar/venue/${id}`, { alertWhenPacked: true });
  }
  const parties = await Promise.all(
    venues.slice(0, 2).map(async ({ id }) => {
      const party = await throwParty(server, host, { venueId: id, title: newName() });
      return { ...party, welcome: await say(host, party, 'Welcome') };
    }),
  );
  const night = {
    server,
    town,
    host,
    venues,
    hideout: venues[2]!,
    parties,
    people,
    posts: [] as Post[],
    directChatIds: new Set<string>(),
    names: new Map(
      people.map((person) => [person.id, [person.id, person.username, person.displayName]]),
    ),
    /** Each entry is a person's id and a party's. */
    spoken: new Set<string>(),
    sockets: await Promise.all(people.map((person) => person.connect())),
  };
  await watchEverything(night);
  return night;
}

export type Night = Awaited<ReturnType<typeof openNight>>;

type Watches = Pick<ClientEvents, Extract<keyof ClientEvents, `${string}.watch`>>;
type Watchable = Record<'venues' | 'posts' | 'people', { id: string }[]> & {
  parties: { id: string; conversationId: string }[];
  sockets: Awaited<ReturnType<Person['connect']>>[];
};

async function watchEverything({ venues, posts, parties, people, sockets }: Watchable) {
  const [venueIds, postIds, partyIds, userIds] = [
    idsOf(venues),
    idsOf(posts),
    idsOf(parties),
    idsOf(people),
  ];
  for (const [index, socket] of sockets.entries()) {
    const watches: Watches = {
      'feed.watch': { scope: 'global', places: true },
      'screens.watch': { venueIds, postIds, partyIds, countedPostIds: postIds, radar: true },
      'profiles.watch': { userIds },
      'members.watch': { conversationId: parties[index % 2]!.conversationId },
      'parties.watch': { area: { scope: 'global' }, mine: true },
    };
    for (const [name, payload] of Object.entries(watches)) {
      const answer = await socket.send(name, payload);
      // Only a member may watch a chat's list.
      if (!answer.ok) expect(name, answer.message).toBe('members.watch');
    }
  }
}

interface Cast {
  me: Person;
  other: Person;
  party: Night['parties'][number];
  post: Post | undefined;
  ownPost: Post | undefined;
  pick: number;
}

async function publish(night: Night, { me, pick }: Cast, named: boolean) {
  const venue = night.venues[pick % (named ? 2 : 3)]!;
  const taggedAt = new Date(+night.server.now() - (pick % 5 === 0 ? 8 : 0) * HOUR_MS).toISOString();
  const occupancy = pick % 4 === 0 ? 'quiet' : 'packed';
  const input = await postInput(me, venue, { named, taggedAt, occupancy, position: venue });
  const { status, body } = await me.post('/posts', input);
  if (status < 300) night.posts.push(body);
  await watchEverything(night);
}

async function join(night: Night, { me, party }: Cast) {
  await me.put(`/parties/${party.id}/rsvp`, { status: 'going' });
  await watchEverything(night);
}

async function writeTo(night: Night, me: Person, opening: object, fields: object) {
  const { status, body } = await me.post('/conversations', opening);
  if (status >= 300) return;
  night.directChatIds.add(body.id);
  await trySay(me, { conversationId: body.id }, 'Hi', fields);
}

async function speak(night: Night, { me, party }: Cast, attempt: Promise<{ status: number }>) {
  if ((await attempt).status < 300) night.spoken.add(me.id + party.id);
}

const reportOn = (me: Person, targetKind: string, targetId?: string) =>
  me.post('/reports', { targetKind, targetId, reason: 'Spam' });

/** Each has its weight. The server may refuse any of them. */
const ACTIONS = {
  postNamed: [3, (night, cast) => publish(night, cast, true)],
  postUnnamed: [6, (night, cast) => publish(night, cast, false)],
  unname: [1, (_, { me, ownPost }) => ownPost && me.put(`/posts/${ownPost.id}`, { named: false })],
  deletePost: [1, (_, { me, ownPost }) => ownPost && me.delete(`/posts/${ownPost.id}`)],
  like: [3, (_, { me, post }) => post && me.put(`/posts/${post.id}/like`)],
  go: [8, join],
  leave: [1, (_, { me, party }) => me.put(`/parties/${party.id}/rsvp`, { status: 'not_going' })],
  ask: [2, (_, { me, other }) => me.put(`/friends/${other.id}`)],
  befriend: [
    2,
    async (_, { me, other }) => {
      await me.put(`/friends/${other.id}`);
      await other.put(`/friends/${me.id}`);
      await me.put(`/friends/${other.id}/bell`, { alertWhenOut: true });
    },
  ],
  unfriend: [2, (_, { me, other }) => me.delete(`/friends/${other.id}`)],
  block: [2, (_, { me, other }) => me.put(`/blocks/${other.id}`)],
  unblock: [1, (_, { me, other }) => me.delete(`/blocks/${other.id}`)],
  reportPerson: [1, (_, { me, other }) => reportOn(me, 'user', other.id)],
  reportPost: [1, (_, { me, post }) => reportOn(me, 'post', post?.id)],
  setPrivacy: [
    2,
    (_, { me, pick }) =>
      me.put('/me/privacy', {
        findableByName: pick % 2 === 0,
        listedAsGoing: pick % 3 === 0,
        strangersMayMessage: pick % 5 > 1,
      }),
  ],
  rename: [
    3,
    (night, { me }) => {
      const displayName = newName();
      night.names.get(me.id)!.push(displayName);
      return me.put('/me', { displayName });
    },
  ],
  mention: [
    1,
    (night, cast) => speak(night, cast, trySay(cast.me, cast.party, `@${cast.other.username}`)),
  ],
  react: [
    1,
    (night, cast) =>
      speak(
        night,
        cast,
        cast.me.put(`/messages/${cast.party.welcome.id}/reaction`, { emoji: '🔥' }),
      ),
  ],
  messageAuthor: [
    2,
    (night, { me, post }) => writeTo(night, me, { postId: post?.id }, { quotedPostId: post?.id }),
  ],
  sendCard: [
    2,
    (night, { me, other, post }) =>
      writeTo(night, me, { userId: other.id }, { card: { kind: 'post', id: post?.id } }),
  ],
  announce: [1, (night, { party }) => say(night.host, party, 'Doors', { isAnnouncement: true })],
  moveParty: [
    1,
    (night, { party, pick }) =>
      editParty(night.host, party, {
        endsAt: new Date(Date.parse(party.endsAt) + pick * 60_000).toISOString(),
      }),
  ],
} satisfies Record<string, [number, (night: Night, cast: Cast) => unknown]>;

const names = Object.keys(ACTIONS) as (keyof typeof ACTIONS)[];

export const step = fc.noBias(
  fc.record({
    action: fc.constantFrom(
      ...names.flatMap((name) => Array<typeof name>(ACTIONS[name][0]).fill(name)),
    ),
    who: fc.nat(PEOPLE - 1),
    pick: fc.nat(119),
  }),
);

export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

export async function perform(night: Night, { action, who, pick }: Step) {
  const me = night.people[who]!;
  const oneOf = <Item>(items: Item[]) => items[pick % items.length];
  await ACTIONS[action][1](night, {
    me,
    pick,
    other: oneOf(night.people.filter((person) => person !== me))!,
    party: oneOf(night.parties)!,
    post: oneOf(night.posts),
    ownPost: oneOf(night.posts.filter(({ author }) => author?.id === me.id)),
  });
}

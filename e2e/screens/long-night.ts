import { randomUUID } from 'node:crypto';
import { TEXT_LIMITS } from '@nightlife/contract/limits';
import { drawPhoto } from '../../backend/src/dev/pictures/photo';
import {
  ban,
  block,
  openDirect,
  report,
  resolve,
  rsvp,
  say,
} from '../../backend/test/support/partying';
import type { Person } from '../../backend/test/support/person';
import { befriend, post, upload } from '../../backend/test/support/posting';
import type { AppServer } from '../support/app-server';
import { BERLIN } from '../support/feed';
import { berlinTime } from '../support/night-out';

export const NOW = berlinTime('11T22:00');

/** Every text that a user wrote holds this, which tells it from the app's own words. */
export const USER_TEXT = 'wolfeschlegel';

/** As long as the limit allows, and beginning with more than a line that cannot wrap. */
function longest(kind: keyof typeof TEXT_LIMITS, lead: string) {
  const filler = `${USER_TEXT}steinhausenbergerdorff and more words that go on until sunrise `;
  return (lead + filler.repeat(40)).slice(0, TEXT_LIMITS[kind]).trim();
}

/** Fills in a path such as `/venues/:venue`. */
export const fillIn = (ids: Record<string, string>) => (path: string) =>
  path.replace(/:(\w+)/g, (_, name: string) => ids[name]!);

async function castOf(server: AppServer) {
  const signUp = (name: string) =>
    server.signUp({
      email: `${longest('displayName', name.toLowerCase())}@example.com`,
      displayName: longest('displayName', name),
      username: longest('displayName', name.toLowerCase()),
    });
  return {
    guest: await signUp('Guest'),
    host: await signUp('Host'),
    friend: await signUp('Friend'),
    stranger: await signUp('Stranger'),
    blocked: await signUp('Blocked'),
    banned: await signUp('Banned'),
    newcomer: await signUp('Newcomer'),
    unfinished: await server.signIn(),
    moderator: await server.moderator(),
  };
}

/** An alert that is still due would show as a banner in whichever test came first. */
async function setAlerts({ guest, host, stranger }: Record<string, Person>, isOn: boolean) {
  const body = { directMessages: isOn, partyUpdates: isOn, venueAlerts: isOn, friends: isOn };
  for (const person of [guest, host, stranger])
    await person!.call('PUT /me/notifications', { body });
}

async function listParty(host: Person, venueId: string, coHost: Person, flyer: Buffer) {
  return host.call('POST /parties', {
    body: {
      clientId: randomUUID(),
      venueId,
      title: longest('partyTitle', 'Party'),
      description: longest('partyDescription', 'About'),
      flyerKey: await upload(host, flyer),
      startsAt: berlinTime('11T23:00'),
      endsAt: berlinTime('12T06:00'),
      status: 'published',
      coHosts: [{ username: coHost.username, role: 'performer' }],
      currency: 'EUR',
      ticketTypes: [{ name: longest('offerName', 'Ticket'), priceMinor: 123_450, quantity: 500 }],
      tablePackages: [
        {
          name: longest('offerName', 'Table'),
          priceMinor: 950_000,
          minSpendMinor: 990_000,
          capacity: 12,
          quantity: 3,
        },
      ],
    },
  });
}

/** One night with something on every screen, and every name and text at its limit. */
export async function longNight(server: AppServer) {
  await server.setClock(NOW);
  const people = await castOf(server);
  const { guest, host, friend, stranger, moderator } = people;
  await setAlerts(people, false);
  const venue = await host.call('POST /venues', {
    body: { ...BERLIN, name: longest('venueName', 'Venue'), address: longest('address', 'Street') },
  });

  const tags = { occupancy: 'packed', vibe: 'lively' } as const;
  const photo = await drawPhoto({ ...tags, seed: 'long', room: 'club', palette: 'magenta' });
  const postBy = async (author: Person) =>
    post(author, venue, {
      ...tags,
      photoKey: await upload(author, photo),
      caption: longest('caption', 'Caption'),
      music: longest('music', 'Music'),
      genderRatioWomenPct: 100,
      position: { ...BERLIN, accuracyM: 10 },
    });
  const hiddenPost = await postBy(stranger);
  const reportedPost = await postBy(stranger);
  const ownPost = await postBy(guest);
  const friendsPost = await postBy(friend);

  await friend.call('PUT /posts/:id/like', { params: ownPost });
  await befriend(guest, friend);
  await stranger.call('PUT /friends/:userId', { params: { userId: guest.id } });
  await guest.call('PUT /radar/:kind/:id', { params: { kind: 'venue', id: venue.id } });
  await host.call('PUT /radar/:kind/:id', { params: { kind: 'venue', id: venue.id } });
  await block(guest, people.blocked);
  await ban(moderator, people.banned);
  await report(host, 'post', hiddenPost);
  await resolve(moderator, hiddenPost, 'hide');
  await report(host, 'post', reportedPost, longest('reportReason', 'Reason'));

  const party = await listParty(host, venue.id, friend, photo);
  await friend.call('PUT /parties/:id/hosting', { params: { id: party.id } });
  await rsvp(guest, party);
  await rsvp(stranger, party);
  const pinned = await say(host, party, longest('message', 'Pinned'), { isAnnouncement: true });
  await say(guest, party, longest('caption', 'Reply'), { replyToId: pinned.id });
  const latest = await say(stranger, party, longest('caption', 'Latest'));
  // The chat then opens at its end, whichever test has been there before.
  for (const reader of [guest, host]) {
    await reader.call('PUT /conversations/:id/membership', {
      params: { id: party.conversationId },
      body: { lastReadSeq: latest.seq },
    });
  }
  const direct = await openDirect(friend, { postId: ownPost.id });
  await say(friend, direct, `Long${USER_TEXT}${'\nand on'.repeat(25)}`);
  await say(friend, direct, longest('caption', 'Hello'), { quotedPostId: ownPost.id });

  const order = (buyer: Person, kind: 'ticket' | 'table', { id }: { id: string }) =>
    buyer.call('POST /orders', {
      body: { clientId: randomUUID(), partyId: party.id, kind, itemId: id, quantity: 10 },
    });
  const paidOrder = await order(guest, 'ticket', party.ticketTypes[0]!);
  await server.nobody.call('POST /dev/payments/:orderId', {
    params: { orderId: paidOrder.id },
    body: { result: 'paid' },
  });
  const unpaidOrder = await order(stranger, 'ticket', party.ticketTypes[0]!);

  // Setting the clock waits for the jobs that would send the alerts.
  await server.setClock(NOW);
  await setAlerts(people, true);

  const ids = {
    venue: venue.id,
    post: friendsPost.id,
    ownPost: ownPost.id,
    friend: friend.id,
    party: party.id,
    chat: party.conversationId,
    direct: direct.conversationId,
    order: paidOrder.id,
    unpaidOrder: unpaidOrder.id,
  };
  return { people, urlOf: fillIn(ids) };
}

export type LongNight = Awaited<ReturnType<typeof longNight>>;

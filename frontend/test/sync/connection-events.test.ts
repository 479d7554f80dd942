import { MINUTE_MS } from '@nightlife/contract/limits';
import { expect, it } from 'vitest';
import { eventsLost } from '../../../backend/src/services/plumbing/signals';
import { addVenue, post, wholeFeed } from '../../../backend/test/support/posting';
import { useServer as serverForFile } from '../../../backend/test/support/server';
import { queuePost } from '../../src/queries/post-outbox';
import { useVenuePosts } from '../../src/queries/posts';
import { deliverLiveEvent } from '../../src/services/connection/live-events';
import { discardItem } from '../../src/services/outbox/outbox';
import { useOutbox } from '../../src/store/slices/outbox';
import { useSession } from '../../src/store/slices/session';
import { eventually, openApp } from './app';
import { fallQuiet, proveEvents } from './carried';
import { PHOTO_URI } from './feed-night';
import { network } from './network';

const server = serverForFile();

async function openVenue() {
  const [me, other] = await Promise.all([server.signUp(), server.signUp()]);
  const venue = await addVenue(other);
  const app = await openApp(me, function useScreens() {
    return useVenuePosts(venue.id).data?.map(({ id }) => id);
  });
  return { app, me, other, venue };
}

export const proven = proveEvents({
  async 'token.expiring'(carried) {
    const { app, other, venue } = await openVenue();
    const { socket } = network;
    await carried(
      () => server.advance(14 * MINUTE_MS),
      () => expect(network.sent).toContain('token.renew'),
      { mayFetch: true },
    );
    await fallQuiet();

    await server.advance(5 * MINUTE_MS);
    const { id } = await post(other, venue);
    await eventually(() => expect(app.screens).toEqual([id]));
    expect(socket?.connected).toBe(true);
  },

  async 'account.closed'(carried) {
    const { me } = await openVenue();
    const laptop = await server.signIn(me.email);
    await carried(
      () => laptop.call('DELETE /me'),
      () => expect(useSession.getState().status).toBe('signed_out'),
      { mayFetch: true },
    );
  },

  async resync(carried) {
    const { app, other, venue } = await openVenue();
    await fallQuiet();
    const socket = network.socket!.offAny(deliverLiveEvent);
    const missed = new Promise((resolve) => socket.once('post.new', resolve));
    const [{ id }] = await Promise.all([post(other, venue), missed]);
    socket.onAny(deliverLiveEvent);
    expect(app.screens).toEqual([]);
    await carried(
      () => eventsLost.send(server.context, null),
      () => expect(app.screens).toEqual([id]),
      { mayFetch: true },
    );
  },
});

it.each([
  ['before it is sent', () => (network.isDown = true), ''],
  ['while its photo is on the way', () => (network.replyDelayMs = 200), 'POST /media'],
  ['once its request has left', () => (network.replyDelayMs = 200), 'POST /posts'],
])(
  'a post that is discarded %s is gone for everyone',
  { timeout: 120_000 },
  async (_, slowDown, awaited) => {
    const { app, other, venue } = await openVenue();
    slowDown();
    const before = network.requests.length;
    await queuePost({ venue, occupancy: 'busy', vibe: 'wild', photoUri: PHOTO_URI });
    const { id } = useOutbox.getState().items[0]!;
    if (awaited) await eventually(() => expect(network.requests.slice(before)).toContain(awaited));

    await discardItem(id);
    await fallQuiet();

    const published = await wholeFeed(other, { scope: 'global' });
    expect(published.filter((one) => one.venue.id === venue.id)).toEqual([]);
    await eventually(() => expect(app.screens).toEqual([]));
  },
);

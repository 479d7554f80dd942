import type { Radar } from '@nightlife/contract/schemas/radar';
import { expect } from 'vitest';
import {
  ban,
  block,
  editParty,
  rsvp,
  signUpMany,
  throwParty,
} from '../../../backend/test/support/partying';
import type { Person } from '../../../backend/test/support/person';
import { addVenue, befriend, idsOf, post } from '../../../backend/test/support/posting';
import { useServer as serverForFile } from '../../../backend/test/support/server';
import { agedRadar, radarRows } from '../../src/components/radar/radar-rows';
import { useActivity, useUnreadActivity } from '../../src/queries/activity';
import { useFriendRequests } from '../../src/queries/people';
import { useProfile, useUserPosts } from '../../src/queries/profiles';
import { useLiveRadar } from '../../src/queries/radar';
import { openApp } from './app';
import { proveEvents } from './carried';
import { network } from './network';

const server = serverForFile();
network.server = server;

const ownAccess = { mayFetch: true };

/** My Radar, the requests, Activity and Ben's profile are open. Ben is a friend; Cleo is not. */
async function openScreens() {
  const [me, ben, cleo] = (await signUpMany(server, 3)) as [Person, Person, Person];
  await befriend(me, ben);
  const venue = await addVenue(cleo);
  const app = await openApp(me, () => ({
    radar: useLiveRadar(true).data,
    requests: useFriendRequests().data,
    activity: useActivity().data?.items,
    unreadCount: useUnreadActivity(),
    profile: useProfile(ben.id, true),
    grid: useUserPosts(ben.id).data,
  }));

  async function expectFresh() {
    const now = +server.now();
    const shown = (radar: Radar) => radarRows(agedRadar(radar, now), now);
    const { items, unreadCount } = await me.call('GET /activity');
    const profile = await me.get(`/users/${ben.id}`);
    const { screens } = app;
    expect(shown(screens.radar!)).toEqual(shown(await me.call('GET /radar')));
    expect(screens.requests).toEqual((await me.call('GET /friend-requests')).items);
    expect([screens.activity, screens.unreadCount]).toEqual([items, unreadCount]);
    expect(screens.profile.error ? null : screens.profile.data).toEqual(
      profile.status === 200 ? profile.body : null,
    );
    if (profile.status !== 200) return;
    expect(idsOf(screens.grid!)).toEqual(
      idsOf((await me.call('GET /users/:id/posts', { params: ben })).items),
    );
  }
  return { me, ben, cleo, venue, expectFresh };
}

export const proven = proveEvents({
  async 'radar.person'(carried) {
    const { me, ben, cleo, venue, expectFresh } = await openScreens();
    const party = await throwParty(server, cleo);
    await carried(
      () => Promise.all([cleo.put(`/friends/${me.id}`), post(ben, venue), rsvp(ben, party)]),
      expectFresh,
    );
    const second = await post(ben, await addVenue(ben), { named: false });
    await carried(async () => {
      for (const person of [ben, cleo]) await person.put('/me', { displayName: 'Renamed' });
      await ben.delete(`/posts/${second.id}`);
      await me.put(`/friends/${ben.id}/bell`, { alertWhenOut: true });
    }, expectFresh);
    await carried(() => editParty(cleo, party, { title: 'New title' }), expectFresh);
    await carried(
      () => Promise.all([cleo.delete(`/friends/${me.id}`), ben.delete('/me')]),
      expectFresh,
    );
  },

  async 'activity.changed'(carried) {
    const { me, ben, cleo, venue, expectFresh } = await openScreens();
    const [mine, party] = [await post(me, venue), await throwParty(server, ben)];
    await me.put(`/radar/venue/${venue.id}`);
    await rsvp(me, party);
    await carried(async () => {
      for (const liker of [ben, cleo]) await liker.put(`/posts/${mine.id}/like`);
      await throwParty(server, ben, { venueId: venue.id });
      await editParty(ben, party, { venueId: (await addVenue(ben)).id });
    }, expectFresh);
    await carried(() => cleo.delete('/me'), expectFresh);
    await carried(() => ben.post(`/parties/${party.id}/cancel`), expectFresh);
  },

  async 'activity.seen'(carried) {
    const { me, expectFresh } = await openScreens();
    await carried(() => me.put('/activity/seen', { seenAt: server.now() }), expectFresh);
  },

  async 'profile.changed'(carried) {
    const { ben, cleo, venue, expectFresh } = await openScreens();
    const moderator = await server.moderator();
    await carried(() => Promise.all([post(ben, venue), befriend(ben, cleo)]), expectFresh);
    await carried(() => ban(moderator, ben), expectFresh);
    await carried(() => moderator.delete(`/bans/${ben.id}`), expectFresh);
  },

  async 'radar.changed'(carried) {
    const { me, ben, venue, expectFresh } = await openScreens();
    await post(ben, venue);
    await carried(() => ben.delete(`/friends/${me.id}`), expectFresh, ownAccess);
    await carried(() => befriend(me, ben), expectFresh, ownAccess);
  },

  async 'person.changed'(carried) {
    const { me, ben, venue, expectFresh } = await openScreens();
    await ben.put(`/posts/${(await post(me, venue)).id}/like`);
    await carried(() => block(ben, me), expectFresh, ownAccess);
    await carried(() => ben.delete(`/blocks/${me.id}`), expectFresh, ownAccess);
  },
});

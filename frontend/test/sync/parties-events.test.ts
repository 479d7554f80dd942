import { DAY_MS } from '@nightlife/contract/limits';
import type { Party } from '@nightlife/contract/schemas/party';
import { expect } from 'vitest';
import {
  buyTicket,
  editParty,
  PAID_ENTRY,
  rsvp,
  signUpMany,
  throwParty,
} from '../../../backend/test/support/partying';
import type { Person } from '../../../backend/test/support/person';
import { addVenue, befriend } from '../../../backend/test/support/posting';
import { useServer as serverForFile } from '../../../backend/test/support/server';
import { useOrders } from '../../src/queries/orders';
import { useParty } from '../../src/queries/parties';
import {
  useHostedParties,
  useLivePartyLists,
  useParties,
  useVenueParties,
  useVenuesOfMyPartiesNow,
} from '../../src/queries/party-lists';
import { useReservations, useSalesTotals } from '../../src/queries/reservations';
import { useWatched } from '../../src/queries/watched';
import { useView } from '../../src/store/slices/view';
import { openApp } from './app';
import { proveEvents } from './carried';
import { network } from './network';

const server = serverForFile();
network.server = server;

const rename = (person: Person, displayName: string) =>
  person.call('PUT /me', { body: { displayName } });
const daysLater = ({ startsAt, endsAt }: Party, days: number) => ({
  startsAt: new Date(Date.parse(startsAt) + days * DAY_MS).toISOString(),
  endsAt: new Date(Date.parse(endsAt) + days * DAY_MS).toISOString(),
});

/** A party's page, its venue, the Parties tab and the wallet, all open on one phone. */
async function openEverything() {
  const [me, host, other] = (await signUpMany(server, 3)) as [Person, Person, Person];
  const party = await throwParty(server, host, PAID_ENTRY);
  const now = +server.now();
  const app = await openApp(me, () => {
    useWatched('venue', party.venue.id);
    useLivePartyLists(true);
    return {
      page: useParty(party.id).data,
      atVenue: useVenueParties(party.venue.id).data,
      today: useParties('today', now).data?.map((entry) => entry.party),
      week: useParties('week', now).data?.map((entry) => entry.party),
      hosted: useHostedParties().data,
      orders: useOrders().data,
      myVenues: useVenuesOfMyPartiesNow(),
    };
  });
  useView.setState({ scope: 'global' });

  async function isFresh() {
    const page = await me.get(`/parties/${party.id}`);
    const listed = async (range: 'today' | 'week') =>
      new Set((await me.call('GET /parties', { query: { range } })).items);
    const { today, week, myVenues, ...screens } = app.screens;
    expect([new Set(today), new Set(week)]).toEqual([await listed('today'), await listed('week')]);
    expect(screens).toEqual({
      page: page.status === 404 ? undefined : page.body,
      atVenue: (await me.call('GET /venues/:id/parties', { params: party.venue })).items,
      hosted: (await me.call('GET /me/parties')).items,
      orders: (await me.call('GET /orders')).items,
    });
  }
  return { app, me, host, other, party, isFresh };
}

export const proven = proveEvents({
  async 'party.changed'(carried) {
    const { app, me, host, other, party, isFresh } = await openEverything();
    const coHosts = [{ username: me.username, role: 'performer' as const }];
    const elsewhere = await addVenue(host);
    await befriend(me, other);

    await carried(() => throwParty(server, host, { venueId: party.venue.id, coHosts }), isFresh);
    await carried(() => Promise.all([rsvp(other, party), rsvp(me, party)]), isFresh, {
      mayFetch: true,
    });
    expect(app.screens.myVenues).toEqual([party.venue]);
    await carried(() => rename(other, 'Renamed Friend'), isFresh);
    await carried(() => rename(host, 'Renamed Host'), isFresh);
    await carried(() => rsvp(other, party, 'not_going'), isFresh);
    await carried(
      () => editParty(host, party, { ...daysLater(party, 3), venueId: elsewhere.id }),
      isFresh,
    );
    expect(app.screens.myVenues).toEqual([]);
    await carried(() => host.post(`/parties/${party.id}/cancel`), isFresh);
  },

  async 'party.removed'(carried) {
    const { app, host, party, isFresh } = await openEverything();
    await carried(() => editParty(host, party, { status: 'draft' }), isFresh);
    expect(app.screens.page).toBeUndefined();
  },

  async 'party.going'(carried) {
    const { other, party, isFresh } = await openEverything();
    const crowd = [other, ...(await signUpMany(server, 14))];
    await carried(() => Promise.all(crowd.map((guest) => rsvp(guest, party))), isFresh);
    await carried(() => other.call('DELETE /me'), isFresh);
  },

  async 'party.stock'(carried) {
    const { app, other, party, isFresh } = await openEverything();
    await carried(async () => {
      for (let count = 0; count < 5; count++) await buyTicket(other, party);
    }, isFresh);
    expect(app.screens.atVenue).toMatchObject([{ soldOut: true }]);
  },

  async 'order.changed'(carried) {
    const { app, me, host, party, isFresh } = await openEverything();
    const { id: venueId, name } = await addVenue(host);
    await carried(() => buyTicket(me, party), isFresh);
    await carried(() => editParty(host, party, { ...daysLater(party, 1), venueId }), isFresh);
    await carried(() => host.post(`/parties/${party.id}/cancel`).then(server.finishJobs), isFresh);
    expect(app.screens.orders).toMatchObject([{ status: 'refunded', party: { venueName: name } }]);
  },

  async 'reservations.changed'(carried) {
    const [host, buyer] = (await signUpMany(server, 2)) as [Person, Person];
    const party = await throwParty(server, host, PAID_ENTRY);
    const { id: orderId } = await buyTicket(buyer, party);
    const app = await openApp(host, () => ({
      items: useReservations(party.id, '').data,
      totals: useSalesTotals(party.id).data,
      nextCursor: null,
    }));
    const isFresh = async () =>
      expect(app.screens).toEqual(
        await host.call('GET /parties/:id/reservations', { params: party }),
      );

    await carried(() => buyTicket(buyer, party), isFresh);
    await carried(() => host.post(`/parties/${party.id}/check-ins`, { orderId }), isFresh);
    await carried(() => rename(buyer, 'Renamed Buyer'), isFresh);
    await carried(() => buyer.call('DELETE /me'), isFresh);
  },
});

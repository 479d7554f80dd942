import { HOUR_MS } from '@nightlife/contract/limits';
import type { Place } from '@nightlife/contract/schemas/place';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { storedText } from '../../../test/fake-device';
import { server } from '../../../test/fake-server';
import {
  aPlace,
  aPost,
  aVenueRef,
  ben,
  BERLIN,
  listOf,
  minutesAgo,
  personOf,
} from '../../../test/fixtures';
import { currentRoute, emit, goOffline, killApp, renderScreen } from '../../../test/render';
import { press, scrollFeedTo } from '../../../test/feed-gestures';
import { FeedScreen } from '../../screens/partygoer/FeedScreen';

const metresNorth = (metres: number) => ({ ...BERLIN, lat: BERLIN.lat + metres / 111_195 });
const PACKED = { occupancy: 'packed', level: 3 } as const;
const TECHNO: Partial<Place> = { music: 'techno', genres: ['techno'] };

const rowOf = ({ venue }: Place) => screen.getByTestId(`place-${venue.id}`);
const listed = () =>
  screen
    .UNSAFE_getByType(FlashList)
    .props.data.map(({ place }: { place: Place }) => place.venue.name);

async function openPlaces(...places: Place[]) {
  server.on('GET /places', listOf(places));
  await renderScreen(FeedScreen);
  await press('radio', 'Places');
}

describe('Places', () => {
  it('gives every fact of a venue in its row, and saves no distance', async () => {
    const party = {
      id: 'party',
      title: 'Deep End',
      startsAt: '2020-01-01T22:00:00Z',
      endsAt: minutesAgo(-60),
    };
    const facts = {
      ...TECHNO,
      queue: 'short',
      trend: 'filling',
      peopleCount: 4,
      distanceM: 851.23,
    } as const;
    const place = aPlace(
      'Cellar',
      { ...facts, party, friends: [personOf(ben)], latestAt: minutesAgo(12) },
      metresNorth(850),
    );
    await openPlaces(place);

    for (const text of [
      'Busy',
      'Filling',
      'Lively · Short queue · Techno',
      '850 m · 3 of 4 say so · 12 min ago',
      'Ben is there',
      '23:00 · Deep End',
    ]) {
      expect(within(rowOf(place)).getByText(text)).toBeOnTheScreen();
    }
    await waitFor(async () => expect(await storedText()).toContain('Cellar'));
    expect(await storedText()).not.toContain('851.23');
    await press('link', /Cellar/);
    expect(currentRoute()).toEqual({ name: 'Venue', params: { venueId: place.venue.id } });
  });

  it('sorts by hot or by near', async () => {
    await openPlaces(aPlace('Far', PACKED, metresNorth(3000)), aPlace('Close'));
    expect(listed()).toEqual(['Far', 'Close']);
    await press('radio', 'Near');
    expect(listed()).toEqual(['Close', 'Far']);
    expect(server.calls('GET /places').at(-1)?.query).toMatchObject({ sort: 'near', ...BERLIN });
  });

  it('changes its facts live, and its order only when asked to', async () => {
    const [first, second, third] = [
      aPlace('First', { weight: 9 }),
      aPlace('Second', { weight: 5 }),
      aPlace('Third'),
    ];
    await openPlaces(first, second, third);
    const places = [{ ...third, ...PACKED, weight: 9 }, aPlace('New', PACKED)];
    await emit('places.changed', { places, goneIds: [first.venue.id] });

    expect(listed()).toEqual(['First', 'Second', 'Third', 'New']);
    expect(rowOf(third)).toHaveTextContent(/Packed/);
    expect(screen.getByText('No longer in this list')).toBeOnTheScreen();
    await press('button', 'Update order');
    expect(listed()).toEqual(['Third', 'New', 'Second']);
  });

  it('moves no Hot tile under a finger, and catches up once it has lifted', async () => {
    server.on('GET /places', listOf([aPlace('Touched')]));
    await renderScreen(FeedScreen);
    await screen.findByText('Touched');
    const strip = () => screen.getByLabelText('Hot right now');

    fireEvent(strip(), 'touchStart');
    await emit('places.changed', { places: [aPlace('Hotter', PACKED)], goneIds: [] });
    expect(strip()).not.toHaveTextContent(/Hotter/);
    fireEvent(strip(), 'touchEnd');
    await waitFor(() => expect(strip()).toHaveTextContent(/Hotter.*Touched/));
  });

  it('leaves a venue that ranks behind the loaded rows to its own page', async () => {
    server.on('GET /places', listOf([aPlace('Loaded')], 'more'));
    await renderScreen(FeedScreen);
    const places = [aPlace('Hotter', PACKED), aPlace('Colder', { occupancy: 'quiet', level: 1 })];
    await emit('places.changed', { places, goneIds: [] });
    expect(screen.getByLabelText('Hot right now')).toHaveTextContent(/Hotter.*Loaded/);
    expect(screen.queryByText('Colder')).toBeNull();
  });

  it('lets saved readings age out offline', async () => {
    await openPlaces(
      aPlace('Fresh', { queue: 'long' }),
      aPlace('Stale', { latestAt: minutesAgo(70) }),
    );
    await waitFor(async () => expect(await storedText()).toContain('Stale'));
    await killApp();

    server.isReachable = false;
    await AsyncStorage.setItem('clock-offset', String(2 * HOUR_MS));
    await openPlaces();
    expect(listed()).toEqual(['Fresh']);
    expect(screen.queryByText(/Long queue/)).toBeNull();
  });
});

describe('filters', () => {
  const postOf = (name: string, music: string, metres = 0) =>
    aPost({ music, venue: aVenueRef({ name, ...metresNorth(metres) }) });

  it('narrow what is saved at once, offline too, and clear in one tap', async () => {
    await openPlaces(
      aPlace('Match', TECHNO),
      aPlace('Too Full', { ...TECHNO, ...PACKED }),
      aPlace('Too Far', TECHNO, metresNorth(1600)),
      aPlace('Other Music'),
    );
    await goOffline();
    for (const name of ['Techno', 'Not packed', '1.5 km']) await press('checkbox', name);
    expect(listed()).toEqual(['Match']);
    expect(screen.getByRole('button', { name: 'Filters, 3 on' })).toBeOnTheScreen();
    await press('button', 'Clear filters');
    expect(listed()).toHaveLength(4);
  });

  it('hold for live posts and for the pill', async () => {
    server.on('GET /feed', listOf([{ ...postOf('Earlier', 'Techno'), taggedAt: minutesAgo(5) }]));
    await renderScreen(FeedScreen);
    for (const name of ['Techno', '1.5 km']) await press('checkbox', name);
    expect(server.calls('GET /feed').at(-1)?.query).toMatchObject({
      music: 'techno',
      withinM: 1500,
    });
    scrollFeedTo(60);

    await emit('post.new', postOf('Match', 'melodic techno'));
    await emit('post.new', postOf('Other Music', 'Salsa'));
    await emit('post.new', postOf('Too Far', 'Techno', 1600));
    expect(screen.getByText('1 new')).toBeOnTheScreen();
  });

  it('show a choice from the sheet in the bar, and say which one to loosen', async () => {
    server.on('GET /feed', ({ query }) =>
      query.music ? { ...listOf([]), loosen: ['music' as const] } : listOf([postOf('Any', 'Pop')]),
    );
    await renderScreen(FeedScreen);
    await press('button', 'Filters');
    for (const name of ['Jazz', 'Lively']) await press('checkbox', name);
    await press('button', 'Done');
    expect(screen.getByRole('checkbox', { name: 'Jazz' })).toBeChecked();

    await press('button', 'Any music');
    await screen.findByText('Any');
    expect(screen.getByRole('checkbox', { name: 'Lively' })).toBeChecked();
  });
});

it('finds a venue from the Feed, with its reading', async () => {
  const place = aPlace('Kit Kat Club', PACKED);
  server.listVenues([{ ...place.venue, address: null, source: 'osm' }]);
  await openPlaces(place);
  await press('button', 'Find a venue');
  fireEvent.changeText(screen.getByLabelText('Venue name'), 'kitkat');
  fireEvent.press(await screen.findByText('Packed · Just now'));
  await waitFor(() => expect(currentRoute().params).toEqual({ venueId: place.venue.id }));
});

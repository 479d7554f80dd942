import type { VenueDetail } from '@nightlife/contract/schemas/venue';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { server } from '../../../test/fake-server';
import { press } from '../../../test/feed-gestures';
import { aReading, aVenueDetail, ben, listOf, minutesAgo, personOf } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render';
import { VenueScreen } from './VenueScreen';

async function open(changes: Partial<VenueDetail>) {
  const venue = aVenueDetail({ lat: 52.527, ...changes });
  server.on('GET /venues/:id', venue);
  server.on('GET /venues/:id/posts', listOf([]));
  server.on('GET /venues/:id/parties', listOf([]));
  await renderScreen(VenueScreen, { params: { venueId: venue.id } });
  await screen.findByText(venue.name);
}

/** Six say packed, and the latest post says empty. */
function disputed(latestAt: string): Partial<VenueDetail> {
  const tags = { occupancy: 'packed', trend: 'filling', queue: 'long' } as const;
  return {
    summary: { occupancy: 'empty', vibe: 'lame', genderRatioWomenPct: 40, postCount: 7, latestAt },
    reading: aReading({ ...tags, genres: ['techno'], peopleCount: 7, agreeCount: 6, latestAt }),
    friends: [personOf(ben)],
  };
}

function expectTexts(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

it('keeps the latest tags, and says that the crowd disagrees', async () => {
  await open(disputed(minutesAgo(1)));
  expectTexts('Empty', /The crowd says Packed: 6 of 7 say so/);
  expectTexts('Filling', 'Techno', 'Long queue', 'Ben', '780 m · 12 min walk');
});

it('claims nothing from a reading or opening hours that have run out', async () => {
  await open({ ...disputed(minutesAgo(181)), opening: { isOpen: true, until: minutesAgo(1) } });
  expectTexts('No posts in the last 3 hours.');
  expect(screen.queryByText(/Packed|Empty|Ben|Open/)).toBeNull();
});

it('tells what is usual, the hours and the website on a quiet night', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open({
    category: 'nightclub',
    website: 'https://www.cellar.example/',
    openingHours: 'Fr-Sa 23:00-06:00',
    opening: { isOpen: true, until: minutesAgo(-90) },
    usual: [{ weekday: 5, hour: 1, occupancy: 'packed', genre: 'techno' }],
  });
  expectTexts('Club', /^Open until \d\d:\d\d$/, 'Fr-Sa 23:00-06:00');
  expectTexts('Fridays: usually packed around 01:00, techno');
  expect(screen.queryByText('–')).toBeNull();
  await press('link', /cellar\.example/);
  expect(openURL).toHaveBeenCalledWith('https://www.cellar.example/');
});

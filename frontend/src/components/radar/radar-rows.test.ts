import { OCCUPANCIES, type Occupancy } from '@nightlife/contract/enums';
import type { Radar } from '@nightlife/contract/schemas/radar';
import { aReading, aVenueRef, minutesAgo } from '../../../test/fixtures';
import { aFriend, aRadar, aRadarVenue, goingTo, outAt } from '../../../test/radar-fixtures';
import { agedRadar, radarRows, type RadarRow } from './radar-rows';

function describeRow(row: RadarRow) {
  if ('friends' in row) {
    const names = row.friends.map(({ person }) => person.displayName).join(' + ');
    return `${'venue' in row ? row.venue.name : row.party.title}: ${names}`;
  }
  if (row.type === 'heading') return `# ${row.section}`;
  if (row.type === 'allRequests') return `all ${row.count}`;
  if (row.type === 'venue') return row.entry.venue.name;
  return (row.type === 'friend' ? row.friend : row).person.displayName;
}

const shown = (radar: Radar) =>
  radarRows(agedRadar(radar, Date.now()), Date.now()).map(describeRow).join(', ');

const venueThatIs = (occupancy: Occupancy) =>
  aRadarVenue(occupancy, aReading({ occupancy, level: OCCUPANCIES.indexOf(occupancy) }));

it('leads with friends by venue, then by party, and puts venues in order of heat', () => {
  const [cellar, dock] = [aVenueRef({ name: 'Cellar' }), aVenueRef({ name: 'Dock 9' })];
  const rave = goingTo('Rave');
  const radar = aRadar({
    incoming: [aFriend('Asking').person],
    requested: [aFriend('Asked').person],
    friends: [
      aFriend('At home'),
      aFriend('Arrived', { ...outAt(dock), ...rave }),
      aFriend('Cleo', { ...outAt(cellar), ...rave }),
      aFriend('Ben', outAt(cellar)),
      aFriend('Dev', rave),
    ],
    venues: [aRadarVenue('unknown'), venueThatIs('quiet'), venueThatIs('packed')],
  });

  expect(shown(radar)).toBe(
    '# out, Cellar: Ben + Cleo, Dock 9: Arrived, # going, Rave: Cleo + Dev, # incoming, Asking, ' +
      '# venues, packed, quiet, unknown, # friends, At home, # requested, Asked',
  );
});

it('shows three requests, and a way to the rest', () => {
  const incoming = ['A', 'B', 'C', 'D'].map((name) => aFriend(name).person);
  expect(shown(aRadar({ incoming, incomingCount: 620 }))).toBe('# incoming, A, B, C, all 620');
});

it('drops what is more than three hours old, and a party that is over', () => {
  const radar = aRadar({
    friends: [
      ...[179, 181].map((age) => aFriend(`${age} min`, outAt(aVenueRef({ name: 'Cellar' }), age))),
      aFriend('Went', goingTo('Rave', -1)),
    ],
    venues: [179, 181].map((age) =>
      aRadarVenue('Bar', aReading({ occupancy: 'busy', latestAt: minutesAgo(age) })),
    ),
  });

  expect(shown({ ...radar, venues: [] })).toBe('# out, Cellar: 179 min, # friends, 181 min, Went');
  expect(agedRadar(radar, Date.now()).venues.map(({ reading }) => reading.occupancy)).toEqual([
    'busy',
    null,
  ]);
});

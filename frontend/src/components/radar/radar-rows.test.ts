import type { Occupancy } from '@nightlife/contract/enums';
import { minutesAgo } from '../../../test/fixtures';
import { aFriend, aRadar, aRadarVenue } from '../../../test/radar-fixtures';
import { radarRows, withoutStaleReadings, type RadarRow } from './radar-rows';

function nameOf(row: RadarRow) {
  if (row.type === 'heading') return `# ${row.section}`;
  if (row.type === 'venue') return row.entry.venue.name;
  return (row.type === 'friend' ? row.friend : row).person.displayName;
}

const venueThatIs = (occupancy: Occupancy | null) => aRadarVenue(String(occupancy), { occupancy });

it('puts requests first, then friends who are out, then venues by heat, then the rest', () => {
  const radar = aRadar({
    incoming: [aFriend('Asking').person],
    requested: [aFriend('Asked').person],
    friends: [
      aFriend('At home'),
      aFriend('Earlier', { outSince: minutesAgo(90) }),
      aFriend('Planning', { goingTo: 'Rave' }),
      aFriend('Just now', { outSince: minutesAgo(1) }),
    ],
    venues: [venueThatIs(null), venueThatIs('empty'), venueThatIs('packed'), venueThatIs('busy')],
  });

  expect(radarRows(radar).map(nameOf).join(', ')).toBe(
    '# incoming, Asking, # out, Just now, Earlier, # venues, packed, busy, empty, null, ' +
      '# friends, Planning, At home, # requested, Asked',
  );
});

it('drops readings that are more than three hours old', () => {
  const radar = aRadar({
    friends: [179, 181].map((age) => aFriend('Ben', { outSince: minutesAgo(age) })),
    venues: [179, 181].map((age) =>
      aRadarVenue('Cellar', { occupancy: 'busy', latestAt: minutesAgo(age) }),
    ),
  });

  const { friends, venues } = withoutStaleReadings(radar, Date.now());

  expect(friends.map(({ outAt }) => outAt !== null)).toEqual([true, false]);
  expect(venues.map(({ summary }) => summary.occupancy)).toEqual(['busy', null]);
});

import type { ActivityItem } from '@nightlife/contract/schemas/activity';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { server } from '../../../test/fake-server';
import { listOf, minutesAgo } from '../../../test/fixtures';
import { aFriend } from '../../../test/radar-fixtures';
import { currentRoute, emit, renderScreen, settle } from '../../../test/render';
import { ActivityScreen } from './ActivityScreen';

const { person } = aFriend('Ben');
const venue = { id: 'venue', name: 'Dock 9' };
const post = { id: 'post', photoKey: 'photo' };
const party = { id: 'party', title: 'Rave' };

function aRow(subjectId: string, minutes: number, rest: object) {
  return { id: subjectId, subjectId, createdAt: minutesAgo(minutes), ...rest } as ActivityItem;
}

const items = [
  aRow(post.id, 1, { kind: 'like', person, likerCount: 3, post, venue }),
  aRow(party.id, 2, { kind: 'party_cancelled', party, venue }),
  aRow(person.id, 90, { kind: 'friend_accepted', person: { ...person, friendship: 'friends' } }),
];

beforeEach(() => {
  server.on('GET /activity', { ...listOf(items), seenAt: minutesAgo(60), unreadCount: 2 });
  server.on('PUT /activity/seen', () => undefined);
});

it.each([
  [/^Ben and 2 others liked your post/, { name: 'PostDetail', params: { postId: post.id } }],
  [/^Rave was cancelled/, { name: 'Party', params: { partyId: party.id } }],
  [/^Ben accepted your request/, { name: 'Profile', params: { userId: person.id } }],
])('opens the subject of %s', async (text, route) => {
  await renderScreen(ActivityScreen);
  fireEvent.press(await screen.findByText(text));
  await settle();
  expect(currentRoute()).toEqual(route);
});

it('marks what it opened with as read, and sends nothing as more arrives', async () => {
  await renderScreen(ActivityScreen);
  const marks = () => server.calls('PUT /activity/seen').map(({ body }) => body.seenAt);
  await waitFor(() => expect(marks()).toEqual([items[0]!.createdAt]));

  const listed = aRow('other', 0, { kind: 'party_listed', party, venue });
  await emit('activity.changed', { subjectId: 'other', items: [listed] });

  expect(await screen.findByText('New party: Rave')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'New' })).toBeOnTheScreen();
  expect(marks()).toHaveLength(1);
});

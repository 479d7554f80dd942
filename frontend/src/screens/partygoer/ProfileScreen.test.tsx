import type { FriendshipState } from '@nightlife/contract/enums';
import type { Post } from '@nightlife/contract/schemas/post';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refusal, server } from '../../../test/fake-server';
import { aPost, aVenueRef, listOf, minutesAgo } from '../../../test/fixtures';
import { aFriend } from '../../../test/radar-fixtures';
import { emit, renderScreen, settle } from '../../../test/render';
import { ProfileScreen } from './ProfileScreen';

const ben = aFriend('Ben').person;

const postAt = (name: string, hours: number, night: string) =>
  aPost({ author: ben, venue: aVenueRef({ name }), taggedAt: minutesAgo(hours * 60), night });

function serve(friendship: FriendshipState, posts: Post[]) {
  server.on('GET /users/:id', { ...ben, friendship, postCount: posts.length, friendCount: 0 });
  server.on('GET /users/:id/posts', listOf(posts));
}

const tiles = () => screen.queryAllByRole('button', { name: /^Post at/ });

it('groups a friend’s photos by night, and drops them when the friendship ends', async () => {
  serve('friends', [
    postAt('Cellar', 30, '2027-01-08'),
    postAt('Dock 9', 32, '2027-01-08'),
    postAt('Roof', 200, '2027-01-01'),
  ]);
  await renderScreen(ProfileScreen, { params: { userId: ben.id } });

  expect(await screen.findByRole('heading', { name: 'Fri 8 Jan' })).toBeOnTheScreen();
  expect(screen.getByText('Cellar · Dock 9')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Fri 1 Jan' })).toBeOnTheScreen();
  expect(tiles()).toHaveLength(3);

  serve('none', []);
  await emit('radar.changed', {});
  await waitFor(() => expect(tiles()).toHaveLength(0));
});

it('shows a stranger the post that they came from, and says that tonight is for friends', async () => {
  const origin = postAt('Cellar', 0, '2027-01-08');
  serve('none', []);
  server.on('GET /posts/:id', origin);
  await renderScreen(ProfileScreen, { params: { userId: ben.id, postId: origin.id } });

  await waitFor(() => expect(tiles()).toHaveLength(1));
  expect(screen.getByText(/^Tonight’s posts are for friends/)).toBeOnTheScreen();

  await emit('post.changed', { ...origin, named: false, author: null });
  await waitFor(() => expect(tiles()).toHaveLength(0));
});

it('blocks someone whose profile is not available', async () => {
  server.on('GET /users/:id', () => {
    throw refusal(404, 'This profile is not available.');
  });
  server.on('PUT /blocks/:userId', () => undefined);
  await renderScreen(ProfileScreen, { params: { userId: ben.id } });

  for (const name of ['More options', 'Block this person', 'Block']) {
    fireEvent.press(await screen.findByRole('button', { name }));
    await settle();
  }

  expect(server.calls('PUT /blocks/:userId')).toMatchObject([{ params: { userId: ben.id } }]);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refusal, server } from '../../../test/fake-server';
import { ada, aPost, ben, listOf, personOf } from '../../../test/fixtures';
import { currentRoute, emit, renderScreen, settle } from '../../../test/render';
import { PostDetailScreen } from './PostDetailScreen';

async function open(post = aPost({ caption: 'Packed by midnight' })) {
  server.on('GET /posts/:id', post);
  await renderScreen(PostDetailScreen, { params: { postId: post.id } });
  return post;
}

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

it('follows the likes of its post, and says when the post is gone', async () => {
  const post = await open();
  await emit('like.changed', { postId: post.id, likeCount: 12 });
  expect(screen.getByRole('button', { name: 'Like, 12 likes' })).toBeOnTheScreen();
  const payload = { venueIds: [], postIds: [post.id], partyIds: [], countedPostIds: [post.id] };
  await waitFor(() => expect(server.heard).toContainEqual({ name: 'screens.watch', payload }));

  await emit('post.removed', { postId: post.id });
  expect(screen.getByText('This post is gone')).toBeOnTheScreen();
  expect(screen.queryByText('Packed by midnight')).toBeNull();
});

it('opens a chat with the author, and offers no Delete to others', async () => {
  const post = await open();
  server.on('POST /conversations', { id: 'chat-1' } as never);
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  await press('Message');
  expect(server.calls('POST /conversations')[0]?.body).toEqual({ postId: post.id });
  expect(currentRoute()).toMatchObject({ name: 'Chat', params: { conversationId: 'chat-1' } });
});

it('keeps an own post while deleting fails, and leaves once it works', async () => {
  await open(aPost({ author: personOf(ada) }));
  server.on('DELETE /posts/:id', () => Promise.reject(refusal(503, 'Try again shortly.')));
  await press('Delete');
  await press('Delete post');
  await screen.findByText('Try again shortly.');

  server.on('DELETE /posts/:id', undefined);
  await press('Delete');
  await press('Delete post');
  expect(currentRoute().name).toBe('Tabs');
});

it('keeps Report and Block in its menu', async () => {
  await open();
  expect(screen.queryByRole('button', { name: /^Report/ })).toBeNull();
  await press('More options');
  for (const name of ['Report post', 'Report Ben', 'Block Ben']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it('offers nothing that needs an author on an unnamed post', async () => {
  await open(aPost({ author: null, named: false }));
  await screen.findByText('Someone there');
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
  await press('More options');
  expect(screen.getAllByRole('button', { name: /^(Report|Block)/ })).toHaveLength(1);
});

it('takes the name off an own post, and off its share card', async () => {
  const post = await open(aPost({ author: personOf(ada) }));
  server.on('PUT /posts/:id', { ...post, named: false });
  await press('Hide my name');
  await press('Hide it');
  await screen.findByText('Name for friends only');
  expect(server.calls('PUT /posts/:id')[0]?.body).toEqual({ named: false });

  await press('Save or share');
  await screen.findByText('Scan to open this post');
  expect(screen.queryByText(/^Seen by/)).toBeNull();
});

it('lists who liked an own post', async () => {
  server.on('GET /posts/:id/likes', listOf([personOf(ben)]));
  await open(aPost({ author: personOf(ada), likeCount: 1 }));
  await press('Who liked it');
  fireEvent.press(await screen.findByText('Ben'));
  await settle();
  expect(currentRoute()).toEqual({ name: 'Profile', params: { userId: ben.id } });
});

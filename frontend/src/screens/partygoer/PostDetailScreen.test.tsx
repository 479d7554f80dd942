import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refusal, server } from '../../../test/fake-server';
import { ada, aPost, personOf } from '../../../test/fixtures';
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

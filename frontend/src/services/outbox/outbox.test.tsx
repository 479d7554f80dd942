import type { Post } from '@nightlife/contract/schemas/post';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { device, limitStorage, moveDocuments, storedText } from '../../../test/fake-device';
import { lostReply, refusal, server, type Call } from '../../../test/fake-server';
import {
  ada,
  aPost,
  aVenueRef,
  ben,
  deferred,
  listOf,
  personOf,
  tokensOf,
} from '../../../test/fixtures';
import { emit, goOffline, goOnline, killApp, renderScreen, settle } from '../../../test/render';
import { setLiked } from '../../queries/likes';
import { queuePost } from '../../queries/post-outbox';
import { queryClient } from '../../queries/query-client';
import { FeedScreen } from '../../screens/partygoer/FeedScreen';
import { useOutbox } from '../../store/slices/outbox';
import { useSession } from '../../store/slices/session';
import { photoForm } from '../api/photo-form';
import { request } from '../api/request';
import { signIn, signOut } from '../session/session';

jest.mock('../api/photo-form', () => ({
  photoForm: jest.fn(jest.requireActual('../api/photo-form').photoForm),
}));

const venue = aVenueRef();
const draft = {
  venue,
  occupancy: 'packed',
  vibe: 'wild',
  photoUri: 'file:///cache/shot.jpg',
} as const;

const feed = new Map<string, Post>();

function published({ body: { clientId, caption } }: Call) {
  const post = aPost({ id: clientId, clientId, caption, venue, author: personOf(ada) });
  feed.set(clientId, post);
  return post;
}

const sentPosts = () => server.calls('POST /posts').map(({ body }) => body);
const drained = () => waitFor(() => expect(useOutbox.getState().items).toEqual([]));

async function post(caption: string) {
  await act(() => queuePost({ ...draft, caption }));
  await settle();
}

async function press(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await settle();
}

const withdrawnIds = () => server.calls('DELETE /sent-posts/:id').map(({ params }) => params.id);

async function discard() {
  await press('Discard');
  await press('Discard');
}

beforeEach(async () => {
  server.on('DELETE /sent-posts/:id', undefined);
  feed.clear();
  server.on('GET /feed', ({ user }) => listOf(user?.id === ada.id ? [...feed.values()] : []));
  server.on('POST /posts', published);
  await renderScreen(FeedScreen);
});

it('sends a post that was queued before an update moved the app, once', async () => {
  await waitFor(async () => expect(await storedText()).toContain(ada.username));
  await goOffline();
  await post('From the basement');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  const { taggedAt } = useOutbox.getState().items[0]!.payload as { taggedAt: string };

  await killApp();
  moveDocuments('file:///updated/documents');
  await renderScreen(FeedScreen);
  expect(screen.getByText('Waiting to send: 1 post')).toBeOnTheScreen();
  await goOnline();
  await drained();

  expect(sentPosts()).toMatchObject([
    { caption: 'From the basement', photoKey: 'upload-1', taggedAt },
  ]);
  expect(photoForm).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/\/updated\//));
  await waitFor(() => expect(device.files.size).toBe(0));
});

it.each([
  ['a lost reply', lostReply()],
  ['a server fault', refusal(503, 'Down.')],
  ['a rate limit', refusal(429, 'Ten an hour.', {}, { 'retry-after': '1' })],
])('repeats the same request after %s, without a second upload', async (_, failure) => {
  server.on('POST /posts', (call) =>
    sentPosts().length > 1 ? published(call) : Promise.reject(failure),
  );
  await post('Once');
  await drained();

  expect(sentPosts()).toEqual([sentPosts()[0], sentPosts()[0]]);
  expect(server.calls('POST /media')).toHaveLength(1);
  expect(screen.getAllByText('Once')).toHaveLength(1);
});

it('shows a refused post with its reason and text, and holds up nothing behind it', async () => {
  server.on('POST /posts', (call) =>
    call.body.caption === 'Refused'
      ? Promise.reject(refusal(422, 'Too far away.'))
      : published(call),
  );
  await post('Refused');
  await post('Next');
  for (const text of ['Not posted', 'Too far away.', 'Refused', 'Next']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(useOutbox.getState().items).toHaveLength(1);

  await press('Retry');
  expect(sentPosts().map(({ caption }) => caption)).toEqual(['Refused', 'Next', 'Refused']);
  await press('Discard');
  await press('Discard');
  await drained();
  expect(device.files.size).toBe(0);
});

it('keeps the order of a lane, while a slow photo holds up no other lane', async () => {
  const upload = deferred<{ key: string }>();
  server.on('POST /media', upload.promise);
  server.on('PUT /posts/:id/like', { likeCount: 1, likedByMe: true });
  await post('First');
  await post('Second');
  await act(() => setLiked(aPost(), true));
  await waitFor(() => expect(server.calls('PUT /posts/:id/like')).toHaveLength(1));
  expect(server.calls('POST /media')).toHaveLength(1);

  upload.resolve({ key: 'slow' });
  await drained();
  expect(sentPosts().map(({ caption }) => caption)).toEqual(['First', 'Second']);
});

it('shows one card when the live event overtakes the reply', async () => {
  server.on('POST /posts', () => new Promise<never>(() => undefined));
  await post('Echoed');
  await emit('post.new', published(server.calls('POST /posts')[0]!));
  expect(screen.getAllByText('Echoed')).toHaveLength(1);
  expect(screen.queryByText('Sending…')).toBeNull();
});

it('sends nothing that the device could not store, and says so', async () => {
  await limitStorage(-Infinity);
  await act(() => expect(queuePost(draft)).rejects.toThrow('This device has no storage left.'));

  await settle();
  expect(server.calls('POST /media')).toEqual([]);
  expect(device.files.size).toBe(0);
});

it('makes room on a full device from the saved cache, and keeps what must be kept', async () => {
  queryClient.setQueryData(['old chat'], 'chatter '.repeat(1000));
  await waitFor(async () => expect(await storedText()).toContain('chatter'));
  await goOffline();
  await limitStorage(0);
  await post('Squeezed in');

  const stored = await storedText();
  expect(stored).toContain('Squeezed in');
  expect(stored).toContain(ada.email);
});

it('says why an upload keeps failing, and a discard frees the post behind it', async () => {
  const busy = refusal(503, 'Too many photos at once. Try again.', {}, { 'retry-after': '20' });
  server.on('POST /media', () => Promise.reject(busy));
  await post('Stuck');
  await post('Behind');
  expect(screen.getByText('Too many photos at once. Trying again shortly.')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for the one before it.')).toBeOnTheScreen();

  server.on('POST /media', { key: 'through' });
  const cards = screen.getAllByLabelText(/^Unsent post/).map((card) => within(card));
  fireEvent.press(
    cards.find((card) => card.queryByText('Stuck'))!.getByRole('button', { name: 'Discard' }),
  );
  await settle();
  await press('Discard');
  await drained();
  expect(sentPosts()).toMatchObject([{ caption: 'Behind' }]);
});

it('says when the eleventh post will go out, and holds to that through a relaunch', async () => {
  const limit = refusal(429, 'Ten an hour. Try again later.', {}, { 'retry-after': '1400' });
  server.on('POST /posts', () => Promise.reject(limit));
  await post('Eleventh');
  await killApp();
  await renderScreen(FeedScreen);
  await emit('resync', {});

  expect(screen.getByText('Ten an hour. It goes out by itself in 23 minutes.')).toBeOnTheScreen();
  expect(screen.queryByText('Sending…')).toBeNull();
  expect(sentPosts()).toHaveLength(1);
});

it('withdraws a post that is discarded in flight, and ignores its late reply', async () => {
  const reply = deferred();
  server.on('POST /posts', ({ body }) =>
    reply.promise.then(() => aPost({ caption: body.caption })),
  );
  await post('Regretted');
  await discard();
  await drained();
  expect(withdrawnIds()).toEqual([sentPosts()[0].clientId]);

  reply.resolve();
  await settle();
  expect(screen.queryByText('Regretted')).toBeNull();
});

it('withdraws a post that goes out while the question is open', async () => {
  const reply = deferred();
  server.on('POST /posts', (call) => reply.promise.then(() => published(call)));
  await post('Regretted');
  await press('Discard');
  reply.resolve();
  await drained();
  await press('Discard');
  await waitFor(() => expect(withdrawnIds()).toEqual([sentPosts()[0].clientId]));
});

it('withdraws a post whose reply was lost, after an offline discard and a relaunch', async () => {
  server.on('POST /posts', () => Promise.reject(lostReply()));
  await post('Regretted');
  await goOffline();
  await discard();
  const tries = sentPosts().length;
  expect(device.files.size).toBe(0);

  await killApp();
  await goOnline();
  await renderScreen(FeedScreen);
  await drained();
  expect(withdrawnIds()).toEqual([sentPosts()[0].clientId]);
  expect(sentPosts()).toHaveLength(tries);
});

it('sends what is whole in a queue that is partly damaged', async () => {
  await goOffline();
  await post('Whole');
  const [item] = useOutbox.getState().items;
  await killApp();
  const damaged = ['{"id":', 'null', JSON.stringify({ ...item, id: 'hollow', payload: {} })];
  await AsyncStorage.multiSet(damaged.map((json, n) => [`account:${ada.id}:outbox:${n}`, json]));

  await goOnline();
  await renderScreen(FeedScreen);
  await drained();
  expect(sentPosts()).toMatchObject([{ caption: 'Whole' }]);
});

it('keeps the queue through a forced sign-in', async () => {
  const { users } = server;
  server.users = [];
  await post('Still here');
  await act(() => request('GET /me').catch(() => undefined));
  expect(useSession.getState().status).toBe('signed_out');

  server.users = users;
  await act(() => signIn(tokensOf(ada)));
  await waitFor(() => expect(sentPosts()).toMatchObject([{ caption: 'Still here' }]));
  await drained();
});

it('sends, shows and stores nothing of one account once the next has signed in', async () => {
  const slowReply = deferred();
  server.on('POST /posts', (call) => slowReply.promise.then(() => published(call)));
  await post('In flight');
  await post('Queued');
  await act(signOut);
  await act(() => signIn(tokensOf(ben)));
  slowReply.resolve();
  await emit('resync', {});

  expect(sentPosts()).toHaveLength(1);
  expect(screen.queryByText(/In flight|Queued/)).toBeNull();
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(ada.id);
  expect(device.files.size).toBe(0);
});

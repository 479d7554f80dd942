import { MINUTE_MS } from '@nightlife/contract/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { create } from 'zustand';
import { aChat, aDirectChat, aParty, CHAT_ID, chatPerson } from '../../../test/chat-fixtures';
import { serveChat } from '../../../test/fake-chat';
import { openChat, press, send, SEND } from '../../../test/fake-chat-user';
import { lostReply, refusal, server } from '../../../test/fake-server';
import { ada, aPost, listOf, personOf } from '../../../test/fixtures';
import {
  currentRoute,
  emit,
  goOffline,
  goOnline,
  killApp,
  renderScreen,
  settle,
} from '../../../test/render';
import { useDirectChat } from '../../components/chat/use-direct-chat';
import { joinConversation, useUnreadTotal } from '../../queries/conversations';
import { setRsvp } from '../../queries/rsvps';
import type { ScreenProps } from '../../routes';
import { ChatScreen } from './ChatScreen';

const MARK = 'PUT /conversations/:id/membership';
const post = aPost({ author: chatPerson('Noor') });

const useIsOpen = create(() => false);
const setOpen = (isOpen: boolean) => act(async () => useIsOpen.setState(isOpen));

/** The rest of the app, with a chat that can be opened and left. */
function App(props: ScreenProps<'Chat'>) {
  const chat = useDirectChat();
  return (
    <>
      <Text>Badge {useUnreadTotal()}</Text>
      <Text onPress={() => chat.mutate({ post })}>Message the author</Text>
      {useIsOpen() && <ChatScreen {...props} />}
    </>
  );
}

afterEach(() => void jest.useRealTimers());

async function launchApp() {
  await setOpen(false);
  await renderScreen(App, { params: { conversationId: CHAT_ID } });
}

it('opens offline after Going, with the announcement and a composer that queues', async () => {
  const { log } = serveChat();
  log.add({ body: 'Said before I joined' });
  await launchApp();
  await act(() => joinConversation(CHAT_ID));
  await emit('announcement', log.add({ body: 'Doors at ten', isAnnouncement: true }));

  await goOffline();
  await setOpen(true);
  await send('Coming');

  expect(screen.getAllByText('Doors at ten')).toHaveLength(2);
  expect(screen.getByText('Said before I joined')).toBeOnTheScreen();
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

it('keeps what was read offline as read', async () => {
  const { log, chat } = serveChat();
  await launchApp();
  await act(() => joinConversation(CHAT_ID));
  for (const body of ['One', 'Two']) await emit('message.new', log.add({ body }));
  await goOffline();
  expect(screen.getByText('Badge 2')).toBeOnTheScreen();

  await setOpen(true);
  await screen.findByText('Badge 0');
  await setOpen(false);
  await goOnline();

  await waitFor(() => expect(chat.lastReadSeq).toBe(2));
  expect(screen.getByText('Badge 0')).toBeOnTheScreen();
});

it('sends no read mark as others write, and one on leaving', async () => {
  const { log } = serveChat();
  log.add();
  await launchApp();
  await setOpen(true);
  await waitFor(() => expect(server.calls(MARK)).toHaveLength(1));

  for (const body of ['Two', 'Three']) await emit('message.new', log.add({ body }));
  expect(server.calls(MARK)).toHaveLength(1);
  await setOpen(false);

  await waitFor(() =>
    expect(server.calls(MARK).slice(1)).toMatchObject([{ body: { lastReadSeq: 3 } }]),
  );
});

it('is shut by a Not going that is still queued', async () => {
  serveChat();
  await openChat();
  await goOffline();

  await act(() => setRsvp(aParty({ myRsvp: 'going' }), 'not_going'));

  expect(screen.getByText('You are not in this chat')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('loses its composer as the chat closes, with no event', async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
  const closesAt = new Date(Date.now() + 2 * MINUTE_MS).toISOString();
  serveChat({ party: { ...aChat().party!, closesAt } });
  await openChat();
  await screen.findByLabelText('Message');

  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));

  expect(screen.getByText(/party is over/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('opens an existing chat from a post offline', async () => {
  serveChat(aDirectChat());
  await launchApp();
  await goOffline();

  fireEvent.press(screen.getByText('Message the author'));

  await waitFor(() =>
    expect(currentRoute()).toEqual({ name: 'Chat', params: { conversationId: CHAT_ID } }),
  );
});

it('takes three texts to a stranger offline, says so first, and sends them in order', async () => {
  const { log, chat } = serveChat(aDirectChat());
  let isOpened = false;
  server.on('GET /conversations', () => listOf(isOpened ? [chat] : []));
  server.on('POST /conversations', () => {
    isOpened = true;
    return chat;
  });
  await launchApp();
  await goOffline();
  fireEvent.press(screen.getByText('Message the author'));
  await waitFor(() => expect(currentRoute().params).toEqual({ conversationId: 'id-Noor' }));
  await killApp();
  await openChat('id-Noor');

  expect(screen.getByText(/3 texts left until Noor accepts/)).toBeOnTheScreen();
  for (const text of ['One', 'Two', 'Three']) await send(text);
  expect(screen.getByText(/write again once they accept/)).toBeOnTheScreen();

  await goOnline();
  await waitFor(() => expect(screen.getAllByLabelText('Sent')).toHaveLength(3));
  expect(log.shown.map(({ body }) => body)).toEqual(['One', 'Two', 'Three']);
  expect(server.calls('POST /conversations')[0]?.body).toEqual({ postId: post.id });
});

it('labels a request, and offers Accept, Block and Report', async () => {
  const { log, chat } = serveChat(aDirectChat({ isRequest: true }));
  log.add();
  await openChat();
  await screen.findByText('Message request');
  expect(screen.getAllByRole('button', { name: /^(Block|Report)$/ })).toHaveLength(2);

  await press('Accept');

  expect(screen.queryByText('Message request')).toBeNull();
  await waitFor(() => expect(chat.isRequest).toBe(false));
});

it('blocks from a message, and words the end of a direct chat as one', async () => {
  serveChat(aDirectChat()).log.add();
  server.on('PUT /blocks/:userId', undefined);
  await openChat();

  await press(/Message 1/);
  await press('Block Noor');
  await press('Block');
  await emit('conversation.lost', { conversationId: CHAT_ID, reason: 'direct_chat_ended' });

  expect(server.calls('PUT /blocks/:userId')).toMatchObject([{ params: { userId: 'id-Noor' } }]);
  expect(screen.getByText('This chat has ended')).toBeOnTheScreen();
  expect(screen.queryByText(/party/i)).toBeNull();
});

it('lets a host slow the chat down', async () => {
  const { chat } = serveChat({ myRole: 'manager' });
  await openChat();

  await press('Slow mode');
  await press('Once every 30 s');

  expect(await screen.findByRole('button', { name: 'Slow mode: 30 s' })).toBeOnTheScreen();
  expect(chat.slowModeSeconds).toBe(30);
});

it('tells a guest of slow mode, and keeps their next text until their turn', async () => {
  serveChat();
  await openChat();
  await emit('conversation.updated', { conversationId: CHAT_ID, slowModeSeconds: 300 });
  expect(screen.getByText(/one message every 5 min/)).toBeOnTheScreen();
  await goOffline();

  await send('First');
  await send('Second');

  expect(screen.getByText(/send again in 5 min/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Second');
});

it('withdraws a discarded message that the server has stored', async () => {
  const { log, store } = serveChat();
  server.on(SEND, ({ body }) => {
    store(body, personOf(ada));
    throw lostReply();
  });
  await openChat();
  await send('Regretted');

  await press('Discard');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);
  await goOnline();

  await waitFor(() => expect(log.all).toMatchObject([{ status: 'deleted' }]));
});

it('says why a message keeps failing, and offers Discard', async () => {
  serveChat();
  server.on(SEND, () => {
    throw refusal(503, 'The server is busy.');
  });
  await openChat();

  await send('Hello');

  expect(await screen.findByText(/The server is busy/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('keeps the text, with a plain sentence, when the device has no room for it', async () => {
  serveChat();
  await openChat();
  const setItem = jest.mocked(AsyncStorage.setItem);

  await setItem.withImplementation(
    (key) =>
      key.includes('outbox') ? Promise.reject(new Error('QuotaExceeded')) : Promise.resolve(),
    () => send('Keep me').then(settle),
  );

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Keep me');
  expect(screen.getByText(/no storage left/)).toBeOnTheScreen();
  expect(server.calls(SEND)).toEqual([]);
});

it('shows a sender that their message was hidden', async () => {
  const { log } = serveChat();
  const mine = log.add({ sender: personOf(ada), body: 'Too loud' });
  await openChat();
  await screen.findByText('Too loud');

  const change = log.setStatus(mine.id, 'hidden');
  await emit('message.status', { ...change, messages: log.all });

  expect(screen.getByText('Too loud')).toBeOnTheScreen();
  expect(screen.getByText(/Only you can see it/)).toBeOnTheScreen();
});

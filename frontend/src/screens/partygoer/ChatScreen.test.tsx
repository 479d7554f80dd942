import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button, DeviceEventEmitter, Platform } from 'react-native';
import { aChat, aDirectChat, CHAT_ID } from '../../../test/chat-fixtures';
import { serveChat } from '../../../test/fake-chat';
import { openChat, press, send, SEND } from '../../../test/fake-chat-user';
import { lostReply, refusal, server } from '../../../test/fake-server';
import { ada, personOf } from '../../../test/fixtures';
import { emit, goOffline, goOnline, killApp, renderScreen, settle } from '../../../test/render';
import * as bubbles from '../../components/chat/Bubble';
import { prepareTopChats } from '../../queries/conversations';
import { queryClient } from '../../queries/query-client';
import type { ScreenProps } from '../../routes';
import { pickPhoto } from '../../services/photos';
import { ChatScreen } from './ChatScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('../../services/photos', () => ({ pickPhoto: jest.fn() }));
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 47, bottom: 34, left: 0, right: 0 }),
}));

it('shows history with badges, the pin and the unread marker, and marks it read', async () => {
  const { log, chat } = serveChat({ lastReadSeq: 1 });
  log.add({ body: 'Doors at ten', senderRole: 'promoter', isAnnouncement: true });
  log.add({ body: '<b>hi</b>' });
  log.add({ body: null, sender: null });
  await openChat();

  expect(await screen.findByText('<b>hi</b>')).toBeOnTheScreen();
  expect(screen.getByText('Promoter')).toBeOnTheScreen();
  expect(screen.getByText('Pinned · Noor')).toBeOnTheScreen();
  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
  await waitFor(() => expect(chat.lastReadSeq).toBe(3));
  expect(screen.getByText('New messages')).toBeOnTheScreen();
});

it('renders only the row of a new message', async () => {
  const bubble = jest.spyOn(bubbles, 'Bubble');
  const { log, chat } = serveChat();
  for (const body of ['One', 'Two', 'Three']) log.add({ body });
  await openChat();
  await screen.findByText('Three');
  await waitFor(() => expect(chat.lastReadSeq).toBe(3));
  await settle();

  bubble.mockClear();
  await emit('message.new', log.add({ body: 'Four' }));
  await screen.findByText('Four');
  expect(bubble.mock.calls.map(([{ content }]) => content.body)).toEqual(['Four']);
  bubble.mockRestore();
});

it('opens a chat that was fetched ahead with no request, and draws each message once', async () => {
  const { log } = serveChat({ lastReadSeq: 1 });
  for (const body of ['One', 'Two']) log.add({ body });
  function OpensOnPress(props: ScreenProps<'Chat'>) {
    const [isOpen, setOpen] = useState(false);
    return isOpen ? (
      <ChatScreen {...props} />
    ) : (
      <Button title="Open" onPress={() => setOpen(true)} />
    );
  }
  await renderScreen(OpensOnPress, { params: { conversationId: CHAT_ID } });
  await act(prepareTopChats);
  const bubble = jest.spyOn(bubbles, 'Bubble');

  await press(/^open$/i);

  expect(bubble.mock.calls.map(([{ content }]) => content.body).sort()).toEqual(['One', 'Two']);
  expect(server.calls('GET /conversations/:id/messages')).toHaveLength(1);
  expect(server.calls('GET /conversations/:id/changes')).toEqual([]);
  expect(server.calls('GET /conversations/:id')).toEqual([]);
  bubble.mockRestore();
});

it('sends a message written offline once the connection is back', async () => {
  const { log } = serveChat();
  await openChat();
  await goOffline();

  await send('On my way');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  await goOnline();
  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(log.shown.map(({ body }) => body)).toEqual(['On my way']);
});

it('shows one bubble when the reply is lost and the event arrives', async () => {
  const { log, store } = serveChat();
  server.on(SEND, ({ body }) => {
    store(body, personOf(ada));
    throw lostReply();
  });
  await openChat();

  await send('Only once');
  await emit('message.new', log.shown[0]!);

  expect(screen.getAllByText('Only once')).toHaveLength(1);
  expect(screen.queryByText('Sending…')).toBeNull();
});

it('keeps a refused message with its reason, and sends it on Retry', async () => {
  const { store } = serveChat();
  server.on(SEND, () => {
    throw refusal(403, 'A host has silenced you.');
  });
  await openChat();

  await send('Let me in');
  expect(await screen.findByText('A host has silenced you.')).toBeOnTheScreen();

  server.on(SEND, ({ body }) => store(body, personOf(ada)));
  await press('Retry');
  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

it('counts characters as a reader would, and keeps a text that is too long', async () => {
  serveChat();
  await openChat();
  const input = await screen.findByLabelText('Message');

  fireEvent.changeText(input, '👨‍👩‍👧'.repeat(1000));
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();

  fireEvent.changeText(input, 'a'.repeat(1001));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText(/at most 1000 characters/)).toBeOnTheScreen();
});

it('keeps the whole draft through a restart: text, reply, photo and the switch', async () => {
  const question = serveChat({ myRole: 'promoter' }).log.add({ body: 'Set times?' });
  jest.mocked(pickPhoto).mockResolvedValue({ uri: 'file:///cache/a.jpg', width: 4, height: 3 });
  await openChat();
  await press(/Set times/);
  await press('Reply');
  await press('Announcement', 'checkbox');
  await press('Add a photo');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  await settle();

  await killApp();
  await openChat();
  await screen.findByRole('button', { name: 'Remove photo' });
  await press('Send');

  const whole = {
    body: 'Half a thought',
    isAnnouncement: true,
    photoKey: 'upload-1',
    replyToId: question.id,
  };
  await waitFor(() => expect(server.calls(SEND)[0]?.body).toMatchObject(whole));
});

it('uploads a picked photo and sends its key', async () => {
  serveChat();
  jest.mocked(pickPhoto).mockResolvedValue({ uri: 'file:///cache/a.jpg', width: 4, height: 3 });
  await openChat();

  await press('Add a photo');
  await press('Send');

  await waitFor(() => expect(server.calls(SEND)[0]?.body).toMatchObject({ photoKey: 'upload-1' }));
});

it('copies and replies from a long press, and offers a guest no host tools', async () => {
  const { log } = serveChat();
  const question = log.add({ body: 'Who is outside?' });
  await openChat();

  fireEvent(await screen.findByText('Who is outside?'), 'longPress');
  expect(screen.getByRole('button', { name: 'Report' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Remove|Delete|Silence/ })).toBeNull();
  await press('Copy text');
  expect(setStringAsync).toHaveBeenCalledWith('Who is outside?');

  await press(/Who is outside/);
  await press('Reply');
  await send('Me');
  expect(server.calls(SEND)[0]?.body).toMatchObject({ body: 'Me', replyToId: question.id });
});

it('lets a host announce once, remove a message and silence its sender', async () => {
  const { log } = serveChat({ myRole: 'manager' });
  log.add({ body: 'Buy followers' });
  server.on('PUT /conversations/:id/members/:userId', undefined);
  await openChat();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Announcement' }));
  await send('Last entry at two');
  expect(await screen.findByText('Pinned · Ada')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Announcement' })).not.toBeChecked();

  await press(/Buy followers/);
  await press('Silence Noor');
  await press('Silence');
  expect(server.calls('PUT /conversations/:id/members/:userId')[0]?.body).toEqual({
    silenced: true,
  });

  await press(/Buy followers/);
  await press('Remove message');
  await press('Remove message');
  await waitFor(() => expect(screen.queryByText('Buy followers')).toBeNull());
});

it('mutes', async () => {
  const { chat } = serveChat();
  await openChat();

  await press('Mute');

  expect(await screen.findByRole('button', { name: 'Unmute' })).toBeOnTheScreen();
  expect(chat.muted).toBe(true);
});

const party = aChat().party!;

it.each([
  [/party is over/, { party: { ...party, closesAt: '2020-01-01T00:00:00.000Z' } }],
  [/was cancelled/, { party: { ...party, isCancelled: true } }],
  [/silenced you/, { silenced: true }],
  [/kept this chat to announcements/, { announcementsOnly: true }],
  [/once they accept or reply/, aDirectChat({ textsLeft: 0 })],
  [/no longer here/, aDirectChat({ peer: null })],
])('has no composer, and says why: %s', async (reason, fields) => {
  serveChat(fields).log.add();
  await openChat();

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it.each([
  ['live', () => emit('conversation.lost', { conversationId: CHAT_ID, reason: 'not_going' })],
  ['while offline', () => goOffline().then(goOnline)],
])('drops its copy when access is lost %s', async (_, hearOfIt) => {
  serveChat().log.add({ body: 'Members only' });
  await openChat();
  await screen.findByText('Members only');

  const refuse = () => {
    throw refusal(403, 'Say you are going to join this chat.');
  };
  server.on('GET /conversations/:id', refuse);
  server.on('GET /conversations/:id/messages', refuse);
  server.on('GET /conversations/:id/changes', refuse);
  await hearOfIt();

  expect(await screen.findByText('You are not in this chat')).toBeOnTheScreen();
  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('Members only');
});

it('clears the home bar, and sits right on an open keyboard', async () => {
  serveChat();
  await openChat();
  expect(await screen.findByTestId('chat-footer')).toHaveStyle({ paddingBottom: 34 });

  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 344 } }));
  await settle();

  expect(screen.getByTestId('chat-footer')).toHaveStyle({ paddingBottom: 8 });
});

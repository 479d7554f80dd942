import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { aChat, aMessage, CHAT_ID, chatPerson } from '../../../test/chat-fixtures';
import { serveChat } from '../../../test/fake-chat';
import { press } from '../../../test/fake-chat-user';
import { server } from '../../../test/fake-server';
import { ada, aPost, listOf, personOf } from '../../../test/fixtures';
import { currentRoute, emit, goOffline, goOnline, renderScreen } from '../../../test/render';
import { useDirectChat } from '../../components/chat/use-direct-chat';
import { addMessage } from '../../queries/chat-events';
import { prefetchHistory } from '../../queries/chat-history';
import { useUnreadTotal } from '../../queries/conversations';
import { sendCardToFriend } from '../../queries/message-outbox';
import { queryClient } from '../../queries/query-client';
import { useDrafts } from '../../store/slices/chat';
import { ChatsScreen } from './ChatsScreen';

const direct = aChat({
  id: 'direct',
  kind: 'direct',
  party: null,
  peer: chatPerson('Rex'),
  lastActivityAt: '2030-06-01T20:00:00.000Z',
});

function ChatsWithBadge() {
  return (
    <>
      <Text>Badge {useUnreadTotal()}</Text>
      <ChatsScreen />
    </>
  );
}

it('counts messages from others once each, with no request, and opens the chat', async () => {
  server.on('GET /conversations', listOf([aChat(), { ...direct, muted: true, unreadCount: 5 }]));
  await renderScreen(ChatsWithBadge);
  await screen.findByText('Badge 0');
  const fetches = server.calls('GET /conversations').length;

  await emit('message.new', aMessage(1, { sender: personOf(ada) }));
  await emit('message.new', aMessage(2));
  await emit('message.new', aMessage(2));
  await emit('announcement', aMessage(3, { body: 'Doors open' }));

  expect(screen.getByText('Badge 2')).toBeOnTheScreen();
  expect(server.calls('GET /conversations')).toHaveLength(fetches);
  fireEvent.press(screen.getByRole('button', { name: /Noor: Doors open/ }));
  expect(currentRoute()).toEqual({ name: 'Chat', params: { conversationId: CHAT_ID } });
  // The messages are asked for before the chat's screen has loaded anything.
  await waitFor(() => expect(server.calls('GET /conversations/:id/messages')).toHaveLength(1));
});

it('fetches the top chats ahead of a tap, and none because someone wrote', async () => {
  serveChat();
  const chats = ['a', 'b', 'c', 'd', 'e'].map((id) => aChat({ id, lastMessage: aMessage(1) }));
  server.on('GET /conversations', listOf(chats));
  const fetched = () =>
    server.calls('GET /conversations/:id/messages').map(({ params }) => params.id);
  await renderScreen(ChatsScreen);
  await waitFor(() => expect(fetched()).toEqual(['a', 'b', 'c', 'd']));

  await emit(
    'message.new',
    aMessage(2, { conversationId: 'e', createdAt: '2031-01-01T00:00:00Z' }),
  );
  await emit('message.new', aMessage(2, { conversationId: 'a', body: 'Held already' }));
  await press(/Held already/);

  expect(fetched()).toEqual(['a', 'b', 'c', 'd']);
});

it('keeps only the newest 60 messages of a chat that is not open', async () => {
  const { log } = serveChat();
  await renderScreen(ChatsScreen);
  await act(() => prefetchHistory(CHAT_ID));

  await act(async () => Array.from({ length: 70 }, () => addMessage(log.add())));

  const held = queryClient.getQueryData(['chat-history', CHAT_ID]);
  expect(held).toMatchObject({ messages: log.shown.slice(-60) });
});

it('marks the row of a chat that holds something for me', async () => {
  server.on('GET /conversations', listOf([aChat()]));
  await renderScreen(ChatsScreen);
  await emit('message.new', aMessage(1));
  expect(screen.queryByLabelText('A message for you')).toBeNull();

  await emit('message.new', aMessage(2, { forMe: true }));

  expect(screen.getByLabelText('A message for you')).toBeOnTheScreen();
});

it('sets requests apart, and counts each once', async () => {
  const request = { ...direct, isRequest: true, unreadCount: 3, lastMessage: aMessage(3) };
  server.on('GET /conversations', listOf([request, aChat()]));
  await renderScreen(ChatsWithBadge);
  await screen.findByText('Badge 1');
  expect(screen.queryByText('Rex')).toBeNull();

  fireEvent.press(screen.getByRole('radio', { name: 'Requests' }));

  expect(await screen.findByRole('button', { name: /Rex/ })).toHaveTextContent(/Request/);
  expect(screen.queryByText('Basement Heat')).toBeNull();
});

it.each([
  ['Ana\u202e', 'meet at door 12', 'Ana: meet at door 12'],
  ['נועה', '2 tickets left!', '\u2068נועה\u2069: 2 tickets left!'],
  ['Rex', `a${'\n'.repeat(150)}b`, 'Rex: a b'],
])('shows what %j wrote as it was typed', async (name, body, line) => {
  const lastMessage = aMessage(1, { sender: chatPerson(name), body });
  server.on('GET /conversations', listOf([aChat({ lastMessage })]));
  await renderScreen(ChatsScreen);

  expect(await screen.findByText(line)).toBeOnTheScreen();
});

it('queues a card offline for a friend with no chat, shows it, and opens the chat to send it', async () => {
  serveChat();
  server.on('GET /conversations', listOf([]));
  server.on('POST /conversations', direct);
  await renderScreen(ChatsScreen);
  await goOffline();

  await act(() => sendCardToFriend(chatPerson('Rex'), { kind: 'party', id: 'p', title: 'Heat' }));
  expect(screen.getByText('Sending… Party · Heat')).toBeOnTheScreen();
  await goOnline();

  await waitFor(() =>
    expect(server.calls('POST /conversations/:id/messages')).toMatchObject([
      { params: { id: 'direct' }, body: { card: { kind: 'party', id: 'p' } } },
    ]),
  );
  expect(server.calls('POST /conversations')[0]?.body).toEqual({ userId: 'id-Rex' });
});

it('follows a read on another device', async () => {
  server.on('GET /conversations', listOf([aChat({ unreadCount: 3, unreadSeqs: [1, 2, 3] })]));
  await renderScreen(ChatsWithBadge);
  await screen.findByText('Badge 3');

  await emit('conversation.updated', { conversationId: CHAT_ID, lastReadSeq: 3 });

  expect(await screen.findByText('Badge 0')).toBeOnTheScreen();
});

it("opens a direct chat from a post with that post's quote ready", async () => {
  const post = aPost();
  server.on('POST /conversations', direct);
  function MessageButton() {
    const chat = useDirectChat();
    return <Text onPress={() => chat.mutate({ post })}>Message</Text>;
  }
  await renderScreen(MessageButton);

  fireEvent.press(screen.getByText('Message'));

  await waitFor(() => expect(currentRoute().params).toEqual({ conversationId: 'direct' }));
  expect(useDrafts.getState().direct?.quotedPost).toMatchObject({ id: post.id });
});

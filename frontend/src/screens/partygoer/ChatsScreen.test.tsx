import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { aChat, aMessage, CHAT_ID, chatPerson } from '../../../test/chat-fixtures';
import { server } from '../../../test/fake-server';
import { ada, aPost, listOf, personOf } from '../../../test/fixtures';
import { currentRoute, emit, renderScreen } from '../../../test/render';
import { useDirectChat } from '../../components/chat/use-direct-chat';
import { useUnreadTotal } from '../../queries/conversations';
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

it('follows a read on another device', async () => {
  server.on('GET /conversations', listOf([aChat({ unreadCount: 3 })]));
  await renderScreen(ChatsWithBadge);
  await screen.findByText('Badge 3');

  server.on('GET /conversations', listOf([aChat()]));
  await emit('conversation.changed', { conversationId: CHAT_ID });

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

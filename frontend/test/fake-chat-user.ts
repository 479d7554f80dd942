import { fireEvent, screen } from '@testing-library/react-native';
import { ChatScreen } from '../src/screens/partygoer/ChatScreen';
import { CHAT_ID } from './chat-fixtures';
import { renderScreen, settle } from './render';

export const SEND = 'POST /conversations/:id/messages';

export const openChat = (conversationId = CHAT_ID) =>
  renderScreen(ChatScreen, { params: { conversationId } });

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function send(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await press('Send');
}

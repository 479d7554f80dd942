import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { CHAT_ID, ChatLog } from '../../../test/chat-fixtures';
import { notifications, tapNotification, tray } from '../../../test/fake-notifications';
import { server } from '../../../test/fake-server';
import { emit, killApp, renderScreen, settle } from '../../../test/render';
import { askToNotify } from '../../services/push/alerts';
import { signOut } from '../../services/session/session';
import { useChatOnScreen } from '../../store/slices/chat';
import { useSession } from '../../store/slices/session';
import { Notifications } from './Notifications';
import { tryNotification } from './try-notification';

const announcement = {
  id: 'alert-1',
  title: 'Basement Heat',
  body: 'Noor: Doors open',
  path: null,
  conversationId: CHAT_ID,
  messageId: 'message-1',
  partyId: null,
  venueId: null,
};

function WhileSignedIn() {
  return useSession(({ status }) => status === 'signed_in') && <Notifications />;
}

const launch = () => renderScreen(WhileSignedIn);
const acknowledged = () => server.heard.filter(({ name }) => name === 'notification.received');

beforeEach(() => useChatOnScreen.setState({ conversationId: null }));

it('shows a repeated notification once, acknowledges each, and opens its chat on a tap', async () => {
  await launch();

  await emit('notification', announcement);
  await emit('notification', announcement);

  expect(tray.shown).toMatchObject([
    { content: { title: 'Basement Heat' }, trigger: { channelId: 'chats' } },
  ]);
  expect(Object.values(tray.shown[0].content.data)).not.toContain(null);
  expect(tray.channels.includes('chats')).toBe(Platform.OS === 'android');
  expect(acknowledged()).toHaveLength(2);

  tapNotification(tray.shown[0]);
  expect(openURL).toHaveBeenCalledWith(`nightlife://chats/${CHAT_ID}`);
});

it('follows the tap that launched the app once signed in, and not on the next launch', async () => {
  tapNotification({ content: { data: { conversationId: CHAT_ID } } });
  await renderScreen(WhileSignedIn, { user: null });
  expect(openURL).not.toHaveBeenCalled();

  await killApp();
  await launch();
  await killApp();
  await launch();

  expect(jest.mocked(openURL).mock.calls).toEqual([[`nightlife://chats/${CHAT_ID}`]]);
});

it("clears a chat's alerts when it comes on screen, and shows no more", async () => {
  await launch();
  await emit('notification', announcement);
  await emit('notification', { ...announcement, id: 'venue', conversationId: null });

  useChatOnScreen.setState({ conversationId: CHAT_ID });
  await emit('notification', { ...announcement, id: 'alert-2' });

  expect(tray.shown.map(({ identifier }) => identifier)).toEqual(['venue']);
  expect(acknowledged()).toHaveLength(3);
});

it('takes back the alert of a deleted message, and one that the server withdraws', async () => {
  const log = new ChatLog();
  await launch();
  await emit('notification', { ...announcement, messageId: log.add().id });
  for (const id of ['withdrawn', 'kept'])
    await emit('notification', { ...announcement, id, messageId: null, path: '/activity' });

  await emit('message.status', log.setStatus('message-1', 'deleted'));
  await emit('notification.withdrawn', { ids: ['withdrawn'] });

  expect(tray.shown.map(({ identifier }) => identifier)).toEqual(['kept']);
  tapNotification(tray.shown[0]);
  expect(openURL).toHaveBeenCalledWith('nightlife://activity');
});

it('asks only when told to, takes no for an answer, and then stays quiet', async () => {
  Object.assign(tray, { permission: 'unasked', answer: 'refused' });
  await launch();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  await askToNotify();
  await askToNotify();
  await emit('notification', announcement);

  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(tray.shown).toEqual([]);
  expect(acknowledged()).toHaveLength(1);
});

it('fires a test notification, or leads to Settings when alerts are refused', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  tray.permission = 'refused';
  await launch();
  await act(tryNotification);
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  expect([openSettings.mock.calls.length, tray.shown]).toEqual([1, []]);

  tray.permission = 'granted';
  await act(tryNotification);
  expect(tray.shown).toMatchObject([{ content: { title: 'Test notification' } }]);
});

it('registers the device, and has it forgotten with its alerts at sign-out', async () => {
  await launch();
  await emit('notification', announcement);
  expect(server.calls('PUT /devices')[0]!.body).toEqual({
    token: expect.stringMatching(/^local:/),
    platform: Platform.OS,
  });

  await act(signOut);
  await settle();

  expect(server.calls('DELETE /auth/sessions/:id')).toHaveLength(1);
  await waitFor(() => expect(tray.shown).toEqual([]));
});

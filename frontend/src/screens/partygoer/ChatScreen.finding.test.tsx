import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CHAT_ID, chatPerson, PARTY_ID } from '../../../test/chat-fixtures';
import { serveChat } from '../../../test/fake-chat';
import { openChat, press } from '../../../test/fake-chat-user';
import { server } from '../../../test/fake-server';
import { aReading, aVenueDetail, listOf } from '../../../test/fixtures';
import { emit, goOffline, goOnline, renderScreen, settle } from '../../../test/render';
import { serverUrl } from '../../services/api/server-url';
import { usePendingLink } from '../../store/slices/links';
import { MembersScreen } from './MembersScreen';

const member = (name: string) => ({
  ...chatPerson(name),
  friendship: 'none' as const,
  role: null,
  partiesInCommon: 0,
  isHere: false,
  silenced: false,
  blocked: false,
});

it('shows every announcement behind the pin, and keeps a view live with no request', async () => {
  const { log } = serveChat({ lastReadSeq: 3 });
  log.add({ body: 'Set times', senderRole: 'promoter', isAnnouncement: true });
  log.add({ body: 'Cloakroom is full', senderRole: 'promoter', isAnnouncement: true });
  log.add({ body: 'Chatter' });
  await openChat();

  await press(/Pinned/);
  expect(await screen.findByText('Set times')).toBeOnTheScreen();
  expect(screen.queryByText('Chatter')).toBeNull();

  await press('Close announcements');
  await press('For me', 'radio');
  await screen.findByText(/Nobody has mentioned you/);
  const fetches = server.calls('GET /conversations/:id/messages').length;
  await emit('message.new', log.add({ body: 'Upstairs', forMe: true }));
  await emit('message.new', log.add({ body: 'More chatter' }));
  expect(await screen.findByText('Upstairs')).toBeOnTheScreen();
  expect(screen.queryByText('More chatter')).toBeNull();
  expect(server.calls('GET /conversations/:id/messages')).toHaveLength(fetches);
});

it('searches the saved messages offline, opens a hit and returns to the results', async () => {
  const { log } = serveChat({ lastReadSeq: 2 });
  log.add({ body: 'Meet at the café' });
  log.add({ body: 'Chatter' });
  await openChat();
  await screen.findByText('Chatter');
  await goOffline();

  await press('Search this chat');
  fireEvent.changeText(screen.getByLabelText('Search messages'), 'CAFE');
  await press(/Meet at the café/);
  expect(await screen.findByText('Chatter')).toBeOnTheScreen();

  await press('Back to results');
  expect(screen.getByLabelText('Search messages')).toHaveDisplayValue('CAFE');
  expect(screen.getByText('From what is saved on this device')).toBeOnTheScreen();
});

it('shows saved hits as they are typed, and asks for one search at a time', async () => {
  const { log } = serveChat();
  log.add({ body: 'Cloakroom is full' });
  await openChat();
  await press('Search this chat');
  const replies: (() => void)[] = [];
  server.on('GET /conversations/:id/messages', async () => {
    await new Promise<void>((reply) => replies.push(reply));
    return log.messages({});
  });
  const asked = () =>
    server.calls('GET /conversations/:id/messages').flatMap(({ query }) => query.q ?? []);

  for (const typed of ['cl', 'clo', 'cloak']) {
    fireEvent.changeText(screen.getByLabelText('Search messages'), typed);
    await settle();
  }
  expect(screen.getByRole('button', { name: /Cloakroom is full/ })).toBeOnTheScreen();
  expect(asked()).toEqual(['cl']);

  replies[0]!();
  await waitFor(() => expect(asked()).toEqual(['cl', 'cloak']));
  replies[1]!();
  expect(await screen.findByText('No more results')).toBeOnTheScreen();
});

it('suggests members as a mention is typed, and those who wrote when offline', async () => {
  serveChat().log.add();
  server.on('GET /conversations/:id/mentionable', listOf([member('Rex')]));
  await openChat();
  const input = await screen.findByLabelText('Message');

  fireEvent.changeText(input, 'Hi @');
  await press('Mention Rex, @rex');
  await goOffline();
  fireEvent.changeText(input, 'Hi @rex @N');
  await press('Mention Noor, @noor');

  expect(input).toHaveDisplayValue('Hi @rex @noor ');
});

it('shows a reaction made offline at once, sends the last wish, and follows the counts', async () => {
  const { log } = serveChat();
  const { id } = log.add({ reactions: [{ emoji: '🔥', count: 4, mine: false }] });
  server.on('PUT /messages/:id/reaction', () =>
    log.change(id, { reactions: [{ emoji: '🔥', count: 5, mine: true }] }),
  );
  await openChat();
  await screen.findByText('Message 1');
  await goOffline();

  await press(/Message 1/);
  await press('React with 😂');
  await press('🔥, 4 reactions', 'checkbox');
  expect(screen.getByRole('checkbox', { name: '🔥, 5 reactions' })).toBeChecked();
  expect(screen.queryByText('😂')).toBeNull();

  await goOnline();
  await waitFor(() =>
    expect(server.calls('PUT /messages/:id/reaction')).toMatchObject([{ body: { emoji: '🔥' } }]),
  );
  const messages = [{ messageId: id, changeSeq: 9, counts: { '🔥': 8 } }];
  await emit('reactions.changed', { conversationId: CHAT_ID, messages });
  expect(screen.getByRole('checkbox', { name: '🔥, 8 reactions' })).toBeChecked();
});

it("opens our own links in the app, and names the real host of a stranger's first", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const [ours, disguised] = [
    `${serverUrl()}/parties/${PARTY_ID}`,
    'https://bank.com@example.org/a',
  ];
  serveChat().log.add({ body: `${ours} or ${disguised}` });
  await openChat();

  fireEvent.press(await screen.findByText(ours));
  expect(usePendingLink.getState().path).toBe(`/parties/${PARTY_ID}`);

  fireEvent.press(screen.getByText(disguised));
  expect(await screen.findByText('Open example.org?')).toBeOnTheScreen();
  expect(openURL).not.toHaveBeenCalled();
  await press('Open link');
  expect(openURL).toHaveBeenCalledWith(disguised);
});

it('does not let a host pass for another by look-alike letters', async () => {
  const body = 'https://\u0430pple.com';
  serveChat().log.add({ body });
  await openChat();

  fireEvent.press(await screen.findByText(body));

  expect(await screen.findByText(/^Open (xn--pple-43d|%D0%B0pple)\.com\?$/)).toBeOnTheScreen();
});

it('lets no message push the next off the screen, or paint over it', async () => {
  const { log } = serveChat();
  log.add({ body: `a${'\n'.repeat(150)}b` });
  log.add({ body: `z${'\u0301'.repeat(64)}` });
  log.add({ body: 'line\n'.repeat(100) });
  await openChat();

  expect((await screen.findByText('a b')).props.children).toBe('a\n\nb');
  expect(screen.getByRole('button', { name: /^z/ })).toHaveStyle({ overflow: 'hidden' });
  expect(screen.getByText(/^line/)).toHaveProp('numberOfLines', 20);
});

it('opens a card, and shows nothing of one that the reader may not see', async () => {
  const { log } = serveChat();
  const preview = { name: 'Rockz', city: 'Berlin', category: null };
  log.add({ body: null, card: { kind: 'venue', id: 'rockz', preview } });
  log.add({ body: null, card: { kind: 'post', id: 'secret', preview: null } });
  await openChat();

  fireEvent.press(await screen.findByText('Rockz'));
  fireEvent.press(screen.getByText('Not available'));
  await settle();

  expect(usePendingLink.getState().path).toBe('/venues/rockz');
});

it("shows the venue's reading in the header", async () => {
  serveChat();
  server.on('GET /venues/:id', aVenueDetail({ reading: aReading({ occupancy: 'packed' }) }));
  await openChat();

  expect(await screen.findByText('Packed')).toBeOnTheScreen();
});

it('finds a member, marks who is here, and offers Report and Block', async () => {
  serveChat();
  server.on('GET /conversations/:id/members', ({ query }) =>
    listOf(query.q === 'rex' ? [{ ...member('Rex'), isHere: true }] : [member('Noor')]),
  );
  await renderScreen(MembersScreen, { params: { conversationId: CHAT_ID } });
  await screen.findByText('Noor');

  fireEvent.changeText(screen.getByLabelText('Search members'), 'rex');
  expect(await screen.findByText('Here')).toBeOnTheScreen();
  await press('Options for Rex');

  expect(screen.getAllByRole('button', { name: /^(Report|Block) Rex/ })).toHaveLength(2);
  expect(screen.queryByText(/Silence/)).toBeNull();
});

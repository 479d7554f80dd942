import type { Party } from '@nightlife/contract/schemas/party';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { aParty, CHAT_ID, PARTY_ID } from '../../../test/chat-fixtures';
import { tray } from '../../../test/fake-notifications';
import { refusal, server } from '../../../test/fake-server';
import { ada, listOf, personOf } from '../../../test/fixtures';
import { currentRoute, emit, renderScreen, settle } from '../../../test/render';
import { PartyScreen } from './PartyScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openParty(fields: Partial<Party> = {}) {
  const party = aParty(fields);
  server.on('GET /parties/:id', () => party);
  server.on('GET /venues/:id/posts', listOf([]));
  await renderScreen(PartyScreen, { params: { partyId: PARTY_ID } });
  await screen.findByText('Basement Heat');
  return party;
}

const button = (name: string) => screen.getByRole('button', { name });

async function press(name: string) {
  fireEvent.press(button(name));
  await settle();
}

it('unlocks the chat on Going, and asks then for permission to notify', async () => {
  tray.permission = 'unasked';
  const party = await openParty();
  server.on('PUT /parties/:id/rsvp', () =>
    Object.assign(party, { myRsvp: 'going', goingCount: 12 }),
  );
  expect(button('Open chat')).toBeDisabled();

  await press('Going');
  expect(await screen.findByText('12 going')).toBeOnTheScreen();
  expect(tray.permission).toBe('granted');

  await press('Open chat');
  expect(currentRoute()).toEqual({ name: 'Chat', params: { conversationId: CHAT_ID } });
});

it('shows why an RSVP was refused', async () => {
  await openParty();
  server.on('PUT /parties/:id/rsvp', () => {
    throw refusal(409, 'This party was cancelled.');
  });

  await press('Going');

  expect(await screen.findByText('Basement Heat: This party was cancelled.')).toBeOnTheScreen();
  expect(button('Open chat')).toBeDisabled();
});

it('copies a link to a published party', async () => {
  await openParty();

  await press('More options');
  await press('Copy link');

  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(`^http.*/parties/${PARTY_ID}$`),
  );
});

it('follows the going count live', async () => {
  const party = await openParty();

  party.goingCount = 40;
  await emit('party.going', { partyId: PARTY_ID, goingCount: 40 });

  expect(await screen.findByText('40 going')).toBeOnTheScreen();
});

it('lets an invited co-host accept', async () => {
  const host = { person: personOf(ada), role: 'performer' as const, accepted: false };
  const party = await openParty({ hosts: [host] });
  server.on('PUT /parties/:id/hosting', () =>
    Object.assign(party, { myRole: 'performer', hosts: [{ ...host, accepted: true }] }),
  );

  await press('Accept');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it('cancels for its creator, after a question', async () => {
  const party = await openParty({ createdBy: ada.id, myRole: 'promoter' });
  server.on('POST /parties/:id/cancel', () => Object.assign(party, { status: 'cancelled' }));

  await press('More options');
  await press('Cancel party');
  expect(party.status).toBe('published');
  await press('Cancel party');

  await waitFor(() => expect(screen.getByText('This party was cancelled')).toBeOnTheScreen());
});

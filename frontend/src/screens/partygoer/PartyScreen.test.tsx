import type { Party } from '@nightlife/contract/schemas/party';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { aParty, CHAT_ID, PARTY_ID } from '../../../test/chat-fixtures';
import { tray } from '../../../test/fake-notifications';
import { refusal, server } from '../../../test/fake-server';
import { ada, listOf, minutesAgo, personOf } from '../../../test/fixtures';
import { currentRoute, emit, renderScreen, settle } from '../../../test/render';
import { PartyScreen } from './PartyScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openParty(fields: Partial<Party> = {}, user = ada) {
  const party = aParty(fields);
  server.on('GET /parties/:id', () => party);
  server.on('GET /venues/:id/posts', listOf([]));
  server.on('GET /parties/:id/posts', listOf([]));
  await renderScreen(PartyScreen, { params: { partyId: PARTY_ID }, user });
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

  await press('Share');
  await press('Copy link');

  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(`^http.*/parties/${PARTY_ID}$`),
  );
});

it('follows the going count live, and never back in time', async () => {
  await openParty();

  await emit('party.going', { partyId: PARTY_ID, goingCount: 40, goingVersion: 99 });
  await emit('party.going', { partyId: PARTY_ID, goingCount: 39, goingVersion: 98 });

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

it('cancels for its creator, after a question that names the amount', async () => {
  const party = await openParty({ createdBy: ada.id, myRole: 'promoter' });
  server.on('GET /parties/:id/refunds-due', {
    amounts: [{ currency: 'EUR', totalMinor: 4500, orderCount: 3 }],
  });
  server.on('POST /parties/:id/cancel', () => Object.assign(party, { status: 'cancelled' }));

  await press('More options');
  await press('Cancel party');
  expect(await screen.findByText(/€45.00 is refunded, for 3 orders/)).toBeOnTheScreen();
  expect(party.status).toBe('published');
  await press('Cancel party');

  await waitFor(() => expect(screen.getByText('This party was cancelled')).toBeOnTheScreen());
});

it.each([
  [true, /Anyone who opens this party/],
  [false, /Only friends and hosts/],
])('says beside Going who will see it, with listing %s', async (listedAsGoing, line) => {
  await openParty({}, { ...ada, privacy: { ...ada.privacy, listedAsGoing } });
  expect(await screen.findByText(line)).toBeOnTheScreen();
});

it('deletes a draft, after a question', async () => {
  await openParty({ createdBy: ada.id, myRole: 'promoter', status: 'draft' });
  server.on('DELETE /parties/:id', undefined);

  for (const name of ['More options', 'Delete draft', 'Delete draft']) await press(name);

  await waitFor(() => expect(currentRoute().name).toBe('Tabs'));
  expect(server.calls('DELETE /parties/:id')).toHaveLength(1);
});

describe('an hour after the end', () => {
  const ended = () => ({ startsAt: minutesAgo(400), endsAt: minutesAgo(60) });

  it('asks before Not going, and offers a way back', async () => {
    const party = await openParty({ ...ended(), myRsvp: 'going' });
    server.on('PUT /parties/:id/rsvp', ({ body }) => ({ ...party, myRsvp: body.status }));
    expect(await screen.findByText('From that night')).toBeOnTheScreen();

    await press('Not going');
    expect(server.calls('PUT /parties/:id/rsvp')).toEqual([]);
    await press('Leave');
    await press('Rejoin the chat');

    await waitFor(() => expect(button('Open chat')).toBeEnabled());
  });

  it('offers its creator Duplicate, and no Cancel', async () => {
    const party = await openParty({ ...ended(), createdBy: ada.id, myRole: 'promoter' });
    server.on('POST /parties/:id/duplicate', { ...party, id: 'copy', status: 'draft' });

    await press('More options');
    expect(screen.queryByText('Cancel party')).toBeNull();
    await press('Duplicate');

    await waitFor(() =>
      expect(currentRoute()).toEqual({ name: 'Party', params: { partyId: 'copy' } }),
    );
  });
});

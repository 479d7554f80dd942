import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aParty, PARTY_ID } from '../../../test/chat-fixtures';
import { lostReply, refusal, server } from '../../../test/fake-server';
import { ada, deferred } from '../../../test/fixtures';
import { currentRoute, renderScreen, settle } from '../../../test/render';
import { request } from '../../services/api/request';
import { EditPartyScreen } from './EditPartyScreen';

const own = aParty({ createdBy: ada.id, myRole: 'promoter', hosts: [] });

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

async function startAtVenue() {
  const summary = {
    occupancy: null,
    vibe: null,
    genderRatioWomenPct: null,
    postCount: 0,
    latestAt: null,
  };
  server.on('GET /venues/:id', {
    ...own.venue,
    summary,
    occupancyHistory: [],
    coverPhotoKey: null,
    onRadar: false,
  });
  await renderScreen(EditPartyScreen, { params: { venueId: own.venue.id } });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'First title');
}

it('names each missing thing and sends nothing', async () => {
  await renderScreen(EditPartyScreen);

  await press('Add a co-host');
  await press('Publish');

  expect(await screen.findByText('Title is required.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a venue.')).toBeOnTheScreen();
  expect(screen.getByText(/A username is/)).toBeOnTheScreen();
  expect(server.calls('POST /parties')).toEqual([]);
});

it('saves a draft as a draft, and keeps what was typed when it is refused', async () => {
  server.on('POST /parties', () => {
    throw refusal(422, 'Nobody has the username noor.');
  });
  await startAtVenue();
  await press('Add a co-host');
  fireEvent.changeText(screen.getByLabelText('Co-host 1'), ' @noor');

  await press('Save draft');

  expect(await screen.findByText('Nobody has the username noor.')).toBeOnTheScreen();
  expect(server.calls('POST /parties')[0]?.body).toMatchObject({
    status: 'draft',
    coHosts: [{ username: 'noor', role: 'performer' }],
  });
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('First title');
});

it('makes one party, with the later edits, when the first reply is lost', async () => {
  server.on('POST /parties', () => {
    if (server.calls('POST /parties').length === 1) throw lostReply();
    return own;
  });
  server.on('PUT /parties/:id', own);
  await startAtVenue();

  await press('Publish');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Better title');
  await press('Publish');

  await waitFor(() =>
    expect(currentRoute()).toEqual({ name: 'Party', params: { partyId: own.id } }),
  );
  const [first, second] = server.calls('POST /parties');
  expect(second?.body.clientId).toBe(first?.body.clientId);
  expect(server.calls('PUT /parties/:id')[0]?.body.title).toBe('Better title');
});

it.each([
  ['', 'EUR'],
  ['JPY', 'JPY'],
])("has '%s' become %s when the server's currency comes late", async (typed, shown) => {
  const config = await request('GET /config');
  const answered = deferred();
  server.on('GET /config', () => answered.promise.then(() => config));
  await startAtVenue();
  await press('Add a ticket type');
  fireEvent.changeText(screen.getByLabelText('Currency'), typed);

  answered.resolve();
  await settle();

  expect(screen.getByLabelText('Currency')).toHaveDisplayValue(shown);
});

it('asks before typed text is lost', async () => {
  await startAtVenue();

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('First title');
});

it('sends an untouched time back as it came, even in the hour that the clocks repeat', async () => {
  const secondPass = { startsAt: '2099-10-24T21:00:00.000Z', endsAt: '2099-10-25T01:30:00.000Z' };
  server.on('GET /parties/:id', { ...own, ...secondPass });
  server.on('PUT /parties/:id', own);
  await renderScreen(EditPartyScreen, { params: { partyId: PARTY_ID } });

  await press('Save changes');

  await waitFor(() => expect(server.calls('PUT /parties/:id')[0]?.body).toMatchObject(secondPass));
});

it('offers a guest no form', async () => {
  server.on('GET /parties/:id', aParty());
  await renderScreen(EditPartyScreen, { params: { partyId: PARTY_ID } });

  expect(await screen.findByText(/Only this party’s hosts/)).toBeOnTheScreen();
});

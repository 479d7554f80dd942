import type { Party } from '@nightlife/contract/schemas/party';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aParty, PARTY_ID } from '../../../test/chat-fixtures';
import { lostReply, refusal, server } from '../../../test/fake-server';
import { ada, aVenueDetail, deferred } from '../../../test/fixtures';
import { aTicketType } from '../../../test/order-fixtures';
import { currentRoute, renderScreen, settle } from '../../../test/render';
import { request } from '../../services/api/request';
import { EditPartyScreen } from './EditPartyScreen';

const own = aParty({ createdBy: ada.id, myRole: 'promoter', hosts: [] });

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

async function startAtVenue() {
  server.on('GET /venues/:id', aVenueDetail(own.venue));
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

describe('when another host saved meanwhile', () => {
  async function fixTitleAfter(theirEdit: Partial<Party>) {
    let party = { ...own, currency: 'EUR', ticketTypes: [aTicketType()], version: 1 } as Party;
    server.on('GET /parties/:id', () => party);
    server.on('PUT /parties/:id', ({ body }) => {
      if (body.version !== party.version) throw refusal(409, 'Changed.', { code: 'stale_version' });
      return party;
    });
    await renderScreen(EditPartyScreen, { params: { partyId: PARTY_ID } });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'My title');
    party = { ...party, ...theirEdit, version: 2 };
    await press('Save changes');
  }

  const saved = () => server.calls('PUT /parties/:id').find(({ body }) => body.version === 2)?.body;

  it('keeps both edits', async () => {
    const venue = { ...own.venue, id: '00000000-0000-4000-8000-0000000000e2' };
    const ticketTypes = [
      aTicketType({ priceMinor: 2500 }),
      aTicketType({ id: 'late', name: 'Late' }),
    ];
    await fixTitleAfter({ venue, ticketTypes });

    await waitFor(() =>
      expect(saved()).toMatchObject({
        title: 'My title',
        venueId: venue.id,
        ticketTypes: [{ priceMinor: 2500 }, { id: 'late' }],
      }),
    );
  });

  it('asks where both changed the same thing, and loses nothing typed', async () => {
    await fixTitleAfter({ title: 'Their title', description: 'Their words' });
    expect(await screen.findByText(/Title: Their title/)).toBeOnTheScreen();

    await press('Back to the form');

    expect(saved()).toBeUndefined();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My title');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Their words');
  });
});

it('reads a price and a quantity in Arabic-Indic digits', async () => {
  server.on('POST /parties', own);
  await startAtVenue();
  await press('Add a ticket type');
  for (const [label, typed] of Object.entries({ Name: 'Entry', Price: '٢٥', Quantity: '٤٠' })) {
    fireEvent.changeText(screen.getByLabelText(label), typed);
  }

  await press('Publish');

  await waitFor(() =>
    expect(server.calls('POST /parties')[0]?.body.ticketTypes).toMatchObject([
      { priceMinor: 2500, quantity: 40 },
    ]),
  );
});

it('offers a guest no form', async () => {
  server.on('GET /parties/:id', aParty());
  await renderScreen(EditPartyScreen, { params: { partyId: PARTY_ID } });

  expect(await screen.findByText(/Only this party’s hosts/)).toBeOnTheScreen();
});

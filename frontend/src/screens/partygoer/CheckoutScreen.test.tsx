import type { Party } from '@nightlife/contract/schemas/party';
import { fireEvent, screen } from '@testing-library/react-native';
import { aParty } from '../../../test/chat-fixtures';
import { lostReply, refusal, server } from '../../../test/fake-server';
import { listOf } from '../../../test/fixtures';
import { aPendingOrder, aTicketType } from '../../../test/order-fixtures';
import { currentRoute, goOffline, renderScreen, settle } from '../../../test/render';
import { CheckoutScreen } from './CheckoutScreen';

async function openCheckout(offers: Partial<Party> = { ticketTypes: [aTicketType()] }) {
  const party = aParty({ currency: 'EUR', ...offers });
  server.on('GET /parties/:id', party);
  const kind = offers.tablePackages ? 'table' : 'ticket';
  await renderScreen(CheckoutScreen, { params: { partyId: party.id, kind } });
}

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

const sentOrders = () => server.calls('POST /orders').map(({ body }) => body);

it('orders the chosen number at the total shown, skipping what is sold out', async () => {
  server.on('POST /orders', aPendingOrder());
  await openCheckout({
    ticketTypes: [aTicketType({ id: 'early', name: 'Early', available: 0 }), aTicketType()],
  });
  await press('Increase Tickets');
  await press('Pay €39.98');
  expect(sentOrders()).toMatchObject([{ itemId: 'entry', quantity: 2, expectedTotalMinor: 3998 }]);
  expect(currentRoute()).toEqual({ name: 'Order', params: { orderId: 'order-1' } });
});

it('books one table for no more guests than it seats', async () => {
  server.on('POST /orders', aPendingOrder());
  await openCheckout({ tablePackages: [{ ...aTicketType(), capacity: 3, minSpendMinor: 40000 }] });
  await press('Increase Guests');
  expect(screen.getByRole('button', { name: 'Increase Guests' })).toBeDisabled();
  expect(screen.getByText('€400.00')).toBeOnTheScreen();
  await press('Pay €19.99');
  expect(sentOrders()).toMatchObject([{ kind: 'table', quantity: 1, partySize: 3 }]);
});

it('repeats an order under the same id after a lost reply, and a new one after a refusal', async () => {
  const answers = [lostReply(), refusal(409, 'Only 1 left'), refusal(409, 'Only 1 left')];
  server.on('POST /orders', () => {
    throw answers.shift();
  });
  await openCheckout();
  for (let tries = 0; tries < 3; tries++) await press('Pay €19.99');
  expect(await screen.findByText('Only 1 left')).toBeOnTheScreen();
  const [first, second, third] = sentOrders().map(({ clientId }) => clientId);
  expect(second).toBe(first);
  expect(third).not.toBe(first);
});

it('takes a refusal away when another type is chosen', async () => {
  server.on('POST /orders', () => {
    throw refusal(409, 'Only 1 left');
  });
  await openCheckout({ ticketTypes: [aTicketType(), aTicketType({ id: 'late', name: 'Late' })] });
  await press('Pay €19.99');
  await screen.findByText('Only 1 left');

  fireEvent.press(screen.getByRole('radio', { name: /Late/ }));
  await settle();

  expect(screen.queryByText('Only 1 left')).toBeNull();
});

it('is disabled offline', async () => {
  await openCheckout();
  await screen.findByText('Entry');
  await goOffline();
  expect(await screen.findByText(/Checkout needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay €19.99' })).toBeDisabled();
});

it('offers to go on with an unfinished payment, whose hold does not count as sold out', async () => {
  server.on('GET /orders', listOf([aPendingOrder()]));
  await openCheckout({ ticketTypes: [aTicketType({ available: 0 })] });
  expect(await screen.findByText('1 left')).toBeOnTheScreen();
  await press('Continue paying');
  expect(currentRoute()).toEqual({ name: 'Order', params: { orderId: 'order-1' } });
});

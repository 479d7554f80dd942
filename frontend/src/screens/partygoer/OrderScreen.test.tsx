import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { aParty } from '../../../test/chat-fixtures';
import { server } from '../../../test/fake-server';
import { ada, listOf } from '../../../test/fixtures';
import { anOrder, aPendingOrder } from '../../../test/order-fixtures';
import { emit, killApp, renderElement, renderScreen, settle } from '../../../test/render';
import { createAccountStorage } from '../../services/session/account-storage';
import { OrderScreen } from './OrderScreen';

const openOrder = () => renderScreen(OrderScreen, { params: { orderId: 'order-1' } });
const findQrCode = () => screen.findByRole('img', { name: 'QR code for the door' });

it('shows the payment page in a web view until the server reports the payment', async () => {
  let order = aPendingOrder();
  server.on('GET /orders/:id', () => order);
  server.on('GET /parties/:id', aParty());
  server.on('PUT /parties/:id/rsvp', aParty({ myRsvp: 'going' }));
  await openOrder();
  expect(await screen.findByLabelText('Payment page')).toHaveProp('source', {
    uri: 'https://pay.test/session',
  });
  expect(screen.getByText(/Held for \d+:\d\d/)).toBeOnTheScreen();

  order = anOrder();
  await emit('order.changed', order);
  await findQrCode();
  expect(screen.queryByLabelText('Payment page')).toBeNull();
  fireEvent.press(await screen.findByRole('button', { name: 'I’m going' }));
  await settle();
  expect(server.calls('PUT /parties/:id/rsvp')).toMatchObject([{ body: { status: 'going' } }]);
});

it('opens a new web view when the system ends the old one', async () => {
  server.on('GET /orders/:id', aPendingOrder());
  await openOrder();
  const ended = await screen.findByLabelText('Payment page');
  fireEvent(ended, 'contentProcessDidTerminate');
  expect(screen.getByLabelText('Payment page') === ended).toBe(false);
});

it("hands a bank's link to its app, and says so when there is none", async () => {
  server.on('GET /orders/:id', aPendingOrder());
  await openOrder();
  const { onShouldStartLoadWithRequest: loads } = (await screen.findByLabelText('Payment page'))
    .props;
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  const urls = ['https://bank.test/confirm', 'about:srcdoc', 'bank://confirm'];
  expect(urls.map((url) => loads({ url }))).toEqual([true, true, false]);

  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['bank://confirm']]);
  expect(await screen.findByText(/not on this phone/)).toBeOnTheScreen();
});

it("opens an intent link as its bank's own, and else its fallback page", async () => {
  server.on('GET /orders/:id', aPendingOrder());
  await openOrder();
  const page = await screen.findByLabelText('Payment page');
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  const url = 'intent://pay#Intent;scheme=bank;S.browser_fallback_url=https%3A%2F%2Fbank.test;end';
  expect(page.props.onShouldStartLoadWithRequest({ url })).toBe(false);

  expect(Linking.openURL).toHaveBeenLastCalledWith('bank://pay');
  await waitFor(() => expect(page).toHaveProp('source', { uri: 'https://bank.test' }));
});

it.each([
  ['expired', 'Time ran out', 1],
  ['party_cancelled', 'The party was cancelled', 0],
  ['by_host', 'The host cancelled this order', 0],
] as const)('says why an order ended: %s', async (ending, title, againCount) => {
  server.on('GET /orders/:id', anOrder({ status: 'cancelled', qrCode: null, ending }));
  await openOrder();
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryAllByText('Order again')).toHaveLength(againCount);
});

it('shows a ticket offline that release 1.1.0 saved', async () => {
  const {
    ending,
    party: { isCancelled, ...party },
    ...order
  } = anOrder();
  const data = { pages: [listOf([{ ...order, party }])], pageParams: [null] };
  const wallet = {
    queryKey: ['orders', 'list'],
    queryHash: '["orders","list"]',
    meta: { persist: 'always' },
    state: { data, dataUpdatedAt: 1, status: 'success', fetchStatus: 'idle', isInvalidated: true },
  };
  const cache = { buster: '1', timestamp: 1, clientState: { queries: [wallet], mutations: [] } };
  await createAccountStorage(ada.id, new AbortController().signal).setItem(
    'cache',
    JSON.stringify(cache),
  );

  server.isReachable = false;
  await openOrder();

  expect(await findQrCode()).toBeOnTheScreen();
});

it('shows a ticket offline that was never opened on this device', async () => {
  server.on('GET /orders', listOf([anOrder()]));
  await renderElement(<></>);
  await waitFor(async () => {
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).toContain('secret-code');
  });
  await killApp();

  server.isReachable = false;
  await openOrder();
  expect(await findQrCode()).toBeOnTheScreen();
});

it('replaces the code with the refund when the party is cancelled', async () => {
  let order = anOrder();
  server.on('GET /orders/:id', () => order);
  await openOrder();
  await findQrCode();
  order = anOrder({ status: 'refund_pending', qrCode: null });
  await emit('order.changed', order);
  expect(await screen.findByText('Refund pending')).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'QR code for the door' })).toBeNull();
});

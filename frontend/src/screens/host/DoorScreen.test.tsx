import type { Reservation } from '@nightlife/contract/schemas/order';
import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { lostReply, refusal, server } from '../../../test/fake-server';
import { ben, listOf, personOf } from '../../../test/fixtures';
import { anOrder } from '../../../test/order-fixtures';
import { goOffline, renderScreen, settle } from '../../../test/render';
import { DoorScreen } from './DoorScreen';

jest.mock('expo-camera', () => ({
  CameraView: (props: object) =>
    require('react').createElement('CameraView', { ...props, testID: 'scanner' }),
  useCameraPermissions: jest.fn(),
}));

async function openDoor({ admits = 1, granted = true, older = [] as Reservation[] } = {}) {
  const guest = { ...anOrder({ admits, quantity: admits }), buyer: personOf(ben) };
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([{ granted, canAskAgain: false }, jest.fn(), jest.fn()] as any);
  server.on('GET /parties/:id/reservations', ({ query }) => ({
    ...(query.cursor ? listOf(older) : { items: [guest], nextCursor: older[0]?.id ?? null }),
    totals: {
      tickets: admits,
      tables: 0,
      guests: admits,
      admitted: guest.admitted,
      revenueMinor: 0,
    },
  }));
  server.on('POST /parties/:id/check-ins', ({ body: { qrCode, count = 1 } }) => {
    if (qrCode === 'no signal') throw lostReply();
    if (qrCode === 'junk') throw refusal(404, 'This is not a ticket for this party.');
    if (guest.admitted === admits) throw refusal(409, 'Already in.', { code: 'already_used' });
    guest.admitted += count;
    return guest;
  });
  await renderScreen(DoorScreen, { params: { partyId: guest.partyId } });
}

async function show(data: string) {
  fireEvent(await screen.findByTestId('scanner'), 'barcodeScanned', { type: 'qr', data });
  await settle();
}

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

function letTimePass(ms: number) {
  const later = Date.now() + ms;
  jest.spyOn(Date, 'now').mockReturnValue(later);
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

it('says not valid, admitted, then already used when the phone is passed back', async () => {
  await openDoor();
  await show('junk');
  expect(await screen.findByText('Not valid')).toBeOnTheScreen();
  await show('secret-code');
  expect(await screen.findByText('Admitted')).toBeOnTheScreen();

  letTimePass(8000);
  await show('secret-code');
  expect(await screen.findByText('Already used')).toBeOnTheScreen();
  expect(screen.queryByText('Admitted')).toBeNull();
});

it('counts the second of two tickets, and undoes that admission alone', async () => {
  await openDoor({ admits: 2 });
  server.on('DELETE /parties/:id/check-ins/:orderId', {
    ...anOrder({ admits: 2, admitted: 1 }),
    buyer: personOf(ben),
  });
  await show('secret-code');
  letTimePass(8000);
  await show('secret-code');
  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();

  await press('Undo');

  expect(server.calls('DELETE /parties/:id/check-ins/:orderId')).toMatchObject([
    { query: { count: 1 } },
  ]);
  expect(await screen.findByText('Undone. Ben: 1 of 2 inside.')).toBeOnTheScreen();
});

it('searches every page of the guest list offline, by name or reference', async () => {
  const buyer = { ...personOf(ben), displayName: 'Aydın', username: 'a1' };
  await openDoor({ older: [{ ...anOrder({ id: '7f3a9c21-0000' }), buyer }] });
  fireEvent.press(await screen.findByRole('radio', { name: 'Guest list' }));
  await screen.findByText('Aydın');
  await goOffline();

  for (const search of ['aydin', '7F3A']) {
    fireEvent.changeText(screen.getByLabelText('Search guests'), search);
    await settle();
    expect(screen.getByText('Aydın')).toBeOnTheScreen();
    expect(screen.queryByText('Ben')).toBeNull();
  }
});

it('admits one of a group however long the code stays in view, then all', async () => {
  await openDoor({ admits: 4 });
  for (let second = 0; second < 6; second++) {
    letTimePass(1000);
    await show('secret-code');
  }
  expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
  await press('Admit all');
  expect(await screen.findByText('4 of 4')).toBeOnTheScreen();
  expect(server.calls('POST /parties/:id/check-ins').map(({ body }) => body)).toEqual([
    { clientId: expect.any(String), qrCode: 'secret-code' },
    { clientId: expect.any(String), orderId: 'order-1', count: 3 },
  ]);
});

it('does not call a ticket invalid when the server cannot be asked, and asks again as the same scan', async () => {
  await openDoor();
  await show('no signal');
  expect(await screen.findByText('Not checked')).toBeOnTheScreen();

  await press('Try again');

  const [first, second] = server.calls('POST /parties/:id/check-ins');
  expect(second?.body).toEqual({ clientId: first!.body.clientId, qrCode: 'no signal' });
});

it('repeats an admission from the list whose reply was lost, and counts no second one', async () => {
  await openDoor({ admits: 2 });
  server.on('POST /parties/:id/check-ins', () => {
    throw lostReply();
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Guest list' }));
  await press('Admit Ben');
  await screen.findByText('Not checked');
  await press('Admit Ben');

  const [first, second] = server.calls('POST /parties/:id/check-ins');
  expect(second?.body).toEqual({ clientId: first!.body.clientId, orderId: 'order-1', count: 1 });
});

it('offers Settings and the guest list when the camera is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openDoor({ granted: false });
  fireEvent.press(await screen.findByRole('button', { name: /settings/i }));
  expect(openSettings).toHaveBeenCalled();
  await press('Pick from the guest list');
  await press('Admit Ben');
  expect(await screen.findByText('Admitted')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { server } from '../../../test/fake-server';
import { ben, listOf, personOf } from '../../../test/fixtures';
import { renderScreen, settle } from '../../../test/render';
import { WaitingHosts } from './WaitingHosts';

it('shows what a host wants to sell, and approves them only after a confirmation', async () => {
  const parties = [{ id: 'party', title: 'Warehouse', venueName: 'Dock 9' }];
  const approvals = () => server.calls('PUT /host-approvals/:userId');
  server.on('GET /host-approvals', () =>
    listOf(approvals().length > 0 ? [] : [{ person: personOf(ben), parties }]),
  );
  server.on('PUT /host-approvals/:userId', undefined);
  await renderScreen(WaitingHosts);
  expect(await screen.findByText('Warehouse at Dock 9')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Approve Ben' }));
  await settle();
  expect(approvals()).toEqual([]);
  fireEvent.press(screen.getAllByRole('button', { name: 'Approve' }).at(-1)!);

  expect(await screen.findByText('No hosts are waiting')).toBeOnTheScreen();
  expect(approvals().map(({ params }) => params.userId)).toEqual([ben.id]);
});

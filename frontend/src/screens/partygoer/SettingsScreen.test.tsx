import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { server } from '../../../test/fake-server';
import { listOf, minutesAgo } from '../../../test/fixtures';
import { goOffline, renderScreen, settle } from '../../../test/render';
import { queuePost } from '../../queries/post-outbox';
import { useSession } from '../../store/slices/session';
import { SettingsScreen } from './SettingsScreen';

async function press(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
  await settle();
}

it('warns before a sign-out would lose something unsent', async () => {
  await renderScreen(SettingsScreen);
  await goOffline();
  const venue = { id: 'venue', name: 'Dock 9' };
  await act(() => queuePost({ photoUri: 'file:///a.jpg', venue, occupancy: 'busy', vibe: 'wild' }));

  await press(/Sign out/);
  expect(screen.getByText(/1 item has not been sent yet/)).toBeOnTheScreen();
  await press('Cancel');

  expect(useSession.getState().status).toBe('signed_in');
});

it('counts only the orders that would still let someone in, over every page', async () => {
  const order = (changes: object = {}): any => ({
    status: 'paid',
    admits: 2,
    admitted: 1,
    party: { endsAt: minutesAgo(-60) },
    ...changes,
  });
  const useless = [
    order({ admitted: 2 }),
    order({ status: 'refunded' }),
    order({ party: { endsAt: minutesAgo(1) } }),
  ];
  server.on('GET /orders', ({ query }) =>
    query.cursor ? listOf([order()]) : listOf([order(), ...useless], 'more'),
  );
  await renderScreen(SettingsScreen);

  await press('Delete account');

  expect(await screen.findByText(/You have 2 unused/)).toBeOnTheScreen();
  expect(server.calls('DELETE /me')).toEqual([]);
});

it("opens the operator's pages, and lists only those that exist", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  server.on('GET /config', {
    termsUrl: 'https://nightlife.test/terms',
    contactEmail: 'help@nightlife.test',
  } as any);
  await renderScreen(SettingsScreen);

  (await screen.findAllByRole('link')).forEach((link) => fireEvent.press(link));

  expect(openURL.mock.calls).toEqual([
    ['https://nightlife.test/terms'],
    ['mailto:help@nightlife.test'],
  ]);
});

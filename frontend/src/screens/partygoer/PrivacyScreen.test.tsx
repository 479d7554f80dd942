import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refusal, server } from '../../../test/fake-server';
import { ada } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render';
import { PrivacyScreen } from './PrivacyScreen';

const listed = () => screen.getByRole('switch', { name: 'Listed as going' });

it('saves one switch, and says what it now means', async () => {
  server.on('PUT /me/privacy', ({ body }) => ({ ...ada, privacy: { ...ada.privacy, ...body } }));
  await renderScreen(PrivacyScreen);

  fireEvent.press(await waitFor(listed));

  expect(await screen.findByText(/^Only friends and hosts see you/)).toBeOnTheScreen();
  expect(server.calls('PUT /me/privacy').map(({ body }) => body)).toEqual([
    { listedAsGoing: false },
  ]);
});

it('shows a switch as on again when it was not saved', async () => {
  server.on('PUT /me/privacy', () => {
    throw refusal(429, 'Too many requests.');
  });
  await renderScreen(PrivacyScreen);

  fireEvent.press(await waitFor(listed));

  expect(await screen.findByText('Too many requests.')).toBeOnTheScreen();
  await waitFor(() => expect(listed()).toBeChecked());
});

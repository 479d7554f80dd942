import { act, screen } from '@testing-library/react-native';
import { aParty } from '../../../test/chat-fixtures';
import { server } from '../../../test/fake-server';
import { ben, listOf, personOf } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render';
import { useDeviceLocation } from '../../store/slices/location';
import { PartiesScreen } from './PartiesScreen';

it('shows on a card its distance, the friends going, and the month of a later date', async () => {
  const party = aParty({ friendsGoing: [personOf(ben)] });
  server.on('GET /parties', listOf([party]));
  server.on('GET /me/parties', listOf([]));
  await renderScreen(PartiesScreen);

  const { lat, lng } = party.venue;
  act(() => useDeviceLocation.setState({ point: { lat: lat + 0.01, lng } }));

  expect(await screen.findByText('Kellerlicht · 1.1 km')).toBeOnTheScreen();
  expect(screen.getByText('Ben is going')).toBeOnTheScreen();
  expect(screen.getByText(/^Fri 12 Jun\b/)).toBeOnTheScreen();
});

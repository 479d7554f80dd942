import { Linking, Platform } from 'react-native';
import { aVenueRef } from '../../test/fixtures';
import { openDirections } from './directions';

test("opens the phone's own maps app, with the name kept inside the link", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openDirections(aVenueRef({ name: 'R&B (upstairs)', lat: -33.9, lng: 18.4 }));
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'maps://?daddr=-33.9,18.4&q=R%26B%20upstairs'
      : 'geo:0,0?q=-33.9,18.4(R%26B%20upstairs)',
  );
});

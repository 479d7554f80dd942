import type { VenueRef } from '@nightlife/contract/schemas/venue';
import { Linking, Platform } from 'react-native';

/** Opens the phone's own maps app. A browser has none, so it gets OpenStreetMap's directions. */
export function openDirections({ name, lat, lng }: VenueRef): Promise<unknown> {
  // In a geo: link, a bracket would end the label.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const url = Platform.select({
    ios: `maps://?daddr=${lat},${lng}&q=${label}`,
    android: `geo:0,0?q=${lat},${lng}(${label})`,
    default: `https://www.openstreetmap.org/directions?to=${lat},${lng}`,
  });
  return Linking.openURL(url);
}

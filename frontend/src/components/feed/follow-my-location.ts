import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { locateDevice } from '../../services/location/location';
import { useDeviceLocation } from '../../store/slices/location';
import { showToast } from '../../store/slices/overlays';
import { chooseCity } from '../../store/slices/view';

/** Points Local at the device. If that is not possible, the chosen city stays and a toast says why. */
export async function followMyLocation(): Promise<void> {
  await locateDevice('again');
  const { status } = useDeviceLocation.getState();
  if (status === 'found') return chooseCity(null);
  if (status !== 'denied') return showToast({ message: t('cities.needed.unavailable') });

  // A page cannot open the browser's settings.
  const settings = { label: t('cities.openSettings'), onPress: () => Linking.openSettings() };
  showToast({
    message: t('cities.stillDenied'),
    action: Platform.OS === 'web' ? undefined : settings,
  });
}

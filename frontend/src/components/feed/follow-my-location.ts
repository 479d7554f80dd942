import { t } from 'i18next';
import { locateDevice } from '../../services/location/location';
import { openSettingsAction } from '../../services/open-settings';
import { useDeviceLocation } from '../../store/slices/location';
import { showToast } from '../../store/slices/overlays';
import { chooseCity } from '../../store/slices/view';

/** Points Local at the device. If that is not possible, the chosen city stays and a toast says why. */
export async function followMyLocation(): Promise<void> {
  await locateDevice('again');
  const { status } = useDeviceLocation.getState();
  if (status === 'found') return chooseCity(null);
  if (status !== 'denied') return showToast({ message: t('cities.needed.unavailable') });
  showToast({ message: t('cities.stillDenied'), action: openSettingsAction() });
}

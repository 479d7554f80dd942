import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import type { Toast } from '../store/slices/overlays';

/** For a toast about a refused permission. A page cannot open the browser's settings. */
export function openSettingsAction(): Toast['action'] {
  if (Platform.OS === 'web') return undefined;
  return { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
}

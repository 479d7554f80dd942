import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { showError, showToast, type MenuAction } from '../../store/slices/overlays';

/** Copy, for a message that has text. */
export function copyActions(text: string | null): MenuAction[] {
  if (!text) return [];
  const copy = (): Promise<void> =>
    setStringAsync(text).then(() => showToast({ message: t('chat.actions.copied') }), showError);
  return [{ label: t('chat.actions.copy'), icon: 'copy-outline', onPress: copy }];
}

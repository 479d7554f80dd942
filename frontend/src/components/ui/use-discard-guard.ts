import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { confirm } from '../../store/slices/overlays';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    destructive: true,
  });
}

/** Asks before a screen with unsaved input is left. Call the result just before leaving after a save. */
export function useDiscardGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}

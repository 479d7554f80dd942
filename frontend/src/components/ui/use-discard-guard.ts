import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../store/slices/overlays';

/** Asks before a screen with unsaved input is left. Call the result just before leaving after a save. */
export function useDiscardGuard(dirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const leave =
      saved.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}

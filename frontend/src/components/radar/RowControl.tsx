import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { askToNotify } from '../../services/push/alerts';
import { showError, showToast } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { IconButton } from '../ui/IconButton';
import type { UnlessSwiping } from './SwipeToRemove';

export const IsEditingRadar = createContext(false);

interface RowControlProps {
  name: string;
  bell: { isOn: boolean; label: string; promise: string; set: (isOn: boolean) => unknown };
  onRemove: () => unknown;
  unlessSwiping: UnlessSwiping;
}

/** A row's bell, which gives way to a remove button while the Radar is being edited. */
export function RowControl({ name, bell, onRemove, unlessSwiping }: RowControlProps): ReactElement {
  const { t } = useTranslation();
  const toggle = (): unknown => {
    if (!bell.isOn) {
      askToNotify().catch(showError);
      showToast({ message: bell.promise, tone: 'success' });
    }
    return bell.set(!bell.isOn);
  };
  return use(IsEditingRadar) ? (
    <IconButton
      kind="plain"
      icon="remove-circle"
      color={colors.error}
      label={t('radar.removeNamed', { name })}
      onPress={unlessSwiping(onRemove)}
    />
  ) : (
    <IconButton
      kind="plain"
      role="switch"
      aria-checked={bell.isOn}
      icon={bell.isOn ? 'notifications' : 'notifications-outline'}
      color={bell.isOn ? colors.pink : colors.textMuted}
      label={bell.label}
      onPress={unlessSwiping(toggle)}
    />
  );
}

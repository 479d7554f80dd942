import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '../../store/slices/overlays';
import { IconButton } from '../ui/IconButton';
import { useBlockAndReport, type Subject } from './use-block-and-report';

interface PersonMenuButtonProps {
  person: Subject;
  /** `plain` is for a row, where the label must say whose it is. */
  kind?: 'plain';
  onBlocked?: () => void;
}

export function PersonMenuButton({ person, kind, onBlocked }: PersonMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const safety = useBlockAndReport(onBlocked);
  const name = person.displayName;
  return (
    <>
      <IconButton
        kind={kind}
        icon="ellipsis-horizontal"
        label={kind ? t('profile.blockOrReport', { name }) : t('common.more')}
        onPress={() => showMenu({ title: name, actions: safety.menuActions(person) })}
      />
      {safety.sheet}
    </>
  );
}

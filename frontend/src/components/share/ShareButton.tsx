import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { ShareSheet, type Subject } from './ShareSheet';

interface ShareButtonProps {
  subject: Subject;
  overPhoto?: boolean;
}

export function ShareButton({ subject, overPhoto }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="share-outline"
        kind={overPhoto ? 'overPhoto' : 'quiet'}
        label={t('share.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ShareSheet subject={subject} onClose={() => setOpen(false)} />}
    </>
  );
}

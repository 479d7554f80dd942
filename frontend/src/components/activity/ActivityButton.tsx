import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadActivity } from '../../queries/activity';
import { IconButton } from '../ui/IconButton';

export function ActivityButton({ kind = 'plain' }: { kind?: 'plain' | 'quiet' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadActivity();
  return (
    <IconButton
      kind={kind}
      icon="notifications-outline"
      count={count}
      label={count > 0 ? t('activity.withUnread', { count }) : t('activity.title')}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}

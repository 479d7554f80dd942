import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/colors';
import { Row } from '../ui/Row';
import { useWaiting } from './use-waiting';

export function ModerationRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="shield-checkmark-outline"
      color={colors.staff}
      title={t('moderation.title')}
      subtitle={Object.values(useWaiting()).join(' · ')}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}

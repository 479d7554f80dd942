import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';

export function OwnProfileButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="qr-code-outline"
        label={t('profile.link.title')}
        onPress={() => navigation.navigate('MyLink')}
      />
      <IconButton
        icon="create-outline"
        label={t('account.form.editTitle')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

export function EditProfileButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      kind="secondary"
      icon="create-outline"
      title={t('account.form.editTitle')}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pickPhoto } from '../../services/photos';
import { showError } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import type { AvatarChoice } from './profile-form';

interface AvatarFieldProps {
  displayName: string;
  savedKey?: string | null;
  value: AvatarChoice;
  onChange: (choice: AvatarChoice) => void;
}

export function AvatarField({
  displayName,
  savedKey,
  value,
  onChange,
}: AvatarFieldProps): ReactElement {
  const { t } = useTranslation();
  const avatarKey = value === undefined ? savedKey : null;
  const hasPhoto = !!(value ?? avatarKey);
  const pick = (): Promise<unknown> =>
    pickPhoto().then((photo) => photo && onChange(photo.uri), showError);
  return (
    <View style={styles.row}>
      <Avatar user={{ displayName, avatarKey }} uri={value ?? undefined} size={72} />
      <Button
        compact
        kind="secondary"
        icon="image-outline"
        title={t(hasPhoto ? 'account.form.changePhoto' : 'account.form.addPhoto')}
        onPress={pick}
      />
      {hasPhoto && (
        <IconButton
          icon="trash-outline"
          color={colors.textSoft}
          label={t('account.form.removePhoto')}
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../queries/me';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Stands beside every Going button, and leads to the setting. */
export function WhoSeesGoing(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isListed = useMe().data?.privacy.listedAsGoing ?? true;
  return (
    <Touchable role="link" onPress={() => navigation.navigate('Privacy')} style={styles.line}>
      <Icon name={isListed ? 'eye-outline' : 'eye-off-outline'} size={16} color={colors.textSoft} />
      <Text variant="meta" color={colors.textSoft} style={styles.text}>
        {t(isListed ? 'parties.rsvp.listed' : 'parties.rsvp.unlisted')}
      </Text>
      <Icon name="chevron-forward" size={14} color={colors.textSoft} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.sm },
  text: { flex: 1 },
});

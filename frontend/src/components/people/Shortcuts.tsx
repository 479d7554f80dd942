import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequestCount } from '../../queries/radar-edits';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { CountBadge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SHORTCUTS = [
  { screen: 'Radar', icon: 'radio-outline', title: 'radar.title' },
  { screen: 'Orders', icon: 'ticket-outline', title: 'profile.orders' },
  { screen: 'PartiesAttended', icon: 'calendar-outline', title: 'profile.pastParties' },
] as const;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = useRequestCount();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ screen, icon, title }) => (
        <Touchable
          key={screen}
          haptic="light"
          onPress={() => navigation.navigate(screen)}
          style={styles.tile}
        >
          <Icon name={icon} size={20} color={colors.textSoft} />
          <Text variant="meta" center>
            {t(title)}
          </Text>
          {screen === 'Radar' && (
            <View style={styles.badge}>
              <CountBadge count={requests} />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: 2,
    padding: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  badge: { position: 'absolute', top: space.xs, right: space.sm },
});

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { startNotifications } from '../../services/push/notifications';
import { pushGateway } from '../../services/push/push-gateway';
import { currentAccount } from '../../services/session/account';
import { dismissBanners, useBanners } from '../../store/slices/banner';
import { alpha, colors, glow } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { NotificationBanner } from './NotificationBanner';

/** Banners hang below the header, which leaves Back and the header's other buttons in reach. */
const HEADER_HEIGHT = 80;
/** The others wait their turn. */
const SHOWN_AT_ONCE = 2;

/** Mounted while a member is signed in. */
export function Notifications(): ReactElement | null {
  const { t } = useTranslation();
  const { notifications } = useBanners();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const account = currentAccount();
    if (account) return startNotifications(account, pushGateway);
  }, []);

  if (notifications.length === 0) return null;
  const waiting = notifications.length - SHOWN_AT_ONCE;
  return (
    <View style={[styles.stack, { top: top + HEADER_HEIGHT }]}>
      {notifications.slice(0, SHOWN_AT_ONCE).map((notification) => (
        <NotificationBanner key={notification.id} notification={notification} />
      ))}
      {waiting > 0 && (
        <View style={styles.rest}>
          <Text variant="meta" color={colors.textSoft} maxFontSizeMultiplier={1.5}>
            {t('notifications.waiting', { count: waiting })}
          </Text>
          <Button
            compact
            kind="plain"
            accent={colors.text}
            title={t('notifications.clear')}
            onPress={() => dismissBanners(() => true)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: alpha(colors.pink, 0.4),
    backgroundColor: colors.raised,
    ...glow(colors.black, 24, 0.7),
  },
  rest: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});

import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { startNotifications } from '../../services/push/notifications';
import { pushGateway } from '../../services/push/push-gateway';
import { currentAccount } from '../../services/session/account';
import { useBanners } from '../../store/slices/banner';
import { space } from '../../theme/layout';
import { NotificationBanner } from './NotificationBanner';

/** Banners hang below the header, which leaves Back and the header's other buttons in reach. */
const HEADER_HEIGHT = 80;
/** The others wait their turn. */
const SHOWN_AT_ONCE = 3;

/** Mounted while a member is signed in. */
export function Notifications(): ReactElement {
  const { notifications } = useBanners();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const account = currentAccount();
    if (account) return startNotifications(account, pushGateway);
  }, []);

  return (
    <View style={[styles.stack, { top: top + HEADER_HEIGHT }]}>
      {notifications.slice(0, SHOWN_AT_ONCE).map((notification) => (
        <NotificationBanner key={notification.id} notification={notification} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    gap: 6,
    pointerEvents: 'box-none',
  },
});

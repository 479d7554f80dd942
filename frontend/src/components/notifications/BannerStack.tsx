import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dismissBanners, useBanners } from '../../store/slices/banner';
import { alpha, colors, glow } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { NotificationBanner } from './NotificationBanner';

/** The others wait their turn. */
const SHOWN_AT_ONCE = 2;

export type BannerEdge = { top: number } | { bottom: number };

export function BannerStack(edge: BannerEdge): ReactElement | null {
  const { t } = useTranslation();
  const { notifications } = useBanners();
  if (notifications.length === 0) return null;
  const waiting = notifications.length - SHOWN_AT_ONCE;
  return (
    <View style={[styles.stack, edge]}>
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

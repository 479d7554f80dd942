import type { AppNotification } from '@nightlife/contract/schemas/notification';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { notificationPath } from '../../services/push/notification-path';
import { dismissBanners } from '../../store/slices/banner';
import { openPath } from '../../store/slices/links';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsAppInFront } from '../ui/use-is-app-in-front';

const SHOWN_FOR_MS = 8000;

const dismiss = (notification: AppNotification): void =>
  dismissBanners(({ id }) => id === notification.id);

export function NotificationBanner({
  notification,
}: {
  notification: AppNotification;
}): ReactElement {
  const { t } = useTranslation();
  const isInFront = useIsAppInFront();

  useEffect(() => {
    if (!isInFront) return;
    const timer = setTimeout(() => dismiss(notification), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [isInFront, notification]);

  const open = (): void => {
    dismiss(notification);
    openPath(notificationPath(notification));
  };

  return (
    <View role="alert" style={styles.banner}>
      <Touchable onPress={open} style={styles.main}>
        <Icon name="notifications" color={colors.pink} />
        <View style={styles.lines}>
          <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {notification.title}
          </Text>
          <Text color={colors.textSoft} numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {notification.body}
          </Text>
        </View>
      </Touchable>
      <IconButton
        kind="plain"
        icon="close"
        label={t('notifications.dismiss')}
        onPress={() => dismiss(notification)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  lines: { flex: 1 },
});

import type { Message } from '@nightlife/contract/schemas/chat';
import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '../../services/format';
import { colors, tint } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useAndroidBack } from '../ui/use-android-back';
import { gistOf } from './chat-text';

interface PinnedAnnouncementProps {
  message: Message;
  onPress: () => void;
}

export const PinnedAnnouncement = memo(function PinnedAnnouncement({
  message,
  onPress,
}: PinnedAnnouncementProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} accessibilityHint={t('chat.pinHint')} style={styles.strip}>
      <Icon name="megaphone" size={18} color={colors.gold} />
      <View style={styles.lines}>
        <Text variant="label" color={colors.gold} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t('chat.pinned', { name: nameOf(message.sender) })}
        </Text>
        <Text numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {gistOf(message)}
        </Text>
      </View>
      <Icon name="list" size={20} color={colors.goldMuted} />
    </Touchable>
  );
});

/** Takes the pin's place while every announcement is shown. */
export function AllAnnouncements({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  useAndroidBack(useIsFocused() ? onClose : null);
  return (
    <View style={[styles.strip, styles.open]}>
      <Icon name="megaphone" size={18} color={colors.gold} />
      <Text
        role="heading"
        aria-level={2}
        variant="cardTitle"
        color={colors.gold}
        maxFontSizeMultiplier={1.4}
        style={styles.lines}
      >
        {t('chat.views.announcements')}
      </Text>
      <IconButton kind="plain" icon="close" label={t('chat.views.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...tint(colors.gold),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
  open: { paddingVertical: space.xs, paddingRight: space.xs },
  lines: { flex: 1 },
});

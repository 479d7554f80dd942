import type { Message } from '@nightlife/contract/schemas/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '../../services/format';
import { colors, tint } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { gistOf } from './chat-text';

interface PinnedAnnouncementProps {
  message: Message;
  onPress: () => void;
}

export function PinnedAnnouncement({ message, onPress }: PinnedAnnouncementProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.strip}>
      <Icon name="megaphone" size={18} color={colors.gold} />
      <View style={styles.lines}>
        <Text variant="label" color={colors.gold} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t('chat.pinned', { name: nameOf(message.sender) })}
        </Text>
        <Text numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {gistOf(message)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color={colors.goldMuted} />
    </Touchable>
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
  lines: { flex: 1 },
});

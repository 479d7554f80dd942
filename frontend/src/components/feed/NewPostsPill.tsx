import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, glow } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface NewPostsPillProps {
  count: number;
  onPress: () => void;
}

export function NewPostsPill({ count, onPress }: NewPostsPillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.dock}>
      {count > 0 && (
        <Touchable haptic="light" onPress={onPress} style={styles.pill}>
          <Icon name="arrow-up" size={16} color={colors.pink} />
          <Text variant="strong">{t('feed.newPosts', { count })}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    top: space.sm,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    ...glow(colors.pink),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.pink,
    backgroundColor: colors.panel,
  },
});

import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { alpha, colors, glow } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { driver, springs, useReducedMotion } from '../../theme/motion';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnimatedValue } from './use-animation';

interface ChoiceTileProps {
  emoji: string;
  label: string;
  selected: boolean;
  accent?: string;
  onPress: () => void;
}

/** One answer to a question. Tiles share a row equally. */
export function ChoiceTile({
  emoji,
  label,
  selected,
  accent = colors.pink,
  onPress,
}: ChoiceTileProps): ReactElement {
  const scale = useAnimatedValue(1);
  const reduced = useReducedMotion();
  const choose = (): void => {
    onPress();
    if (reduced) return;
    Animated.sequence([
      Animated.timing(scale, { toValue: 1.25, duration: 90, ...driver }),
      Animated.spring(scale, { toValue: 1, ...springs.card }),
    ]).start();
  };
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={selected}
      haptic="medium"
      onPress={choose}
      style={[
        styles.tile,
        selected && {
          borderColor: accent,
          backgroundColor: alpha(accent, 0.08),
          ...glow(accent, 14),
        },
      ]}
    >
      <Animated.View aria-hidden style={{ transform: [{ scale }] }}>
        <Text maxFontSizeMultiplier={1} style={styles.emoji}>
          {emoji}
        </Text>
      </Animated.View>
      <Text
        variant="label"
        color={selected ? accent : colors.textMuted}
        center
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 10,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  emoji: { fontSize: 28, lineHeight: 34 },
  label: { letterSpacing: 0.8 },
});

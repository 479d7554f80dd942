import { useEffect, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { haptic } from '../../services/haptics';
import { colors, glow } from '../../theme/colors';
import { radius } from '../../theme/layout';
import { springs, useReducedMotion } from '../../theme/motion';
import { Icon } from './Icon';
import { useAnimatedValue } from './use-animation';

export function SuccessTick({ size = 72 }: { size?: number }): ReactElement {
  const scale = useAnimatedValue(useReducedMotion() ? 1 : 0.3);
  useEffect(() => {
    haptic('success');
    Animated.spring(scale, { toValue: 1, ...springs.sheet }).start();
  }, [scale]);
  return (
    <Animated.View style={[styles.disc, { width: size, height: size, transform: [{ scale }] }]}>
      <Icon name="checkmark" size={size * 0.6} color={colors.onAccent} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.green,
    ...glow(colors.green),
  },
});

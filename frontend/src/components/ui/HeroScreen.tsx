import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { BackButton } from './Header';
import { Screen } from './Screen';
import { useAnimatedValue } from './use-animation';

/** The bar turns solid over this stretch of scrolling, before text runs under its buttons. */
const FADE = { inputRange: [24, 96], outputRange: [0, 1], extrapolate: 'clamp' as const };

interface HeroScreenProps {
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that starts with a `Hero`, with Back and other buttons floating over it. */
export function HeroScreen({ actions, footer, children }: HeroScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const scrolled = useAnimatedValue(0);
  const bar = (
    <View style={[styles.bar, { paddingTop: top + space.md }]}>
      <Animated.View style={[styles.ground, { opacity: scrolled.interpolate(FADE) }]} />
      <BackButton overPhoto />
      <View style={styles.actions}>{actions}</View>
    </View>
  );
  return (
    <Screen scroll edgeToEdge header={bar} footer={footer} onScrolled={(y) => scrolled.setValue(y)}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingBottom: space.sm,
  },
  ground: {
    ...StyleSheet.absoluteFill,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  actions: { flexDirection: 'row', gap: space.sm },
});

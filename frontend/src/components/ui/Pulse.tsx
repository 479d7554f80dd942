import type { ReactElement, ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useLoop } from './use-animation';

export interface PulseProps {
  periodMs: number;
  /** The opacity at the bottom of each breath. */
  low?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fades down and up again for as long as it is shown, unless motion is reduced. */
export function Pulse({ periodMs, low = 0.3, style, children }: PulseProps): ReactElement {
  const opacity = useLoop(periodMs).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, low, 1],
  });
  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}

import type { ReactElement } from 'react';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '../../theme/motion';
import type { PulseProps } from './Pulse';

/** `Animated` would render on every frame here; the browser's own animations cost no script. */
export function Pulse({ periodMs, low = 0.3, style, children }: PulseProps): ReactElement {
  const view = useRef<View & HTMLElement>(null);
  const reduced = useReducedMotion();
  useEffect(() => {
    if (reduced) return;
    const animation = view.current?.animate(
      { opacity: [1, low, 1] },
      { duration: periodMs, iterations: Infinity },
    );
    return () => animation?.cancel();
  }, [low, periodMs, reduced]);
  return (
    <View ref={view} style={style}>
      {children}
    </View>
  );
}

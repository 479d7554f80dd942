import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { driver, useReducedMotion } from '../../theme/motion';

/** React Native's hook of this name is missing from react-native-web. */
export function useAnimatedValue(initial: number): Animated.Value {
  return useState(() => new Animated.Value(initial))[0];
}

/** Runs from 0 to 1 over and over. It rests at 0 when motion is reduced. */
export function useLoop(durationMs: number): Animated.Value {
  const progress = useAnimatedValue(0);
  const reduced = useReducedMotion();
  useEffect(() => {
    if (reduced) return;
    const loop = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: durationMs,
        easing: Easing.linear,
        isInteraction: false,
        ...driver,
      }),
    );
    loop.start();
    return () => {
      loop.stop();
      progress.setValue(0);
    };
  }, [progress, reduced, durationMs]);
  return progress;
}

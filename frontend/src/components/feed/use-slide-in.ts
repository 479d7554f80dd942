import type { Post } from '@nightlife/contract/schemas/post';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { Animated, Easing, type ViewStyle } from 'react-native';
import { isNewer } from '../../queries/post-cache';
import { driver, useReducedMotion } from '../../theme/motion';
import { useAnimatedValue } from '../ui/use-animation';

const DURATION_MS = 450;

export type RowStyle = Animated.WithAnimatedValue<ViewStyle>;

/** When a newer post tops the list, it fades in while the others slide down to make room. */
export function useSlideIn(
  newest: Post | undefined,
  cardHeight: number,
): { first: RowStyle; others: RowStyle } {
  const progress = useAnimatedValue(1);
  const isMotionReduced = useReducedMotion();
  const previous = useRef(newest);

  useLayoutEffect(() => {
    const hasArrived = newest && previous.current && isNewer(newest, previous.current);
    previous.current = newest;
    if (!hasArrived || isMotionReduced) return;
    progress.setValue(0);
    const easing = Easing.out(Easing.cubic);
    Animated.timing(progress, { toValue: 1, duration: DURATION_MS, easing, ...driver }).start();
  }, [newest, isMotionReduced, progress]);

  return useMemo(() => {
    const from = (start: number, end: number): Animated.AnimatedInterpolation<number> =>
      progress.interpolate({ inputRange: [0, 1], outputRange: [start, end] });
    return {
      first: { opacity: from(0, 1), transform: [{ translateY: from(-28, 0) }] },
      others: { opacity: from(1, 1), transform: [{ translateY: from(-cardHeight, 0) }] },
    };
  }, [progress, cardHeight]);
}

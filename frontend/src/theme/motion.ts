import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

/** Spread into every `Animated` config: the web has no native driver. */
export const driver = { useNativeDriver: Platform.OS !== 'web' } as const;

export const springs = {
  card: { tension: 70, friction: 12, ...driver },
  sheet: { tension: 100, friction: 12, ...driver },
} as const;

export const useReducedMotion = create(() => false);

const setReduced = (isReduced: boolean): void => useReducedMotion.setState(isReduced);
void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

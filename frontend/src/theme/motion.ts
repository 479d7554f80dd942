import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Spread into every `Animated` config: the web has no native driver. */
export const driver = { useNativeDriver: Platform.OS !== 'web' } as const;

export const springs = {
  card: { tension: 70, friction: 12, ...driver },
  sheet: { tension: 100, friction: 12, ...driver },
} as const;

let reduced = false;
const listeners = new Set<() => void>();

function update(value: boolean): void {
  if (value === reduced) return;
  reduced = value;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => reduced);
}

import { AppState, type AppStateStatus } from 'react-native';

/** False while the app, or its browser tab, is out of sight. */
export function isAppInFront(): boolean {
  return AppState.currentState !== 'background';
}

/** Returns the function that stops it. */
export function onAppStateChange(listener: (state: AppStateStatus) => unknown): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls `listener` each time the app comes to the front. Returns the function that stops it. */
export function onAppActive(listener: () => unknown): () => void {
  return onAppStateChange((state) => state === 'active' && listener());
}

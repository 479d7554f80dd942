import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while the app, or its browser tab, is out of sight. */
export function useIsAppInFront(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
}

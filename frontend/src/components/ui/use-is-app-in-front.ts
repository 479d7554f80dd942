import { useSyncExternalStore } from 'react';
import { isAppInFront, onAppStateChange } from '../../services/app-state';

export function useIsAppInFront(): boolean {
  return useSyncExternalStore(onAppStateChange, isAppInFront);
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Runs each time the user comes back to a screen that stayed mounted. `action` must be stable. */
export function useOnReturn(action: () => unknown): void {
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) action();
      return () => {
        hasLeft.current = true;
      };
    }, [action]),
  );
}

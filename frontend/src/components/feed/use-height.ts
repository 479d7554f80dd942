import { useCallback, useLayoutEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface Measured {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Props for a view whose height is wanted. The first height comes before anything is painted. */
export function useHeight(onHeight: (height: number) => void): Measured {
  const ref = useRef<View>(null);
  const report = useCallback(
    (height = 0) => {
      // In a browser, a screen that another covers has no size.
      if (height > 0) onHeight(Math.round(height));
    },
    [onHeight],
  );
  useLayoutEffect(() => report(ref.current?.getBoundingClientRect?.().height), [report]);
  return { ref, onLayout: ({ nativeEvent }) => report(nativeEvent.layout.height) };
}

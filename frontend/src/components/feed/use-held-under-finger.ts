import { useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Long enough to go from a swipe to the tap that it was for. */
const HOLD_MS = 3000;

type Handlers = Pick<ScrollViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;

/** Keeps live items as they are while their strip is touched, and for a moment after. */
export function useHeldUnderFinger<Item>(live: Item[]): [shown: Item[], handlers: Handlers] {
  const [held, setHeld] = useState<Item[]>();
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(release.current), []);

  const shown = held ?? live;
  function onTouchStart(): void {
    clearTimeout(release.current);
    if (shown.length > 0) setHeld(shown);
  }
  function onTouchEnd(): void {
    clearTimeout(release.current);
    release.current = setTimeout(() => setHeld(undefined), HOLD_MS);
  }
  return [shown, { onTouchStart, onTouchEnd, onTouchCancel: onTouchEnd }];
}

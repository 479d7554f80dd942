import { useCallback, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Within this of the top, the list's first row is still in view, and the list holds on to it. */
export const TOP_ZONE = 8;
const SETTLE_MS = 200;

export interface ReadingPosition {
  isAtTop: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** A reader leaves the top at once, and is back only when the list has come to rest there. */
export function useReadingPosition(): ReadingPosition {
  const [isAtTop, setAtTop] = useState(true);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(settling.current), []);

  const onScroll = useCallback<ReadingPosition['onScroll']>(({ nativeEvent }) => {
    clearTimeout(settling.current);
    if (nativeEvent.contentOffset.y >= TOP_ZONE) setAtTop(false);
    else settling.current = setTimeout(() => setAtTop(true), SETTLE_MS);
  }, []);

  return { isAtTop, onScroll };
}

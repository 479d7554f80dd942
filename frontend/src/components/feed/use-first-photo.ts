import { useCallback, useState } from 'react';

interface FirstPhoto {
  /** While this is true, no other photo should be asked for. */
  isAwaited: boolean;
  onLoadEnd: () => void;
}

/** Leaves the network to the first post's photo, until it has come or the reader has moved on. */
export function useFirstPhoto(isAtTop: boolean): FirstPhoto {
  const [isAwaited, setAwaited] = useState(true);
  if (isAwaited && !isAtTop) setAwaited(false);
  return { isAwaited, onLoadEnd: useCallback(() => setAwaited(false), []) };
}

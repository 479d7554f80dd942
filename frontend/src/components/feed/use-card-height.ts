import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GUTTER } from '../../theme/layout';

/** Beyond this shape, more height would only crop the photo's sides. */
const TALLEST_ASPECT = 2 / 3;

/**
 * Gives every card the room that the first screen has for one; the photo takes what its facts
 * leave. The height holds while the reader is further down, where a change would move the list.
 */
export function useCardHeight(room: number, isAtTop: boolean): number {
  const width = Math.min(useSafeAreaFrame().width, COLUMN_WIDTH) - 2 * GUTTER;
  const fitting = Math.floor(Math.min(Math.max(room, 0), width / TALLEST_ASPECT));
  const [height, setHeight] = useState(fitting);
  if (isAtTop && height !== fitting) setHeight(fitting);
  return height;
}

import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useState } from 'react';

const SHOWN_AFTER_MS = 500;
const DRAW_DISTANCE = 300;
/** By default FlashList fills the screen two rows at a time, and measures after each pair. */
const WHOLE_SCREEN = { initialDrawBatchSize: 16 };

/** Props that make a FlashList draw the rows in sight at once, and those beyond a moment later. */
export function useQuickStart(): Pick<FlashListProps<unknown>, 'drawDistance' | 'overrideProps'> {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), SHOWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return { drawDistance, overrideProps: WHOLE_SCREEN };
}

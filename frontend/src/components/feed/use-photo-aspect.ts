import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GUTTER, PHOTO_ASPECT, TAB_BAR_HEIGHT } from '../../theme/layout';

/** The Feed's header, filters and hot strip, and the heading under a card's photo. */
const AROUND_FIRST_PHOTO = 274;
const WIDEST_ASPECT = 4 / 3;

/** A card's photo gives up height on a short phone, so that the Feed opens on a venue's reading. */
export function usePhotoAspect(): number {
  // In a browser, the window's dimensions would follow the keyboard.
  const frame = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min(frame.width, COLUMN_WIDTH) - 2 * GUTTER;
  const room = frame.height - top - bottom - TAB_BAR_HEIGHT - AROUND_FIRST_PHOTO;
  const height = Math.max(room, width / WIDEST_ASPECT);
  return Math.max(PHOTO_ASPECT, width / height);
}

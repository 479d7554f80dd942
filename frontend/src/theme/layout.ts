import { fontScale } from './font-scale';

/** Decoration gives way, to leave the room to words. */
export const isTextLarge = fontScale > 1.4;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const radius = { chip: 8, field: 14, button: 16, card: 20, sheet: 24, round: 999 } as const;

export const GUTTER = space.lg;
export const CARD_GAP = 10;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 64;
/** On a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 480;
/** The shape that the server crops a photo to for the feed. */
export const PHOTO_ASPECT = 4 / 5;

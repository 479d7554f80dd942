import { PixelRatio, type TextStyle } from 'react-native';

/** The reader's text size setting, for layouts that must rearrange when it is large. */
export const fontScale = PixelRatio.getFontScale();

/** Phones scale text by themselves, so there is nothing to add to its style. */
export const scaleFont: (styles: unknown, maxScale?: number | null) => TextStyle | undefined = () =>
  undefined;

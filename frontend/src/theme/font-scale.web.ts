import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

const DEFAULT_ROOT_PX = 16;

/** Follows the browser's font size setting, which react-native-web ignores. */
export const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_PX;

export function scaleFont(
  styles: StyleProp<TextStyle>,
  maxScale?: number | null,
): TextStyle | undefined {
  if (fontScale === 1) return undefined;
  const scale = Math.min(fontScale, maxScale ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(styles);
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

import type { ViewStyle } from 'react-native';
import { colors } from '../theme/colors';
import type * as native from './covered-screens';

// A covered screen must take no keyboard focus, yet keep its size: a list that changes while it
// measures zero draws no rows afterwards, and loses its place.
const hidden = { visibility: 'hidden' } as ViewStyle;

/** The stack sets `display: none` on whatever lies under a screen that is not transparent. */
export const stackCover: typeof native.stackCover = (isFocused) => ({
  presentation: 'transparentModal',
  contentStyle: isFocused ? { backgroundColor: colors.page } : hidden,
});

export const tabCover: typeof native.tabCover = (isFocused) => ({
  sceneStyle: isFocused ? undefined : hidden,
});

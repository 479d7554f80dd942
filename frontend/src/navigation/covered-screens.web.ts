import { useEffect } from 'react';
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

/** Back hands the keyboard's focus to the control that opened the screen. */
export const useFocusReturn: typeof native.useFocusReturn = (navigation) => {
  useEffect(() => {
    const focusedAtDepth = new Map<number, HTMLElement>();
    let depth = 0;
    const remember = ({ target }: FocusEvent): void => {
      if (target instanceof HTMLElement && target.matches('main [role]:focus-visible')) {
        focusedAtDepth.set(depth, target);
      } else {
        focusedAtDepth.delete(depth);
      }
    };
    const stopListening = navigation.addListener('state', () => {
      const before = depth;
      depth = navigation.getRootState()?.index ?? 0;
      if (depth < before) focusedAtDepth.get(depth)?.focus({ preventScroll: true });
    });
    document.addEventListener('focusin', remember);
    return () => {
      stopListening();
      document.removeEventListener('focusin', remember);
    };
  }, [navigation]);
};

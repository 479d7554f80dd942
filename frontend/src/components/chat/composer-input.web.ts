import type { TextInputProps, TextStyle } from 'react-native';

const GROWS_WITH_TEXT = { fieldSizing: 'content' } as TextStyle;

/** With a mouse at hand, Enter sends and Shift+Enter starts a new line. */
export function composerInputProps(send: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    style: GROWS_WITH_TEXT,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      if (matchMedia('(pointer: coarse)').matches) return;
      event.preventDefault();
      send();
    },
  };
}

import type { TextInputProps, TextStyle } from 'react-native';

const GROWS_WITH_TEXT = { fieldSizing: 'content' } as TextStyle;
/** Safari ends the composition before the Enter that chose a word, and marks that key with this. */
const INPUT_METHOD_KEY = 229;

/** With a mouse at hand, Enter sends and Shift+Enter starts a new line. */
export function composerInputProps(send: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    style: GROWS_WITH_TEXT,
    onKeyPress(event) {
      const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY) return;
      if (matchMedia('(pointer: coarse)').matches) return;
      event.preventDefault();
      send();
    },
  };
}

import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../theme/colors';
import { scaleFont } from '../../theme/font-scale';
import { typography } from '../../theme/typography';

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A bare text input in the app's colours and type, with no box or visible label. */
export function Input({ label, style, ...props }: InputProps): ReactElement {
  const styles = [typography.input, { color: colors.text }, style];
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.pink}
      keyboardAppearance="dark"
      {...props}
      style={[styles, scaleFont(styles)]}
    />
  );
}

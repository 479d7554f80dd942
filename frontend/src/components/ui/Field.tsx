import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { FieldFrame, inputBox, type FieldFrameProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

type FieldProps = FieldFrameProps &
  Omit<InputProps, 'style'> & { inputStyle?: InputProps['style'] };

export function Field({
  label,
  hint,
  error,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Input
        {...input}
        label={label}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputBox,
          input.multiline && styles.multiline,
          focused && styles.focused,
          !!error && styles.invalid,
          inputStyle,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  focused: { borderColor: colors.textSoft },
  invalid: { borderColor: colors.error },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../theme/colors';
import { CONTROL_HEIGHT, radius } from '../../theme/layout';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above any input, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <Text variant="label" color={colors.textMuted}>
        {label}
      </Text>
      {children}
      {error ? (
        <ErrorText message={error} />
      ) : hint ? (
        <Text variant="meta" color={colors.textMuted}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function ErrorText({ message }: { message?: string | null }): ReactElement | null {
  return message ? (
    <Text role="alert" variant="meta" color={colors.error}>
      {message}
    </Text>
  ) : null;
}

export const inputBox = {
  minHeight: CONTROL_HEIGHT,
  paddingHorizontal: 14,
  borderRadius: radius.field,
  borderWidth: 1,
  borderColor: colors.chipBorder,
  backgroundColor: colors.input,
} as const;

const styles = StyleSheet.create({ frame: { gap: 6 } });

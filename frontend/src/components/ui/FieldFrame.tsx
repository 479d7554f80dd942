import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance, type StyleProp, type ViewStyle } from 'react-native';
import { createListeners } from '../../services/listeners';
import { colors } from '../../theme/colors';
import { CONTROL_HEIGHT, radius } from '../../theme/layout';
import { Text } from './Text';

/** The fields that show an error, inside the nearest `FormScroll`. */
export const FieldsInError = createContext<Set<HostInstance> | null>(null);

/** A form was submitted with errors. It stands above its `FormScroll`, so no context links them. */
export const refusedSubmits = createListeners();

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
  const frame = useRef<View>(null);
  const fieldsInError = use(FieldsInError);
  useEffect(() => {
    const field = frame.current;
    if (!error || !field) return;
    fieldsInError?.add(field);
    return () => void fieldsInError?.delete(field);
  }, [error, fieldsInError]);

  return (
    <View ref={frame} style={[styles.frame, style]}>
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

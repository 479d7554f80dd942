import { useId, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type Role,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { haptic as playHaptic, type Haptic } from '../../services/haptics';
import { TOUCH_TARGET } from '../../theme/layout';
import { useReducedMotion } from '../../theme/motion';
import { countPress, noteTouch } from './double-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Needed unless the text inside already names the control. */
  label?: string;
  haptic?: Haptic;
  /** Each of several quick taps counts, as on a stepper. Otherwise a double tap is one press. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The key that should press each of these roles, and that react-native-web does not answer. */
const UNANSWERED_KEYS: Partial<Record<Role, string>> = {
  radio: ' ',
  checkbox: ' ',
  switch: ' ',
  tab: ' ',
  link: 'Enter',
};

function keyProps(role: Role, onPress: PressableProps['onPress']): object | undefined {
  if (Platform.OS !== 'web' || !UNANSWERED_KEYS[role]) return;
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key !== UNANSWERED_KEYS[role]) return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** The base of every control: a role, a thumb-sized target, and a visible answer to a press. */
export function Touchable({
  label,
  haptic,
  repeatable,
  role = 'button',
  style,
  disabled,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const reduced = useReducedMotion();
  const id = useId();
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...keyProps(role, disabled ? null : onPress)}
      {...props}
      disabled={disabled}
      onTouchStart={noteTouch}
      onPress={(event) => {
        if (!countPress(event, repeatable ? id : undefined)) return;
        if (haptic) playHaptic(haptic);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !reduced && styles.shrunk,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.75 },
  shrunk: { transform: [{ scale: 0.974 }] },
  disabled: { opacity: 0.45 },
});

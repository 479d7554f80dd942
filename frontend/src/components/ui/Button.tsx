import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { brandGradient, colors, glow, tint } from '../../theme/colors';
import { CONTROL_HEIGHT, TOUCH_TARGET, radius, space } from '../../theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonKind = 'primary' | 'secondary' | 'tinted' | 'plain' | 'danger';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  title: string;
  kind?: ButtonKind;
  /** Replaces the brand colour: gold for hosts, blue for moderators, green for done. */
  accent?: string;
  icon?: IconName;
  compact?: boolean;
  loading?: boolean;
}

function look(kind: ButtonKind, accent: string): { surface?: ViewStyle; ink: string } {
  switch (kind) {
    case 'primary':
      return {
        surface: { backgroundColor: accent, borderWidth: 0, ...glow(accent, 18, 0.25) },
        ink: colors.onAccent,
      };
    case 'secondary':
      return {
        surface: { backgroundColor: colors.quiet, borderColor: colors.hairline },
        ink: colors.text,
      };
    case 'tinted':
      return { surface: tint(accent), ink: accent };
    case 'danger':
      return { surface: tint(colors.error), ink: colors.error };
    case 'plain':
      return { ink: accent };
  }
}

export function Button({
  title,
  kind = 'primary',
  accent,
  icon,
  compact,
  loading,
  disabled,
  label = title,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { surface, ink } = look(kind, accent ?? colors.pink);
  return (
    <Touchable
      haptic={kind === 'primary' ? 'medium' : 'light'}
      {...props}
      label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, compact && styles.compact, surface, style]}
    >
      {kind === 'primary' && !accent && (
        <LinearGradient
          colors={brandGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.gradient}
        />
      )}
      {loading ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant={compact ? 'strong' : 'button'} color={ink} center style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 14 },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radius.button },
  title: { flexShrink: 1 },
});

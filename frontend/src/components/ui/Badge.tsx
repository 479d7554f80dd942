import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tint } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Pulse } from './Pulse';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  accent?: string;
  /** Leads with a pulsing dot. */
  live?: boolean;
}

export function Badge({ label, accent = colors.pink, live }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, tint(accent)]}>
      {live && <Pulse periodMs={1800} style={[styles.dot, { backgroundColor: accent }]} />}
      <Text variant="label" color={accent} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Draws nothing at zero. */
export function CountBadge({
  count,
  accent = colors.pink,
}: {
  count: number;
  accent?: string;
}): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: accent }]}>
      <Text
        variant="label"
        color={colors.onAccent}
        maxFontSizeMultiplier={1.3}
        style={styles.digits}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  label: { letterSpacing: 1, flexShrink: 1 },
  count: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digits: { letterSpacing: 0 },
});

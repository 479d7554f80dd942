import type { Occupancy } from '@nightlife/contract/enums';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { alpha, colors, glow, heat } from '../../theme/colors';
import { gradient } from '../../theme/gradient';
import { radius } from '../../theme/layout';
import { Pulse } from './Pulse';

const INTENSITY: Record<Occupancy, { blur: number; glow: number; rim: number; periodMs?: number }> =
  {
    packed: { blur: 18, glow: 0.45, rim: 0.65, periodMs: 2800 },
    busy: { blur: 10, glow: 0.28, rim: 0.45, periodMs: 4400 },
    quiet: { blur: 4, glow: 0.1, rim: 0.25 },
    empty: { blur: 4, glow: 0.1, rim: 0.6 },
  };

interface HeatCardProps {
  occupancy?: Occupancy | null;
  /** The colour of a card that has no occupancy. */
  accent?: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function HeatCard({
  occupancy,
  accent = colors.slate,
  contentStyle,
  children,
}: HeatCardProps): ReactElement {
  const color = occupancy ? heat[occupancy].rim : accent;
  const level = INTENSITY[occupancy ?? 'quiet'];
  const rim = [styles.rim, { borderColor: alpha(color, level.rim) }];
  return (
    <View style={[styles.card, glow(color, level.blur, level.glow)]}>
      <View style={styles.clip}>
        <View style={[styles.wash, gradient(alpha(color, 0.07), alpha(color, 0))]} />
        <View style={[styles.bar, { backgroundColor: color }]} />
        <View style={[styles.content, contentStyle]}>{children}</View>
      </View>
      {level.periodMs ? <Pulse periodMs={level.periodMs} style={rim} /> : <View style={rim} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  clip: { borderRadius: radius.card, overflow: 'hidden' },
  rim: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.card,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  wash: { position: 'absolute', top: 0, left: 0, right: 0, height: 80 },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  content: { padding: 14, paddingLeft: 19 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { alpha, colors } from '../../theme/colors';
import { radius, space } from '../../theme/layout';
import { Text } from './Text';

interface SectionBreakProps {
  label: string;
  accent?: string;
  /** `dot` starts at the left edge; `rule` is centred between two lines. */
  kind?: 'dot' | 'rule';
}

export function SectionBreak({
  label,
  accent = colors.pink,
  kind = 'dot',
}: SectionBreakProps): ReactElement {
  const faint = alpha(accent, 0.3);
  const line = <View style={[styles.line, { backgroundColor: faint }]} />;
  return (
    <View style={styles.row}>
      {kind === 'rule' ? line : <View style={[styles.dot, { backgroundColor: accent }]} />}
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        color={accent}
        style={[styles.label, kind === 'rule' && [styles.boxed, { borderColor: faint }]]}
      >
        {label}
      </Text>
      {kind === 'rule' && line}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  line: { flex: 1, height: 1 },
  dot: { width: 5, height: 5, borderRadius: radius.round },
  label: { flexShrink: 1 },
  boxed: { paddingHorizontal: 10, paddingVertical: 3, borderWidth: 1, borderRadius: 6 },
});

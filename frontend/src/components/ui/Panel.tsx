import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, tint } from '../../theme/colors';
import { radius, space } from '../../theme/layout';

interface PanelProps extends ViewProps {
  accent?: string;
  /** No padding or gaps, for a group of rows. */
  flush?: boolean;
}

export function Panel({ accent, flush, style, ...props }: PanelProps): ReactElement {
  return (
    <View
      {...props}
      style={[styles.panel, !flush && styles.padded, accent !== undefined && tint(accent), style]}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { CARD_GAP, GUTTER, space } from '../../theme/layout';
import { useHomeBarInset } from './use-home-bar-inset';

/** Keeps a screen's main actions in reach. In a `row`, give each button `flexGrow: 1`. */
export function Footer({ row, children }: { row?: boolean; children: ReactNode }): ReactElement {
  const bottom = useHomeBarInset();
  return (
    <View style={[styles.footer, row && styles.row, { paddingBottom: Math.max(bottom, space.md) }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: CARD_GAP,
    paddingHorizontal: GUTTER,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { space } from '../../theme/layout';
import { Text } from '../ui/Text';

interface AmountLineProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function AmountLine({ label, value, isTotal }: AmountLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Text color={colors.textSoft} style={styles.part}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'strong'}
        color={isTotal ? colors.gold : undefined}
        style={styles.part}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  part: { flexShrink: 1 },
});

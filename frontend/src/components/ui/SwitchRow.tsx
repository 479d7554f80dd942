import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/layout';
import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the target is as wide as the screen. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Row
      {...row}
      role="switch"
      label={row.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.slate },
  on: { backgroundColor: colors.pink, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.text },
});

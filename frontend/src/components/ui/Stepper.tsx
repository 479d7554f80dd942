import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="cardTitle" style={styles.label}>
        {label}
      </Text>
      <IconButton
        repeatable
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="figure" center aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        repeatable
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  value: { minWidth: 36 },
});

import { formatMoney } from '@nightlife/contract/rules/money';
import type { ReservationPage } from '@nightlife/contract/schemas/order';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface SalesTotalsProps {
  totals: ReservationPage['totals'];
  currency: string;
}

function Figure({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: string;
}): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant="label" color={colors.textSoft}>
        {label}
      </Text>
      <Text variant="figure" color={color}>
        {value}
      </Text>
    </View>
  );
}

export function SalesTotals({ totals, currency }: SalesTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { tickets, tables, admitted, guests, revenueMinor } = totals;
  return (
    <Panel accent={colors.gold} style={styles.panel}>
      <Figure
        label={t('door.reservations.revenue')}
        value={formatMoney(revenueMinor, currency)}
        color={colors.gold}
      />
      <View style={styles.counts}>
        <Figure label={t('door.reservations.tickets')} value={String(tickets)} />
        <Figure label={t('door.reservations.tables')} value={String(tables)} />
        <Figure
          label={t('door.reservations.admitted')}
          value={t('door.progress', { admitted, admits: guests })}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: GUTTER, marginBottom: space.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexGrow: 1, flexShrink: 1 },
});

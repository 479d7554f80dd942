import { formatMoney } from '@nightlife/contract/rules/money';
import type { Order } from '@nightlife/contract/schemas/order';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { GUTTER, space } from '../../theme/layout';
import { Chip, ChipRow } from '../ui/Chip';
import { SkeletonList } from '../ui/Skeleton';
import { HoldCountdown } from './HoldCountdown';
import { itemLabel } from './order-labels';
import { PaymentPage } from './PaymentPage';

export function PendingOrder({ order }: { order: Order }): ReactElement {
  return (
    <>
      <ChipRow style={styles.facts}>
        {order.holdExpiresAt && <HoldCountdown until={order.holdExpiresAt} />}
        <Chip label={itemLabel(order)} />
        <Chip label={formatMoney(order.totalMinor, order.currency)} accent={colors.gold} />
      </ChipRow>
      {order.paymentUrl ? <PaymentPage url={order.paymentUrl} /> : <SkeletonList />}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: GUTTER, paddingVertical: space.md },
});

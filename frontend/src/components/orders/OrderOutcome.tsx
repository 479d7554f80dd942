import { formatMoney } from '@nightlife/contract/rules/money';
import type { Order } from '@nightlife/contract/schemas/order';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackNavigation } from '../../routes';
import { EmptyState } from '../ui/EmptyState';
import { useNow } from '../ui/use-now';
import { statusBadge } from './order-labels';

/** Why an order gives no ticket, and what became of the money. */
export function OrderOutcome({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const now = useNow();
  const { status, party, partyId, kind } = order;
  if (status === 'paid' || status === 'pending') return null;

  const { label, accent } = statusBadge(order);
  const ending = party.isCancelled ? 'party_cancelled' : order.ending;
  const isUnpaid = status === 'failed' || status === 'cancelled';
  const canOrderAgain =
    isUnpaid && (!ending || ending === 'expired') && now < Date.parse(party.endsAt);
  const orderAgain = {
    title: t('orders.order.orderAgain'),
    onPress: () => navigation.replace('Checkout', { partyId, kind }),
  };
  return (
    <EmptyState
      icon={isUnpaid ? 'close-circle-outline' : 'arrow-undo-outline'}
      accent={accent}
      title={ending ? t(`orders.order.ending.${ending}`) : label}
      message={t(`orders.order.explanation.${status}`, {
        total: formatMoney(order.totalMinor, order.currency),
      })}
      action={canOrderAgain ? orderAgain : undefined}
    />
  );
}

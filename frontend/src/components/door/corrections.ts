import type { Reservation } from '@nightlife/contract/schemas/order';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { refundOrder, undoCheckIn } from '../../queries/reservations';
import { nameOf } from '../../services/format';
import { confirm, showError, showToast, type MenuAction } from '../../store/slices/overlays';
import { itemLabel, priceLabel } from '../orders/order-labels';

export async function takeBack(
  partyId: string,
  order: Reservation,
  count: number,
  clientId = randomUUID(),
): Promise<void> {
  const { admitted } = await undoCheckIn(partyId, order.id, { count, clientId });
  showToast({
    message: t('door.undone', { name: nameOf(order.buyer), admitted, admits: order.admits }),
  });
}

/** What a host can put right about a valid order. */
export function corrections(partyId: string, order: Reservation, canRefund: boolean): MenuAction[] {
  const kind = order.totalMinor > 0 ? 'refund' : 'cancel';
  const words = {
    name: nameOf(order.buyer),
    item: itemLabel(order),
    total: priceLabel(order.totalMinor, order.currency),
  };
  const label = t(`door.${kind}.action`, words);

  async function refund(): Promise<void> {
    const isSure = await confirm({
      title: t(`door.${kind}.title`, words),
      message: t('door.refund.message', words),
      confirmLabel: label,
      cancelLabel: t('door.refund.keep'),
      destructive: true,
    });
    if (isSure) await refundOrder(partyId, order.id).catch(showError);
  }

  const actions: MenuAction[] = [];
  if (order.admitted > 0) {
    actions.push({
      label: t('door.undoOne'),
      icon: 'arrow-undo-outline',
      onPress: () => takeBack(partyId, order, 1).catch(showError),
    });
  }
  if (canRefund)
    actions.push({ label, icon: 'close-circle-outline', destructive: true, onPress: refund });
  return actions;
}

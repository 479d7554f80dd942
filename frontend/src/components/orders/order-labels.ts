import type { OrderStatus } from '@nightlife/contract/enums';
import { formatMoney } from '@nightlife/contract/rules/money';
import { isolate } from '@nightlife/contract/rules/text';
import type { Order } from '@nightlife/contract/schemas/order';
import { t } from 'i18next';
import { formatPartyTimes } from '../../services/party/party-times';
import { colors } from '../../theme/colors';

export type Sale = Pick<
  Order,
  'status' | 'totalMinor' | 'admits' | 'admitted' | 'itemName' | 'quantity' | 'partySize'
> &
  Partial<Pick<Order, 'ending'>>;

const STATUS_ACCENTS: Record<OrderStatus, string> = {
  pending: colors.orange,
  paid: colors.green,
  failed: colors.error,
  cancelled: colors.textMuted,
  refund_pending: colors.orange,
  refunded: colors.cyan,
};

export function priceLabel(minor: number, currency: string): string {
  return minor === 0 ? t('orders.free') : formatMoney(minor, currency);
}

export function itemLabel({ quantity, itemName, partySize }: Sale): string {
  const item = t('orders.item', { quantity, name: itemName });
  return partySize === null ? item : `${item} · ${t('orders.guests', { count: partySize })}`;
}

/** A cancelled party's date would read as if it were still on. */
export function whereAndWhen({ party }: Order): string {
  const when = party.isCancelled
    ? t('orders.partyCancelled')
    : formatPartyTimes({ ...party, venue: party });
  return `${isolate(party.venueName)} · ${when}`;
}

export function statusBadge({ status, ending, totalMinor, admits, admitted }: Sale): {
  label: string;
  accent: string;
} {
  if (status === 'paid' && admitted === admits)
    return { label: t('orders.status.used'), accent: colors.textMuted };
  if (ending === 'expired') return { label: t('orders.status.expired'), accent: colors.textMuted };
  const word = status === 'paid' && totalMinor === 0 ? 'confirmed' : status;
  return { label: t(`orders.status.${word}`), accent: STATUS_ACCENTS[status] };
}

import type { OrderStatus } from '@nightlife/contract/enums';
import { formatMoney } from '@nightlife/contract/rules/money';
import type { Order } from '@nightlife/contract/schemas/order';
import { t } from 'i18next';
import { formatPartyTimes } from '../../services/party/party-times';
import { colors } from '../../theme/colors';

export type Sale = Pick<
  Order,
  'status' | 'totalMinor' | 'admits' | 'admitted' | 'itemName' | 'quantity' | 'partySize'
>;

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

export function timesLabel({ party }: Order): string {
  return formatPartyTimes({ ...party, venue: party });
}

export function statusBadge({ status, totalMinor, admits, admitted }: Sale): {
  label: string;
  accent: string;
} {
  if (status === 'paid' && admitted === admits)
    return { label: t('orders.status.used'), accent: colors.textMuted };
  const word = status === 'paid' && totalMinor === 0 ? 'confirmed' : status;
  return { label: t(`orders.status.${word}`), accent: STATUS_ACCENTS[status] };
}

import { formatMoney } from '@nightlife/contract/rules/money';
import { t } from 'i18next';
import { request } from '../../services/api/request';

/**
 * Says what cancelling a party would pay back or, with no party, what deleting the account would.
 * Empty if that is nothing.
 */
export async function describeRefunds(partyId?: string): Promise<string> {
  const { amounts } = await (partyId
    ? request('GET /parties/:id/refunds-due', { params: { id: partyId } })
    : request('GET /me/refunds-due'));
  if (amounts.length === 0) return '';
  return t('parties.host.refunds', {
    count: amounts.reduce((sum, { orderCount }) => sum + orderCount, 0),
    total: amounts.map(({ totalMinor, currency }) => formatMoney(totalMinor, currency)).join(' + '),
  });
}

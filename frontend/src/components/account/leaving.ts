import { t } from 'i18next';
import { deleteAccount } from '../../queries/account';
import { signOut } from '../../services/session/session';
import { unsentWork, useOutbox } from '../../store/slices/outbox';
import { confirm, showError, showToast } from '../../store/slices/overlays';
import { describeRefunds } from '../party/describe-refunds';

export async function askToSignOut(): Promise<void> {
  const count = unsentWork(useOutbox.getState().items).length;
  const agreed =
    count === 0 ||
    (await confirm({
      title: t('account.signOut.title'),
      message: t('account.signOut.unsent', { count }),
      confirmLabel: t('account.signOut.action'),
      destructive: true,
    }));
  if (agreed) await signOut();
}

function ticketWarning(unusedOrders: number | undefined): string | null {
  if (unusedOrders === undefined) return t('account.delete.unusedUnknown');
  return unusedOrders > 0 ? t('account.delete.unused', { count: unusedOrders }) : null;
}

/** Leave `unusedOrders` out when it is not known. */
export async function askToDeleteAccount(unusedOrders?: number): Promise<void> {
  // The message already says that parties are refunded, so it can do without the amount.
  const refunds = await describeRefunds().catch(() => '');
  const agreed = await confirm({
    title: t('account.delete.title'),
    message: [ticketWarning(unusedOrders), t('account.delete.message'), refunds]
      .filter(Boolean)
      .join('\n\n'),
    confirmLabel: t('account.delete.confirm'),
    destructive: true,
  });
  if (agreed)
    await deleteAccount().then(() => showToast({ message: t('account.delete.done') }), showError);
}

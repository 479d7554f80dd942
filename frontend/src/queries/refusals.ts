import { t } from 'i18next';
import { errorMessage } from '../services/api/api-error';
import { showToast } from '../store/slices/overlays';

/** A queued change can be refused long after the tap and on any screen, so this names its subject. */
export function showRefusal(name: string, error: unknown): void {
  const message = t('connection.refused', { name, reason: errorMessage(error) });
  showToast({ message, tone: 'error' });
}

import { t } from 'i18next';
import { openSettingsAction } from '../../services/open-settings';
import { askToNotify, canAlert } from '../../services/push/alerts';
import { pushGateway } from '../../services/push/push-gateway';
import { showToast } from '../../store/slices/overlays';

export async function tryNotification(): Promise<void> {
  await askToNotify();
  if (await canAlert()) {
    return pushGateway.fireTest({
      title: t('notifications.test.title'),
      body: t('notifications.test.body'),
    });
  }
  showToast({ message: t('notifications.denied'), action: openSettingsAction() });
}

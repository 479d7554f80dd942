import { t } from 'i18next';
import { Linking } from 'react-native';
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
  const action = {
    label: t('notifications.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  showToast({ message: t('notifications.denied'), action });
}

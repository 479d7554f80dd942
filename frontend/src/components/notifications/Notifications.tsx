import { useEffect, type ReactElement } from 'react';
import { startNotifications } from '../../services/push/notifications';
import { pushGateway } from '../../services/push/push-gateway';
import { currentAccount } from '../../services/session/account';
import { useBanner } from '../../store/slices/banner';
import { NotificationBanner } from './NotificationBanner';

/** Mounted while a member is signed in. */
export function Notifications(): ReactElement | null {
  const { notification } = useBanner();
  useEffect(() => {
    const account = currentAccount();
    if (account) return startNotifications(account, pushGateway);
  }, []);
  return notification && <NotificationBanner key={notification.id} notification={notification} />;
}

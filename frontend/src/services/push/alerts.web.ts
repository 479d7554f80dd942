import type { AppNotification } from '@nightlife/contract/schemas/notification';
import { addBanner, dismissBanners } from '../../store/slices/banner';
import { openPath } from '../../store/slices/links';
import { isAbout, notificationPath, type AlertSubject } from './notification-path';

const shown = new Map<Notification, AppNotification>();

/** A page that is not served securely, or an iPhone's browser tab, has no Notification API. */
function permission(): NotificationPermission {
  return 'Notification' in window ? Notification.permission : 'denied';
}

export async function askToNotify(): Promise<void> {
  if (permission() === 'default') await Notification.requestPermission();
}

/** The page's own banner needs no permission. */
export async function canAlert(): Promise<boolean> {
  return true;
}

/** The page's own banner, and the system's too while the page is out of sight. */
export async function showAlert(notification: AppNotification): Promise<void> {
  addBanner(notification);
  if (!document.hidden || permission() !== 'granted') return;

  const alert = new Notification(notification.title, {
    body: notification.body,
    tag: notification.id,
  });
  shown.set(alert, notification);
  alert.onclose = () => shown.delete(alert);
  alert.onclick = () => {
    window.focus();
    alert.close();
    openPath(notificationPath(notification));
  };
}

/** Clears the alerts about a subject, or all of them. */
export async function dismissAlerts(subject: AlertSubject = {}): Promise<void> {
  const matches = (notification: AppNotification): boolean => isAbout(notification, subject);
  dismissBanners(matches);
  shown.forEach((notification, alert) => matches(notification) && alert.close());
}

/** Each alert follows its own click, so there is nothing to listen to. */
export function startAlerts(): () => void {
  return () => undefined;
}

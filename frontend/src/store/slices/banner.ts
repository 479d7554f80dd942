import type { AppNotification } from '@nightlife/contract/schemas/notification';
import { create } from 'zustand';

const MAX_WAITING = 20;

/** What the web app shows at the top of the page, oldest first. Phones use the system's alerts. */
export const useBanners = create<{ notifications: AppNotification[] }>(() => ({
  notifications: [],
}));

export function addBanner(notification: AppNotification): void {
  useBanners.setState(({ notifications }) => ({
    notifications: [...notifications, notification].slice(-MAX_WAITING),
  }));
}

export function dismissBanners(matches: (notification: AppNotification) => boolean): void {
  const { notifications } = useBanners.getState();
  if (!notifications.some(matches)) return;
  useBanners.setState({ notifications: notifications.filter((banner) => !matches(banner)) });
}

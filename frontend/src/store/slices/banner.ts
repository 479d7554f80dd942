import type { AppNotification } from '@nightlife/contract/schemas/notification';
import { create } from 'zustand';

const MAX_WAITING = 20;

interface Banners {
  /** Oldest first. */
  notifications: AppNotification[];
  /** The screen in front shows them in a place of its own. */
  isInSlot: boolean;
}

/** What the web app shows over the page. Phones use the system's alerts. */
export const useBanners = create<Banners>(() => ({ notifications: [], isInSlot: false }));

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

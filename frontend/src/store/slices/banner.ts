import type { AppNotification } from '@nightlife/contract/schemas/notification';
import { create } from 'zustand';

/** The notification that the web app shows at the top of the page. Phones use the system's. */
export const useBanner = create<{ notification: AppNotification | null }>(() => ({
  notification: null,
}));

import type { AppNotification } from '@nightlife/contract/schemas/notification';

type Target = Partial<Pick<AppNotification, 'path' | 'conversationId' | 'partyId' | 'venueId'>>;

/** Where a tap on a notification leads. */
export function notificationPath({ path, conversationId, partyId, venueId }: Target): string {
  if (path) return path;
  if (conversationId) return `/chats/${conversationId}`;
  if (partyId) return `/parties/${partyId}`;
  return venueId ? `/venues/${venueId}` : '/';
}

export interface AlertSubject {
  id?: string;
  conversationId?: string;
  messageId?: string;
}

export function isAbout(alert: Record<string, unknown>, subject: AlertSubject): boolean {
  return Object.entries(subject).every(([field, id]) => alert[field] === id);
}

import { DAY_MS } from '@nightlife/contract/limits';
import type { Conversation, Message } from '@nightlife/contract/schemas/chat';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import { nameOf } from '../../services/format';

export function titleOf({ party, peer }: Conversation): string {
  return party?.title ?? nameOf(peer);
}

/** A message in one line. A deleted user's messages are empty. */
export function gistOf({ body, sender }: Pick<Message, 'body' | 'sender'>): string {
  return body || t(sender ? 'chat.photo' : 'chat.removed');
}

export function formatClock(time: string | number): string {
  return format(time, 'HH:mm');
}

export function formatDay(time: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return t('chat.today');
  return daysAgo === 1 ? t('chat.yesterday') : format(time, 'EEEE d MMMM');
}

export function formatActivity(time: string, now: number): string {
  if (differenceInCalendarDays(now, time) === 0) return formatClock(time);
  return format(time, now - Date.parse(time) < 6 * DAY_MS ? 'EEE' : 'd MMM');
}

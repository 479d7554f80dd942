import { DAY_MS } from '@nightlife/contract/limits';
import type { Conversation, Message, MessageCard } from '@nightlife/contract/schemas/chat';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import type { MessageDraft } from '../../services/chat/timeline';
import { nameOf } from '../../services/format';

export function titleOf({ party, peer }: Conversation): string {
  return party?.title ?? nameOf(peer);
}

export type AnyCard = MessageCard | NonNullable<MessageDraft['card']>;

export function cardTitle(card: AnyCard): string {
  if ('title' in card) return card.title;
  if (!card.preview) return t('common.goneTitle');
  if (card.kind === 'party') return card.preview.title;
  return card.kind === 'post' ? card.preview.venueName : card.preview.name;
}

interface Gist extends Partial<Pick<Message, 'sender' | 'photoKey'>> {
  body: string | null;
  card?: AnyCard | null;
}

/** A message in one line. A deleted user's are empty, and a quote holds nothing but text. */
export function gistOf({ body, sender, photoKey, card }: Gist): string {
  if (body) return body.replace(/\s+/g, ' ');
  if (card)
    return t('chat.card.gist', { kind: t(`chat.card.kind.${card.kind}`), title: cardTitle(card) });
  if (sender === null) return t('chat.removed');
  return t(photoKey ? 'chat.photo' : 'chat.attachment');
}

export function formatPause(seconds: number): string {
  return seconds < 60
    ? t('chat.pace.seconds', { count: seconds })
    : t('chat.pace.minutes', { count: Math.ceil(seconds / 60) });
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

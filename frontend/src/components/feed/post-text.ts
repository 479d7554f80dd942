import type { Post } from '@nightlife/contract/schemas/post';
import { t } from 'i18next';

/** What a screen reader says for a post's photo, or for the control that opens it. */
export function describePost(as: 'open' | 'photo', { venue, author }: Post): string {
  return t(`post.${as}`, { venue: venue.name, name: author?.displayName ?? t('post.noAuthor') });
}

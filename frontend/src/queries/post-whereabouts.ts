import { MINUTE_MS } from '@nightlife/contract/limits';
import type { Post } from '@nightlife/contract/schemas/post';
import { t } from 'i18next';
import { serverNow } from '../services/api/server-clock';
import { formatAge } from '../services/format';
import { openPath } from '../store/slices/links';
import { showToast } from '../store/slices/overlays';
import { postPasses } from './feed';
import { currentOutlook, isInArea } from './feed-view';
import { isInFeedWindow } from './post-cache';

type Whereabouts = 'expired' | 'outsideArea' | 'offRadar' | 'filtered' | 'late';

/** Null for a post that its author will see at the top of the feed. */
function whereaboutsOf(post: Post, isOnRadar: boolean, now: number): Whereabouts | null {
  const outlook = currentOutlook();
  if (!isInFeedWindow(post, now)) return 'expired';
  if (!isInArea(outlook.area, post.venue)) return 'outsideArea';
  if (outlook.radar && !isOnRadar) return 'offRadar';
  if (!postPasses(outlook, post)) return 'filtered';
  return now - Date.parse(post.taggedAt) < MINUTE_MS ? null : 'late';
}

/** Without a word, a sent post that is not at the top would seem to have been lost. */
export function tellWhereaboutsOf(post: Post, isOnRadar: boolean): void {
  const now = serverNow();
  const where = whereaboutsOf(post, isOnRadar, now);
  if (!where) return;
  showToast({
    message: t(`post.sent.${where}`, {
      venue: post.venue.name,
      age: formatAge(post.taggedAt, now),
    }),
    tone: 'success',
    action: { label: t('post.sent.view'), onPress: () => openPath(`/posts/${post.id}`) },
  });
}

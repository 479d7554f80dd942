import type { FeedView } from '@nightlife/contract/schemas/post';

/** What the benchmark has the app show next. The Feed stays under a chat or another screen. */
export interface Cue {
  view: FeedView;
  chatId?: string;
  screen?: 'olderPosts' | 'nearestPlaces' | 'radar' | 'parties';
  dropsSocket?: boolean;
}

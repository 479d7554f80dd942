import type { FeedView } from '@nightlife/contract/schemas/post';

/** What the benchmark has the app show next. A chat lies over the Feed. */
export interface Cue {
  view: FeedView;
  chatId?: string;
  dropsSocket?: boolean;
}

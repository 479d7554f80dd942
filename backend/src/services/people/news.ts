import type { LiveEventName, LiveEvents } from '@nightlife/contract/events';
import { defineSignal } from '../plumbing/signals';

/** Names what changed. Each server reads its present state, if anyone connected there needs it. */
export type News =
  /** Without `toIds` it is for their friends alone. */
  | { about: 'person'; userId: string; toIds?: string[] }
  | { about: 'newPost'; postId: string; authorId: string }
  | { about: 'post'; postId: string; lostName?: boolean }
  | { about: 'likes'; postId: string; authorId: string }
  | { about: 'party'; partyId: string }
  | { about: 'profile'; userId: string; isPublic: boolean; removedPostId?: string };

export type NewsAbout<Topic extends News['about']> = Extract<News, { about: Topic }>;

export const news = defineSignal<News[]>('people.news');

/** Those who are connected to this server. */
export interface Listeners {
  has(userId: string): boolean;
  watchingProfile(userId: string): string[];
  send<Name extends LiveEventName>(userIds: string[], name: Name, payload: LiveEvents[Name]): void;
}

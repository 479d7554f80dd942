import type { FriendshipState } from '../enums';
import type { ActivityItem } from '../schemas/activity';
import type { List } from '../schemas/common';
import type { Profile } from '../schemas/person';
import type { Post } from '../schemas/post';
import type { RadarFriend } from '../schemas/radar';

export interface PeopleEvents {
  /** To a user whose own access changed: a friendship began or ended, or their venues changed. */
  'radar.changed': Record<string, never>;
  /** To both sides of a block that was made or lifted. */
  'person.changed': { userId: string };
  /**
   * All that the Radar holds of one person, to their friends and to both sides of a request.
   * Only friends are told where they are. `entry` is null once they are off the Radar.
   */
  'radar.person': {
    userId: string;
    friendship: Exclude<FriendshipState, 'self'>;
    entry: RadarFriend | null;
    incomingCount: number;
  };
  /** To the list's owner. `items` replace all rows about this subject. */
  'activity.changed': { subjectId: string; items: ActivityItem[] };
  /** To the reader's devices. */
  'activity.seen': { seenAt: string };
  /** To those who watch the profile and may notice the change. `view` is null once it is gone. */
  'profile.changed': {
    userId: string;
    view: { profile: Profile; firstPage: List<Post>; removedPostIds: string[] } | null;
  };
}

export interface PeopleClientEvents {
  'profiles.watch': { userIds: string[] };
}

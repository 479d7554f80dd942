import type { ReportTarget } from '@nightlife/contract/enums';
import { isolate } from '@nightlife/contract/rules/text';
import { and, eq, isNotNull, isNull, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import { parties } from '../../db/schema/parties';
import { users } from '../../db/schema/users';
import { announceMe } from '../auth/me';
import { hideMessage, hideMessageFrom, restoreMessage } from '../chat/message-status';
import { hideSubjectFrom } from '../chat/message-changes';
import { emitToUsers } from '../live/events';
import { hostIdsOf } from '../listings/hosts';
import { notify } from '../notifications/notify';
import { cancelAsModerator } from '../parties/cancel-party';
import { announcePartyTo } from '../parties/party-events';
import { announcePerson } from '../people/person-changes';
import { runHooks } from '../plumbing/hooks';
import { hidePost, restorePost } from '../posts/post-status';
import { findContent } from './reported-content';

/** How one kind of item leaves and returns to people's screens. Each step can be repeated. */
interface Hiding {
  hide(tx: Context, id: string): Promise<unknown>;
  restore(tx: Context, id: string): Promise<unknown>;
  /** Tells the devices of one reporter. The report itself is what hides the item from them. */
  hideFrom?(tx: Context, id: string, reporterId: string): unknown;
  /** What a moderator's decision adds to hiding, and no number of reports may do. */
  makeFinal?(tx: Context, id: string): Promise<void>;
}

const person: Hiding = {
  async hide(tx, id) {
    const changed = await tx.db
      .update(users)
      .set({ hiddenAt: tx.clock.now() })
      .where(and(eq(users.id, id), isNull(users.hiddenAt)))
      .returning({ id: users.id });
    if (changed.length === 0) return;
    await announcePerson(tx, id, 'hidden');
    await announceMe(tx, id);
    await notify(tx, [id], {
      title: 'Your profile is hidden',
      body: 'It was reported. Until a moderator restores it, you cannot post or send messages.',
      path: '/me',
    });
  },
  async restore(tx, id) {
    const [user] = await tx.db
      .update(users)
      .set({ hiddenAt: null })
      .where(and(eq(users.id, id), isNotNull(users.hiddenAt)))
      .returning({ bannedAt: users.bannedAt });
    if (!user) return;
    await announceMe(tx, id);
    if (!user.bannedAt) await announcePerson(tx, id, 'restored');
  },
};

const party: Hiding = {
  async hide(tx, id) {
    const isShown = and(eq(parties.id, id), isNull(parties.hiddenAt));
    const [hidden] = await tx.db
      .update(parties)
      .set({ hiddenAt: tx.clock.now() })
      .where(isShown)
      .returning({ partyId: parties.id, title: parties.title });
    if (!hidden) return;
    await runHooks(tx, 'party.edited', { partyId: id });
    const body = 'This party was reported. It is off the listings, and its flyer is hidden.';
    await notify(tx, await hostIdsOf(tx, id), { ...hidden, body });
  },
  async restore(tx, id) {
    const isOn = and(eq(parties.id, id), ne(parties.status, 'cancelled'));
    await tx.db.update(parties).set({ hiddenAt: null }).where(isOn);
    await runHooks(tx, 'party.edited', { partyId: id });
  },
  async hideFrom(tx, id, reporterId) {
    await hideSubjectFrom(tx, id, reporterId);
    announcePartyTo(tx, id, reporterId);
  },
  makeFinal: cancelAsModerator,
};

const post: Hiding = {
  async hide(tx, id) {
    const [shown] = await findContent.post(tx, [id]);
    if (!shown?.authorId || shown.hidden) return;
    await hidePost(tx, id);
    await notify(tx, [shown.authorId], {
      title: 'Your post is hidden',
      body: `Your post from ${isolate(shown.place ?? '')} was reported. Only a moderator can restore it.`,
      path: '/me',
    });
  },
  restore: restorePost,
  async hideFrom(tx, postId, reporterId) {
    await hideSubjectFrom(tx, postId, reporterId);
    emitToUsers(tx, [reporterId], 'post.removed', { postId });
  },
};

export const hidingOf: Record<ReportTarget, Hiding> = {
  post,
  message: { hide: hideMessage, restore: restoreMessage, hideFrom: hideMessageFrom },
  user: person,
  party,
};

import type { Me, PrivacySettings } from '@nightlife/contract/schemas/account';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/users';
import { unauthorized } from '../../errors';
import { announceMe } from '../auth/me';
import { runHooks } from '../plumbing/hooks';
import { transact } from '../plumbing/transact';
import type { Actor } from '../visibility/actor';

/** A setting that is left out stays as it is. */
export function savePrivacy(
  context: Context,
  viewer: Actor,
  settings: Partial<PrivacySettings>,
): Promise<Me> {
  const isViewer = eq(users.id, viewer.id);
  return transact(context, async (tx) => {
    const [before] = await tx.db.select().from(users).where(isViewer).for('no key update');
    if (!before) throw unauthorized();
    const { listedAsGoing = before.listedAsGoing } = settings;
    await tx.db
      .update(users)
      .set({ ...settings, listedAsGoing })
      .where(isViewer);
    if (listedAsGoing !== before.listedAsGoing) {
      await runHooks(tx, 'privacy.changed', {
        userId: viewer.id,
        wasListedAsGoing: before.listedAsGoing,
      });
    }
    return announceMe(tx, viewer.id);
  });
}

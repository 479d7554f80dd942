import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { reports } from '../../db/schema/reports';
import type { Viewer } from '../auth/viewer';
import { findSeatedMessage } from './seat';

/** A moderator sees into other people's chats only as far as someone has reported them. */
export async function maySeeChatPhoto(
  context: Context,
  viewer: Viewer,
  messageId: string,
): Promise<boolean> {
  const found = await findSeatedMessage(context, viewer.id, messageId);
  if (found?.message.photoKey) return true;
  return (
    viewer.isModerator && (await context.db.$count(reports, eq(reports.targetId, messageId))) > 0
  );
}

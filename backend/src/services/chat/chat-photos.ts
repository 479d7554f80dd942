import type { Context } from '../../context';
import { findSeatedMessage } from './seat';

export async function maySeeChatPhoto(
  context: Context,
  viewerId: string,
  messageId: string,
): Promise<boolean> {
  const found = await findSeatedMessage(context, viewerId, messageId);
  return found?.message.status === 'sent';
}

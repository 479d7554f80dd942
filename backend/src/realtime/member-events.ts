import { id } from '@nightlife/contract/schemas/common';
import { z } from 'zod';
import type { Context } from '../context';
import { memberRowChanged, type MemberRowChange } from '../services/chat/chat-events';
import { memberRowsFor } from '../services/chat/member-rows';
import { openMemberList } from '../services/chat/members';
import { createBatcher } from '../services/live/batch';
import { groupBy } from '../services/plumbing/group-by';
import { maySeeGuest } from '../services/visibility/guests';
import { replaceRooms, socketsIn } from './rooms';
import { onClientEvent, type LiveServer } from './socket';

const MEMBER_INTERVAL_MS = 2000;
const ROOM_PREFIX = 'members:';

export const watchMembers = onClientEvent(
  'members.watch',
  z.object({ conversationId: id.nullable() }),
  async ({ context, viewer, socket, payload: { conversationId } }) => {
    replaceRooms(socket, ROOM_PREFIX, []);
    if (!conversationId) return;
    await openMemberList(context, viewer, conversationId);
    if (socket.connected) await socket.join(ROOM_PREFIX + conversationId);
  },
);

function mayHaveShown(viewerId: string, { wasShownTo }: MemberRowChange): boolean {
  if (!wasShownTo) return false;
  return maySeeGuest(viewerId, wasShownTo) || wasShownTo.blockingHostIds.includes(viewerId);
}

async function sendRows(
  context: Context,
  io: LiveServer,
  conversationId: string,
  changes: MemberRowChange[],
): Promise<void> {
  const sockets = socketsIn(io, ROOM_PREFIX + conversationId);
  if (sockets.length === 0) return;
  const rowsOf = await memberRowsFor(
    context,
    conversationId,
    sockets.map((socket) => socket.data.viewer.id),
    [...new Set(changes.map(({ userId }) => userId))],
  );
  for (const socket of sockets) {
    const viewerId = socket.data.viewer.id;
    const members = rowsOf.get(viewerId);
    if (!members) continue;
    const goneIds = new Set(
      changes.filter((change) => mayHaveShown(viewerId, change)).map(({ userId }) => userId),
    );
    for (const member of members) goneIds.delete(member.id);
    if (members.length + goneIds.size === 0) continue;
    socket.emit('members.changed', { conversationId, members, goneIds: [...goneIds] });
  }
}

/** Keeps the member lists that are open on this server's sockets up to date. */
export function startMemberEvents(context: Context, io: LiveServer): void {
  const collect = createBatcher<MemberRowChange>(context, MEMBER_INTERVAL_MS, async (batch) => {
    for (const [conversationId, changes] of groupBy(batch, (change) => change.conversationId)) {
      await sendRows(context, io, conversationId, changes);
    }
  });
  memberRowChanged.listen(context, (change) => {
    if (io.sockets.adapter.rooms.has(ROOM_PREFIX + change.conversationId)) collect(change);
  });
}

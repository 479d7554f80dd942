import type { Context } from '../../context';
import { emitToUsers } from '../live/events';
import { viewerChanged } from '../visibility/viewer-state';

/** Their feeds and live events follow at once, and their devices are told. */
export function announceRadars(context: Context, userIds: string[]): void {
  if (userIds.length === 0) return;
  viewerChanged.send(context, userIds);
  emitToUsers(context, userIds, 'radar.changed', {});
}

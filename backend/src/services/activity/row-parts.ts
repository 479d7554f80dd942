import { ACTIVITY_KEPT_MS } from '@nightlife/contract/rules/activity';
import type { ActivityItem } from '@nightlife/contract/schemas/activity';
import { sql } from 'drizzle-orm';
import { fromNow } from '../../clock';
import type { Context } from '../../context';
import { parties } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { venues } from '../../db/schema/venues';

export const venueColumns = { id: venues.id, name: venues.name };
export const postColumns = { id: posts.id, photoKey: posts.photoKey };
export const partyColumns = { id: parties.id, title: parties.title };

export const since = sql.placeholder('since');
export const keptSince = (context: Context): Date => fromNow(context.clock, -ACTIVITY_KEPT_MS);

/** `detailId` tells apart the rows of one kind and subject. */
export function rowHead<Kind extends ActivityItem['kind']>(
  kind: Kind,
  subjectId: string,
  at: Date,
  detailId?: string,
): { id: string; kind: Kind; subjectId: string; createdAt: string } {
  const id = [kind, subjectId, detailId].filter(Boolean).join(':');
  return { id, kind, subjectId, createdAt: at.toISOString() };
}

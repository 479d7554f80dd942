import { DAY_MS } from '../limits';

export const ACTIVITY_KEPT_MS = 30 * DAY_MS;
/** Each kind has its own bound, so that busy friends never push out a cancellation. */
export const ACTIVITY_PER_KIND = 30;

interface Row {
  id: string;
  kind: string;
  createdAt: string;
}

const descending = (a: string, b: string): number => Number(a < b) - Number(a > b);

/** Newest first, within the bounds of age and size. */
export function boundActivity<Item extends Row>(items: Item[], nowMs: number): Item[] {
  const counts = new Map<string, number>();
  return items
    .filter(({ createdAt }) => Date.parse(createdAt) > nowMs - ACTIVITY_KEPT_MS)
    .sort((a, b) => descending(a.createdAt, b.createdAt) || descending(a.id, b.id))
    .filter(({ kind }) => {
      const count = (counts.get(kind) ?? 0) + 1;
      counts.set(kind, count);
      return count <= ACTIVITY_PER_KIND;
    });
}

export function isUnread({ createdAt }: Row, seenAt: string | null): boolean {
  return seenAt === null || createdAt > seenAt;
}

import type { Context } from '../../context';
import type { Listeners, NewsAbout } from '../people/news';
import { groupBy } from '../plumbing/group-by';
import { likeRowsAbout } from './like-rows';
import { concernedWith, partyRowsAbout } from './party-rows';
import { sendPeople } from './person-events';

export async function sendLikes(
  context: Context,
  listeners: Listeners,
  changes: NewsAbout<'likes'>[],
): Promise<void> {
  const heard = changes.filter(({ authorId }) => listeners.has(authorId));
  const authors = new Map(heard.map(({ postId, authorId }) => [postId, authorId]));
  if (authors.size === 0) return;
  const rows = groupBy(await likeRowsAbout(context, [...authors.keys()]), (row) => row.subjectId);
  for (const [subjectId, authorId] of authors) {
    listeners.send([authorId], 'activity.changed', { subjectId, items: rows.get(subjectId) ?? [] });
  }
}

/** Tells a party's guests, their friends, and those who follow its venue. */
export async function sendParty(
  context: Context,
  listeners: Listeners,
  partyId: string,
): Promise<void> {
  const concerned = await concernedWith(context, partyId);
  const guests = concerned.filter(({ isGuest }) => isGuest);
  await sendPeople(
    context,
    listeners,
    guests.map(({ userId }) => ({ about: 'person', userId })),
  );

  const connected = [...new Set(concerned.map(({ userId }) => userId))].filter(listeners.has);
  if (connected.length === 0) return;
  const rows = await partyRowsAbout(context, partyId, connected);
  const readers = rows.map((row) => new Set(row.readerIds));
  // Those who get the same rows share one broadcast.
  const alike = groupBy(connected, (id) => readers.map((ids) => ids.has(id)).join());
  for (const group of alike.values()) {
    const items = rows.filter((_, index) => readers[index]!.has(group[0]!)).map((row) => row.item);
    listeners.send(group, 'activity.changed', { subjectId: partyId, items });
  }
}

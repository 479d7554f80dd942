import { ACTIVITY_PER_KIND } from '@nightlife/contract/rules/activity';
import type { Context } from '../../context';
import { countRequests, linksBetween, type Pair } from '../people/links';
import type { Listeners, NewsAbout } from '../people/news';
import { loadWhereabouts } from '../radar/whereabouts';
import { viewerStates } from '../visibility/viewer-state';
import { loadPersonRows } from './person-rows';

async function connectedPairs(
  context: Context,
  listeners: Listeners,
  changes: NewsAbout<'person'>[],
): Promise<Pair[]> {
  const people = await viewerStates.getMany(
    context,
    changes.map((change) => change.userId),
  );
  const pairs = new Map<string, Pair>();
  for (const [index, { userId, toIds }] of changes.entries()) {
    for (const viewerId of toIds ?? people[index]!.friends) {
      if (listeners.has(viewerId)) pairs.set(viewerId + userId, { viewerId, userId });
    }
  }
  return [...pairs.values()];
}

/** Sends what Radars and Activity now hold of these people. The queries are shared by them all. */
export async function sendPeople(
  context: Context,
  listeners: Listeners,
  changes: NewsAbout<'person'>[],
): Promise<void> {
  const pairs = await connectedPairs(context, listeners, changes);
  if (pairs.length === 0) return;
  const viewerIds = pairs.map((pair) => pair.viewerId);
  const links = await linksBetween(context, pairs);
  const found = links.filter((link) => link !== undefined);
  const [{ entryOf }, rowsOf, requestsOf] = await Promise.all([
    loadWhereabouts(context, found),
    loadPersonRows(context, found, ACTIVITY_PER_KIND * changes.length),
    countRequests(context, viewerIds),
  ]);
  const viewers = await viewerStates.getMany(context, viewerIds);

  for (const [index, { viewerId, userId }] of pairs.entries()) {
    const [link, viewer] = [links[index], viewers[index]!];
    // The friendship ended during the reads. The next batch tells of that.
    if (link?.state === 'friends' && !viewer.friends.has(userId)) continue;
    listeners.send([viewerId], 'radar.person', {
      userId,
      friendship: link?.state ?? 'none',
      entry: link ? entryOf(link, viewer) : null,
      incomingCount: requestsOf(viewerId),
    });
    const items = link ? rowsOf(link, viewer) : [];
    listeners.send([viewerId], 'activity.changed', { subjectId: userId, items });
  }
}

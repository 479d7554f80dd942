import { rsvp, say } from '../support/partying';
import type { Person } from '../support/person';
import type { Night, Step } from './night';

/*
 * Two unlisted people each post without their name and go to a party of their own. A stranger who
 * treats both alike must find them alike, down to every count and change number.
 */

export const TWIN_STEPS = [0, 1].flatMap((who): Step[] => [
  { action: 'postUnnamed', who, pick: 2 },
  { action: 'go', who, pick: who },
]);

type Twin = Record<'postId' | 'partyId' | 'conversationId', string>;

export function twinsOf({ posts, parties }: Night) {
  return parties.map(({ id: partyId, conversationId }, index) => ({
    postId: posts[index]!.id,
    partyId,
    conversationId,
  })) as [Twin, Twin];
}

/** A new stranger, who has shared each post in its party's chat. */
export async function joinBoth(night: Night) {
  const stranger = await night.server.signUp();
  for (const twin of twinsOf(night)) {
    await rsvp(stranger, { id: twin.partyId });
    await say(stranger, twin, 'Whose is this?', { card: { kind: 'post', id: twin.postId } });
  }
  return stranger;
}

/** A reply without what tells any two things apart: ids, names, times and coordinates. */
export function outlineOf({ status, body }: { status: number; body: unknown }) {
  const blank = (field: string, value: unknown) =>
    ['lat', 'lng'].includes(field) ||
    (typeof value === 'string' && !['code', 'message', 'status'].includes(field))
      ? ''
      : value;
  return JSON.parse(JSON.stringify({ status, body }, blank)) as object;
}

export async function lookAt(viewer: Person, { postId, partyId, conversationId }: Twin) {
  const paths = [`/posts/${postId}`, `/parties/${partyId}`, `/conversations/${conversationId}`];
  return (await Promise.all(paths.map((path) => viewer.get(path)))).map(outlineOf);
}

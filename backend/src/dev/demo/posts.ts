import { MINUTE_MS } from '@nightlife/contract/limits';
import type { Post } from '@nightlife/contract/schemas/post';
import { desc, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { posts } from '../../db/schema/posts';
import { newId } from '../../services/plumbing/ids';
import { storePhoto } from '../../services/media/photos';
import { createPost } from '../../services/posts/create-post';
import { setLike } from '../../services/posts/likes';
import { drawPhoto } from '../pictures/photo';
import { seededRandom } from '../random';
import type { Night } from './night';
import { CAPTIONS, type Moment } from './script';
import { inThePast, unlessRefused } from './stagecraft';
import type { Member, Troupe } from './troupe';

const MOST_LIKES = { empty: 1, quiet: 3, busy: 6, packed: 11 };
/** A night with a post this recent needs nothing new. */
const STILL_CURRENT_MINUTES = 20;

/** The moments of the script that come after the night's last post. */
export async function missingMoments(
  context: Context,
  night: Night,
  script: Moment[],
): Promise<Moment[]> {
  const [last] = await context.db
    .select({ at: posts.taggedAt })
    .from(posts)
    .where(
      inArray(
        posts.venueId,
        Object.values(night).map(({ id }) => id),
      ),
    )
    .orderBy(desc(posts.taggedAt))
    .limit(1);
  const gap = last ? (context.clock.now().getTime() - last.at.getTime()) / MINUTE_MS : Infinity;
  return gap < STILL_CURRENT_MINUTES ? [] : script.filter(({ minutesAgo }) => minutesAgo < gap);
}

export async function postMoment(
  context: Context,
  night: Night,
  moment: Moment,
  author: Member,
): Promise<Post | undefined> {
  const { occupancy, vibe } = moment;
  const venue = night[moment.spot];
  const clientId = newId();
  const random = seededRandom(clientId);
  const photoKey = await storePhoto(
    context,
    author.id,
    await drawPhoto({ seed: clientId, ...venue.look, occupancy, vibe }),
  );
  const input = {
    clientId,
    venueId: venue.id,
    photoKey,
    occupancy,
    vibe,
    music: random.pick(venue.music),
    genderRatioWomenPct: occupancy === 'empty' ? null : random.integer(4, 6) * 10,
    caption: moment.caption ?? random.pick(CAPTIONS[occupancy]),
    queue: moment.queue,
    named: moment.named,
    position: moment.hasPosition === false ? null : { lat: venue.lat, lng: venue.lng },
  };
  return inThePast(context, moment.minutesAgo, (past) =>
    unlessRefused(createPost(past, author, input)),
  );
}

export async function gatherLikes(context: Context, troupe: Troupe, post: Post): Promise<void> {
  const random = seededRandom(post.id);
  const most = MOST_LIKES[post.occupancy];
  for (const fan of random.shuffle(troupe.crowd).slice(0, random.integer(most >> 1, most))) {
    await unlessRefused(setLike(context, fan, post.id, true));
  }
}

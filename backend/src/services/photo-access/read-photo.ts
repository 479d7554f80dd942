import type { PhotoSize } from '@nightlife/contract/enums';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { media } from '../../db/schema/media';
import { parties } from '../../db/schema/parties';
import { posts } from '../../db/schema/posts';
import { users } from '../../db/schema/users';
import { notFound } from '../../errors';
import type { Viewer } from '../auth/viewer';
import { maySeeChatPhoto } from '../chat/chat-photos';
import { partyInGoodStanding } from '../listings/party-access';
import { isPublished } from '../posts/post-rows';
import { inGoodStanding } from '../visibility/policy';
import { photoFileName } from '../media/photos';

export interface PhotoFile {
  bytes: Buffer;
  /** Whether anyone who has the key may see it, so that shared caches may keep it. */
  isPublic: boolean;
}

const photoByKey = prepared((db) =>
  db
    .select({
      ownerId: media.ownerId,
      usage: media.usage,
      attachedTo: media.attachedTo,
      isPublic: sql<boolean>`coalesce(case ${media.usage}
        when 'avatar' then ${inGoodStanding()}
        when 'post' then (select ${isPublished} and
          (${inGoodStanding()} or (not ${posts.named} and ${users.bannedAt} is null))
          from ${posts} where ${posts.id} = ${media.attachedTo})
        when 'flyer' then (select ${partyInGoodStanding} from ${parties}
          where ${parties.id} = ${media.attachedTo})
        end, false)`,
    })
    .from(media)
    .leftJoin(users, eq(users.id, media.ownerId))
    .where(eq(media.key, sql.placeholder('key'))),
);

type PhotoRow = Pick<typeof media.$inferSelect, 'ownerId' | 'usage' | 'attachedTo'>;

async function maySeePrivately(
  context: Context,
  viewer: Viewer,
  photo: PhotoRow,
): Promise<boolean> {
  if (photo.usage === null) return photo.ownerId === viewer.id;
  // Someone who is hidden pending review still sees their own face in the app.
  if (photo.usage === 'avatar' && photo.ownerId === viewer.id) return true;
  if (photo.usage !== 'message') return viewer.isModerator;
  return photo.attachedTo !== null && maySeeChatPhoto(context, viewer, photo.attachedTo);
}

export async function readPhoto(
  context: Context,
  viewer: Viewer | null,
  key: string,
  size: PhotoSize,
): Promise<PhotoFile> {
  const [photo] = await photoByKey(context.db).execute({ key });
  const isAllowed =
    photo && (photo.isPublic || (viewer && (await maySeePrivately(context, viewer, photo))));
  const bytes = isAllowed && (await context.storage.get(photoFileName(key, size)));
  if (!bytes) throw notFound('This photo is not available.');
  return { bytes, isPublic: photo.isPublic };
}

import { POSTS_PAGE_SIZE } from '@nightlife/contract/limits';
import type { List } from '@nightlife/contract/schemas/common';
import type { Post } from '@nightlife/contract/schemas/post';
import { and, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { posts } from '../../db/schema/posts';
import { decodeCursor, timeAndIdCursor } from '../plumbing/cursor';
import { NIL_ID } from '../plumbing/ids';
import { viewerPlaceholder } from '../visibility/policy';
import { selectPosts, toPostPage } from './find-posts';
import { isShownSince, latestTaggedFirst, toPost } from './post-rows';

/** One index range that holds posts newest first, or one such range for each of `keys`. */
export type PostSource = { where?: SQL } | { column: PostKeyColumn; keys: SQL };
type PostKeyColumn = typeof posts.cell | typeof posts.userId | typeof posts.venueId;

/** Also holds a value for each placeholder of the list's own. */
interface ListValues extends Record<string, unknown> {
  viewerId: string;
  since: Date;
  cursor?: string;
}

export type PostList = (context: Context, values: ListValues) => Promise<List<Post>>;

/** Written into the statement, so that one plan serves every call. */
const limitTo = (count: number): SQL => sql.raw(`limit ${count}`);

/** Reads no range further than `count` posts that meet `where` and that the viewer may see. */
export function newestIn(source: PostSource, where: SQL | undefined, count: number): SQL {
  const newestOf = (range: SQL | undefined): SQL =>
    sql`(select ${posts.id}, ${posts.taggedAt} from ${posts} where ${and(range, where, isShownSince)}
      order by ${latestTaggedFirst} ${limitTo(count)})`;
  if (!('keys' in source)) return newestOf(source.where);
  return sql`(select newest.* from ${source.keys} as source(key)
    cross join lateral ${newestOf(sql`${source.column} = source.key`)} as newest)`;
}

const isPastCursor = sql`(${posts.taggedAt}, ${posts.id})
  < (${sql.placeholder('lastTime')}, ${sql.placeholder('lastId')})`;
const BEFORE_FIRST = ['infinity', NIL_ID];

/** The sources' posts, newest first and a page at a time. Declare it at the top of a module. */
export function definePostList(sources: PostSource[], where?: SQL): PostList {
  const wanted = POSTS_PAGE_SIZE + 1;
  const lists = sources.map((source) => newestIn(source, and(where, isPastCursor), wanted));
  const ids = sql`array(select id from (${sql.join(lists, sql` union `)}) as merged
    order by tagged_at desc, id desc ${limitTo(wanted)})`;
  const page = prepared((db) => selectPosts(db, viewerPlaceholder, sql`${posts.id} = any(${ids})`));

  return async (context, values) => {
    const [lastTime, lastId] = decodeCursor(values.cursor, timeAndIdCursor) ?? BEFORE_FIRST;
    const rows = await page(context.db).execute({ ...values, lastTime, lastId });
    return toPostPage(rows.map(toPost));
  };
}

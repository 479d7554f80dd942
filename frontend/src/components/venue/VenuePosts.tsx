import type { Post } from '@nightlife/contract/schemas/post';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVenuePosts } from '../../queries/posts';
import { formatAge } from '../../services/format';
import { alpha, colors, heat } from '../../theme/colors';
import { gradient } from '../../theme/gradient';
import { PHOTO_ASPECT, radius, space } from '../../theme/layout';
import { QueuedPosts } from '../feed/QueuedPosts';
import { Button } from '../ui/Button';
import { Photo } from '../ui/Photo';
import { QueryState } from '../ui/QueryState';
import { SectionBreak } from '../ui/SectionBreak';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Two rows at first, so that the parties below are in reach. */
const FIRST_SHOWN = 6;
const SHOWN_PER_TAP = 18;

export function VenuePosts({ venueId, now }: { venueId: string; now: number }): ReactElement {
  const { t } = useTranslation();
  const query = useVenuePosts(venueId);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const showMore = (loaded: number): void => {
    setShown(shown + SHOWN_PER_TAP);
    if (query.hasNextPage && loaded < shown + SHOWN_PER_TAP) void query.fetchNextPage();
  };

  if (query.data?.length === 0) return <QueuedPosts venueId={venueId} />;
  return (
    <View style={styles.section}>
      <SectionBreak label={t('venue.posts.title')} />
      <QueuedPosts venueId={venueId} />
      <QueryState query={query} skeleton={<Skeleton height={140} />}>
        {(posts) => (
          <>
            <View style={styles.grid}>
              {posts.slice(0, shown).map((post) => (
                <PostTile key={post.id} post={post} now={now} />
              ))}
            </View>
            {(posts.length > shown || query.hasNextPage) && (
              <Button
                compact
                kind="secondary"
                title={t('venue.posts.more')}
                loading={query.isFetchingNextPage}
                onPress={() => showMore(posts.length)}
              />
            )}
          </>
        )}
      </QueryState>
    </View>
  );
}

function PostTile({ post, now }: { post: Post; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const occupancy = t(`common.occupancy.${post.occupancy}`);
  const age = formatAge(post.taggedAt, now);
  return (
    <View style={styles.slot}>
      <Touchable
        label={t('venue.posts.open', {
          occupancy,
          age,
          vibe: t(`common.vibe.${post.vibe}`),
          name: post.author?.displayName ?? t('post.noAuthor'),
        })}
        onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
        style={styles.tile}
      >
        <Photo
          photoKey={post.photoKey}
          blurhash={post.blurhash}
          size="thumb"
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.caption}>
          <Text variant="label" color={heat[post.occupancy].text} maxFontSizeMultiplier={1.2}>
            {occupancy}
          </Text>
          <Text variant="meta" maxFontSizeMultiplier={1.2}>
            {age}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  slot: { width: '33.33%', padding: 3 },
  tile: {
    aspectRatio: PHOTO_ASPECT,
    justifyContent: 'flex-end',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  caption: {
    ...gradient(alpha(colors.page, 0), alpha(colors.page, 0.85), colors.page),
    padding: space.sm,
    paddingTop: space.xl,
  },
});

import { isolate } from '@nightlife/contract/rules/text';
import type { RelatedPerson } from '@nightlife/contract/schemas/person';
import type { Post } from '@nightlife/contract/schemas/post';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserPosts } from '../../queries/profiles';
import type { StackNavigation } from '../../routes';
import { formatAge } from '../../services/format';
import { formatDate } from '../../services/party/party-times';
import { colors, heat } from '../../theme/colors';
import { CARD_GAP, GUTTER, radius, space } from '../../theme/layout';
import { ListCell } from '../ui/ListCell';
import { Photo } from '../ui/Photo';
import { QueryState } from '../ui/QueryState';
import { useBottomClearance } from '../ui/Screen';
import { SkeletonList } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useNow } from '../ui/use-now';
import { COLUMNS, nightRows, postsShown, type NightRow } from './night-rows';

const TILE_MARGIN = 2;

function Tile({ post, namesVenue }: { post: Post; namesVenue: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return (
    <View style={styles.cell}>
      <Touchable
        label={t('profile.postAt', {
          venue: post.venue.name,
          occupancy: t(`common.occupancy.${post.occupancy}`),
        })}
        onPress={() => navigation.push('PostDetail', { postId: post.id })}
        style={styles.tile}
      >
        <Photo
          photoKey={post.photoKey}
          blurhash={post.blurhash}
          size="thumb"
          style={StyleSheet.absoluteFill}
        />
        {namesVenue && (
          <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.venue}>
            {post.venue.name}
          </Text>
        )}
        <View style={[styles.heat, { backgroundColor: heat[post.occupancy].rim }]} />
      </Touchable>
    </View>
  );
}

function GridRow({ row, now }: { row: NightRow; now: number }): ReactElement {
  if (row.type === 'photos') {
    return (
      <View style={styles.photos}>
        {row.posts.map((post) => (
          <Tile key={post.id} post={post} namesVenue={row.namesVenues} />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.night}>
      <View style={styles.date}>
        <Text role="heading" aria-level={2} variant="cardTitle">
          {formatDate(row.night)}
        </Text>
        <Text variant="meta" color={colors.textMuted}>
          {formatAge(row.posts[0]!.taggedAt, now)}
        </Text>
      </View>
      <Text variant="meta" color={colors.textSoft} numberOfLines={2}>
        {row.venueNames.map(isolate).join(' · ')}
      </Text>
    </View>
  );
}

interface PostGridProps {
  person: Pick<RelatedPerson, 'id' | 'friendship'>;
  /** The post that led to this profile. */
  origin?: Post | null;
  /** Scrolls away above the grid. */
  children: ReactNode;
  empty: ReactNode;
}

/** A person's photos, night by night. */
export function PostGrid({ person, origin, empty, children }: PostGridProps): ReactElement {
  const posts = useUserPosts(person.id);
  const now = useNow();
  return (
    <FlashList
      data={nightRows(postsShown(person, posts.data ?? [], origin, now))}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <GridRow row={item} now={now} />}
      onEndReached={() => posts.hasNextPage && void posts.fetchNextPage({ cancelRefetch: false })}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: GUTTER - TILE_MARGIN,
        paddingBottom: useBottomClearance(),
      }}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={
        <QueryState query={posts} skeleton={<SkeletonList rows={1} height={112} />}>
          {() => <View style={styles.empty}>{empty}</View>}
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingHorizontal: TILE_MARGIN },
  night: { gap: 2, paddingHorizontal: TILE_MARGIN, paddingTop: space.lg, paddingBottom: 6 },
  date: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  photos: { flexDirection: 'row' },
  cell: { width: `${100 / COLUMNS}%`, padding: TILE_MARGIN },
  tile: {
    aspectRatio: 1,
    justifyContent: 'flex-end',
    borderRadius: radius.chip,
    overflow: 'hidden',
  },
  venue: { paddingHorizontal: 6, paddingVertical: 2, backgroundColor: colors.scrim },
  heat: { height: 3 },
  empty: { alignItems: 'center', gap: space.md, padding: space.xxl },
});

import type { Post } from '@nightlife/contract/schemas/post';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserPosts } from '../../queries/posts';
import type { StackNavigation } from '../../routes';
import { heat } from '../../theme/colors';
import { CARD_GAP, GUTTER, radius, space } from '../../theme/layout';
import { ListCell } from '../ui/ListCell';
import { Photo } from '../ui/Photo';
import { QueryState } from '../ui/QueryState';
import { useBottomClearance } from '../ui/Screen';
import { SectionBreak } from '../ui/SectionBreak';
import { SkeletonList } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';

const TILE_MARGIN = 2;

function Tile({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return (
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
      <View style={[styles.heat, { backgroundColor: heat[post.occupancy].rim }]} />
    </Touchable>
  );
}

interface PostGridProps {
  userId: string;
  /** Scrolls away above the grid. */
  children: ReactNode;
  empty: ReactNode;
}

export function PostGrid({ userId, empty, children }: PostGridProps): ReactElement {
  const { t } = useTranslation();
  const posts = useUserPosts(userId);
  return (
    <FlashList
      data={posts.data}
      numColumns={3}
      keyExtractor={(post) => post.id}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <Tile post={item} />}
      onEndReached={() => posts.hasNextPage && void posts.fetchNextPage({ cancelRefetch: false })}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: GUTTER - TILE_MARGIN,
        paddingBottom: useBottomClearance(),
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionBreak kind="rule" label={t('profile.postsHeading')} />
        </View>
      }
      ListEmptyComponent={
        <QueryState query={posts} skeleton={<SkeletonList rows={1} height={112} />}>
          {() => <View style={styles.empty}>{empty}</View>}
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingHorizontal: TILE_MARGIN, paddingBottom: space.xs },
  tile: {
    aspectRatio: 1,
    margin: TILE_MARGIN,
    justifyContent: 'flex-end',
    borderRadius: radius.chip,
    overflow: 'hidden',
  },
  heat: { height: 3 },
  empty: { alignItems: 'center', gap: space.md, padding: space.lg },
});

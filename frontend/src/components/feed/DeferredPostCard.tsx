import type { Post } from '@nightlife/contract/schemas/post';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { CARD_GAP, GUTTER, radius } from '../../theme/layout';
import { PostCard, type PostCardProps } from './PostCard';
import type { RowStyle } from './use-slide-in';

interface DeferredPostCardProps extends PostCardProps {
  /** The card that the Feed opens on is drawn at once. */
  isFirst: boolean;
  /** With the gap below the card. */
  minHeight: number;
  motion: RowStyle;
}

/**
 * The list readies a row well before it is in sight, so its card is drawn in slices between frames
 * and holds up no scrolling. Until then, a reused row covers the post that it showed before.
 */
export const DeferredPostCard = memo(function DeferredPostCard({
  isFirst,
  minHeight,
  motion,
  post,
  ...card
}: DeferredPostCardProps): ReactElement {
  const deferred = useDeferredValue<Post | null>(post, null);
  // A change to the post itself, such as its likes, never waits.
  const isReady = isFirst || deferred?.id === post.id;
  const drawn = isReady ? post : deferred;
  return (
    <Animated.View style={[styles.row, { minHeight }, motion]}>
      {drawn && <PostCard {...card} post={drawn} />}
      {!isReady && <View style={styles.cover} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
  cover: {
    ...StyleSheet.absoluteFill,
    marginHorizontal: GUTTER,
    marginBottom: CARD_GAP,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
});
